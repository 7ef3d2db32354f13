import type { patients as english } from '../en/patients';

export const patients: typeof english = {
  title: 'Pacientes',
  add: 'Adicionar paciente',
  search: 'Buscar por nome',
  clearSearch: 'Limpar a busca',
  suggestions: 'Sugestões',
  allMatches: 'Ver todos os resultados',
  born: 'Nascimento: {{date}}',
  lastSession: 'Última sessão: {{date}}',
  noSessions: 'Nenhuma sessão ainda',
  empty: {
    title: 'Nenhum paciente ainda',
    message: 'Adicione seu primeiro paciente para começar uma consulta.',
  },
  noMatch: {
    title: 'Nenhum paciente encontrado',
    message: 'Confira a grafia ou tente parte do nome.',
  },
  offline: {
    title: 'Nada para mostrar sem conexão',
    message: 'Até você se conectar, só aparecem os pacientes que já estão neste aparelho.',
  },
  failed: {
    title: 'Não foi possível carregar seus pacientes',
    message: 'Verifique sua conexão e tente de novo.',
  },
  incomplete: 'Não foi possível atualizar a lista. Ela pode estar incompleta.',
  form: {
    new: 'Novo paciente',
    edit: 'Editar paciente',
    name: 'Nome',
    birthDate: 'Data de nascimento',
    sex: 'Sexo',
    phone: 'Telefone',
    notes: 'Observações',
  },
  sexes: {
    female: 'Feminino',
    male: 'Masculino',
    other: 'Outro',
  },
  detailsUnavailable: 'Sexo, telefone e observações aparecem assim que puderem ser carregados.',
  consent: {
    title: 'Consentimento de imagem',
    terms:
      'As fotos são tiradas e guardadas para planejar o tratamento. A frontal pode ser enviada ao servidor para uma simulação por IA. O consentimento não autoriza nenhuma publicação e pode ser revogado a qualquer momento.',
    box: 'O paciente, ou seu responsável legal se for menor, dá este consentimento de imagem.',
    given: 'Concedido em {{date}}',
    needed: 'Registre o consentimento de imagem antes de tirar fotos.',
    record: 'Registrar consentimento',
    withdrawing:
      'Ao salvar, o consentimento é revogado. Envios pendentes são cancelados, e captura, simulação e compartilhamento ficam bloqueados. As sessões salvas permanecem até você excluí-las.',
  },
  deletion: {
    action: 'Excluir paciente',
    title: 'Excluir {{name}}?',
    message:
      'Todas as sessões e fotos deste paciente também são excluídas. Não é possível desfazer.',
    done: 'Paciente excluído',
  },
  gone: {
    title: 'Este paciente foi excluído',
    action: 'Ir para pacientes',
  },
  sessions: {
    title: 'Sessões',
    new: 'Nova sessão',
    empty: 'Uma sessão começa com cinco fotos guiadas.',
    offline: 'Sem conexão: só aparecem as sessões que já estão neste aparelho.',
    failed: 'Não foi possível carregar o histórico deste paciente.',
    places: {
      draft: 'Rascunho',
      queued: 'Aguardando envio',
      saved: 'Salva',
      elsewhere: 'Não salva',
    },
    discard: {
      action: 'Excluir este rascunho',
      title: 'Excluir este rascunho?',
      message: 'As fotos e seleções dele são excluídas. Não é possível desfazer.',
    },
  },
};
