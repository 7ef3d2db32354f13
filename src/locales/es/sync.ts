import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  offline: 'Sin conexión',
  waiting_one: '{{count}} cambio pendiente',
  waiting_other: '{{count}} cambios pendientes',
  rowWaiting: 'Por sincronizar',
  syncNow: 'Sincroniza ahora',
  dismiss: 'Descartar aviso',
};
