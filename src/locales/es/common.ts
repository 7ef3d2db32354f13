import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  done: 'Listo',
  save: 'Guardar',
  delete: 'Eliminar',
  retry: 'Reintentar',
  openSettings: 'Abrir Ajustes',
  loading: 'Cargando',
  chooseDate: 'Elegir una fecha',
  clearDate: 'Borrar la fecha',
  recordsReminder:
    'La ley puede exigirte conservar la historia clínica. Semblante no es el registro oficial.',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que escribiste no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
