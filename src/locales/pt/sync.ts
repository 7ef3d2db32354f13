import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  offline: 'Sem conexão',
  waiting_one: '{{count}} alteração pendente',
  waiting_other: '{{count}} alterações pendentes',
  rowWaiting: 'Aguardando envio',
  syncNow: 'Sincroniza agora',
  dismiss: 'Dispensar',
};
