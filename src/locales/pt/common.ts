import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Voltar',
  close: 'Fechar',
  cancel: 'Cancelar',
  done: 'Concluir',
  save: 'Salvar',
  delete: 'Excluir',
  retry: 'Tentar de novo',
  openSettings: 'Abrir Configurações',
  loading: 'Carregando',
  chooseDate: 'Escolher uma data',
  clearDate: 'Limpar a data',
  recordsReminder:
    'A lei pode exigir a guarda de registros clínicos. O Semblante não é o prontuário oficial.',
  discard: {
    title: 'Descartar as alterações?',
    message: 'O que você preencheu ainda não foi salvo.',
    confirm: 'Descartar',
    cancel: 'Continuar editando',
  },
};
