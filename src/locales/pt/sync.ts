import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  offline: 'Sem conexão',
  waiting_one: '{{count}} alteração pendente',
  waiting_other: '{{count}} alterações pendentes',
  rowWaiting: 'Aguardando envio',
  syncNow: 'Sincroniza agora',
  dismiss: 'Dispensar',
  dropped: {
    createPatient: 'Este novo paciente não foi salvo. {{reason}}',
    updatePatient: 'Sua alteração não foi salva. {{reason}}',
    deletePatient: 'Este paciente não foi excluído. {{reason}}',
    saveSession: 'Uma sessão não foi salva. {{reason}}',
    deleteSession: 'Uma sessão não foi excluída. {{reason}}',
    updateAccount: 'Uma alteração da sua conta não foi salva. {{reason}}',
    unreadable:
      'Um rascunho ou uma alteração não sincronizada neste aparelho está corrompido e não pôde ser aberto.',
  },
};
