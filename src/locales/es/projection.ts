import type { projection as english } from '../en/projection';

export const projection: typeof english = {
  title: 'Simulación',
  titleGenerative: 'Simulación generada por IA',
  generating: 'Generando la simulación…',
  generatingNote: 'Puede tardar hasta un minuto.',
  ready: 'La simulación está lista',
  profileNote: 'Los cambios en mentón, nariz y papada se ven sobre todo de perfil.',
  save: 'Guardar sesión',
  actions: 'Acciones',
  regenerate: 'Regenerar',
  left_zero: 'No quedan',
  left_one: 'Queda {{count}} de {{limit}}',
  left_other: 'Quedan {{count}} de {{limit}}',
  share: 'Compartir',
  forPatient: 'Para el paciente',
  photos: {
    save: 'Guardar en fotos',
    saved: 'Imagen guardada en tus fotos',
    deniedTitle: 'Sin acceso a tus fotos',
    denied: 'La imagen no se guardó. En Ajustes, permite que Semblante añada fotos.',
  },
  blockers: {
    offline: 'Conéctate para generar',
    not_generated: 'Aún no hay simulación de esta selección',
  },
  advice: {
    retry: 'La sesión queda como borrador en este dispositivo.',
    adjust: 'Prueba con otras zonas o procedimientos.',
    retake: 'Los procedimientos elegidos se conservan.',
    consent:
      'No se puede simular, guardar ni compartir hasta que el paciente vuelva a dar su consentimiento.',
    save: 'Aún puedes guardar sus fotos y procedimientos.',
  },
  adjust: 'Ajustar la selección',
  review: {
    title: 'Sesión del {{day}}',
    photos: 'Fotos',
    plan: 'Zonas y procedimientos',
    noSimulation: 'Esta sesión no tiene simulación.',
    queued: 'Está a salvo en este dispositivo y se enviará automáticamente cuando haya conexión.',
    elsewhere:
      'Su borrador no está en este dispositivo. Aquí solo aparece lo que se envió para hacer una simulación. Guarda la sesión donde la empezaste o elimínala.',
    draft: 'No se envió. Sus fotos quedan como borrador en este dispositivo.',
    shareNote: 'Para el paciente, no para publicar.',
    delete: 'Eliminar sesión',
    deleteTitle: '¿Eliminar esta sesión?',
    deleteMessage:
      'Sus fotos, procedimientos y simulación se eliminan de todos los dispositivos y del servidor. No se puede deshacer.',
    deleted: 'Sesión eliminada',
  },
};
