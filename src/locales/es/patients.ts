import type { patients as english } from '../en/patients';

export const patients: typeof english = {
  title: 'Pacientes',
  add: 'Añadir paciente',
  search: 'Buscar por nombre',
  clearSearch: 'Borrar la búsqueda',
  suggestions: 'Sugerencias',
  allMatches: 'Ver todos los resultados',
  born: 'Nacimiento: {{date}}',
  lastSession: 'Última sesión: {{date}}',
  noSessions: 'Aún no hay sesiones',
  empty: {
    title: 'Aún no hay pacientes',
    message: 'Añade tu primer paciente para empezar una consulta.',
  },
  noMatch: {
    title: 'No se encontró ningún paciente',
    message: 'Revisa la ortografía o prueba con parte del nombre.',
  },
  offline: {
    title: 'Nada que mostrar sin conexión',
    message: 'Hasta que te conectes, solo aparecen los pacientes que ya están en este dispositivo.',
  },
  failed: {
    title: 'No se pudieron cargar tus pacientes',
    message: 'Revisa tu conexión e inténtalo de nuevo.',
  },
  incomplete: 'No se pudo actualizar la lista y puede estar incompleta.',
  form: {
    new: 'Nuevo paciente',
    edit: 'Editar paciente',
    name: 'Nombre',
    birthDate: 'Fecha de nacimiento',
    sex: 'Sexo',
    phone: 'Teléfono',
    notes: 'Notas',
  },
  sexes: {
    female: 'Femenino',
    male: 'Masculino',
    other: 'Otro',
  },
  detailsUnavailable: 'El sexo, el teléfono y las notas aparecerán cuando se puedan cargar.',
  consent: {
    title: 'Consentimiento de imagen',
    terms:
      'Las fotos se toman y se guardan para planificar el tratamiento. La frontal puede enviarse al servidor para una simulación con IA. El consentimiento no autoriza ninguna publicación y puede retirarse en cualquier momento.',
    box: 'El paciente, o su tutor si es menor, da este consentimiento de imagen.',
    given: 'Otorgado el {{date}}',
    needed: 'Registra el consentimiento de imagen antes de tomar fotos.',
    record: 'Registrar consentimiento',
    withdrawing:
      'Al guardar se retira el consentimiento. Se cancelan los envíos pendientes y se bloquean las fotos, la simulación y la opción de compartir. Las sesiones guardadas permanecen hasta que las elimines.',
  },
  deletion: {
    action: 'Eliminar paciente',
    title: '¿Eliminar a {{name}}?',
    message: 'También se eliminan todas sus sesiones y fotos. No se puede deshacer.',
    done: 'Paciente eliminado',
  },
  gone: {
    title: 'Este paciente fue eliminado',
    action: 'Ir a pacientes',
  },
  sessions: {
    title: 'Sesiones',
    new: 'Nueva sesión',
    empty: 'Una sesión empieza con cinco fotos guiadas.',
    offline: 'Sin conexión: solo se muestran las sesiones que ya están en este dispositivo.',
    failed: 'No se pudo cargar el historial de este paciente.',
    places: {
      draft: 'Borrador',
      queued: 'Por sincronizar',
      saved: 'Guardada',
      elsewhere: 'Sin guardar',
    },
    discard: {
      action: 'Eliminar este borrador',
      title: '¿Eliminar este borrador?',
      message: 'Se eliminan sus fotos y selecciones. No se puede deshacer.',
    },
  },
};
