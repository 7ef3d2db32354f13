import type { projection as english } from '../en/projection';

export const projection: typeof english = {
  title: 'Simulação',
  titleGenerative: 'Simulação gerada por IA',
  generating: 'Gerando a simulação…',
  generatingNote: 'Pode levar até um minuto.',
  ready: 'A simulação está pronta',
  profileNote: 'Mudanças no mento, no nariz e na papada aparecem mais de perfil.',
  save: 'Salvar sessão',
  actions: 'Ações',
  regenerate: 'Gerar de novo',
  left_zero: 'Nenhuma restante',
  left_one: 'Resta {{count}} de {{limit}}',
  left_other: 'Restam {{count}} de {{limit}}',
  share: 'Compartilhar',
  forPatient: 'Para o paciente',
  photos: {
    save: 'Salvar nas fotos',
    saved: 'Imagem salva nas suas fotos',
    deniedTitle: 'Sem acesso às suas fotos',
    denied: 'A imagem não foi salva. Nas Configurações, permita que o Semblante adicione fotos.',
  },
  blockers: {
    offline: 'Conecte-se para gerar',
    not_generated: 'Ainda não há simulação destas seleções',
  },
  advice: {
    retry: 'A sessão fica como rascunho neste aparelho.',
    adjust: 'Experimente outras zonas ou procedimentos.',
    retake: 'Os procedimentos escolhidos são mantidos.',
    consent: 'Simular, salvar e compartilhar ficam bloqueados até o paciente consentir de novo.',
    save: 'Você ainda pode salvar as fotos e os procedimentos.',
  },
  adjust: 'Ajustar as seleções',
  review: {
    title: 'Sessão de {{day}}',
    photos: 'Fotos',
    plan: 'Zonas e procedimentos',
    noSimulation: 'Esta sessão não tem simulação.',
    queued: 'Ela está segura neste aparelho e será enviada automaticamente quando houver conexão.',
    elsewhere:
      'O rascunho não está neste aparelho. Aqui só aparece o que foi enviado para fazer uma simulação. Salve a sessão onde ela foi iniciada ou exclua-a.',
    draft: 'Ela não foi enviada. As fotos ficam como rascunho neste aparelho.',
    shareNote: 'Para o paciente, não para publicação.',
    delete: 'Excluir sessão',
    deleteTitle: 'Excluir esta sessão?',
    deleteMessage:
      'As fotos, os procedimentos e a simulação são excluídos de todos os aparelhos e do servidor. Não é possível desfazer.',
    deleted: 'Sessão excluída',
  },
};
