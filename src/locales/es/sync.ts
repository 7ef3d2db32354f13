import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  offline: 'Sin conexión',
  waiting_one: '{{count}} cambio pendiente',
  waiting_other: '{{count}} cambios pendientes',
  rowWaiting: 'Por sincronizar',
  syncNow: 'Sincroniza ahora',
  dismiss: 'Descartar aviso',
  dropped: {
    createPatient: 'No se guardó este nuevo paciente. {{reason}}',
    updatePatient: 'No se guardó tu cambio. {{reason}}',
    deletePatient: 'No se eliminó este paciente. {{reason}}',
    saveSession: 'No se guardó una sesión. {{reason}}',
    deleteSession: 'No se eliminó una sesión. {{reason}}',
    updateAccount: 'No se guardó un cambio de tu cuenta. {{reason}}',
    unreadable:
      'Un borrador o un cambio sin sincronizar de este dispositivo está dañado y no se pudo abrir.',
  },
};
