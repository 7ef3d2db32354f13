import type { zones as english } from '../en/zones';

export const zones: typeof english = {
  title: 'Zonas',
  hint: 'Toca una zona para elegir sus procedimientos',
  pairedNote: 'Las zonas bilaterales se marcan en ambos lados.',
  list: 'Lista de zonas',
  listHint: 'Elige las zonas en la lista',
  bothSides: 'Ambos lados',
  summary: 'Procedimientos elegidos',
  nothingChosen: 'No se eligió ningún procedimiento.',
  unavailable: 'Zonas no disponibles – repite la foto',
  generate: 'Generar',
  viewProjection: 'Ver simulación',
  save: 'Guardar sesión',
  retake: {
    title: 'Repetir una foto',
    note: 'Los procedimientos elegidos se conservan.',
    frontal: 'Repetir la foto frontal',
  },
  rotate: {
    toggle: 'Vista 3D',
    label: 'Vista giratoria',
    hint: 'Arrastra para girar',
    previous: 'Ángulo anterior',
    next: 'Ángulo siguiente',
  },
  photo: {
    unverified: 'Ángulo sin verificar',
    failed: 'No se pudo cargar la foto. Toca para reintentar.',
  },
  noConsent: {
    title: 'Se retiró el consentimiento de imagen',
    message:
      'Esta sesión no se puede cambiar, simular ni guardar sin un nuevo consentimiento. Queda en este dispositivo como borrador.',
    action: 'Registrar consentimiento',
  },
  gone: {
    title: 'Esta sesión ya no existe',
    message: 'Se eliminó la sesión o la ficha del paciente.',
  },
};
