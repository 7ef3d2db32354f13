import type { zones as english } from '../en/zones';

export const zones: typeof english = {
  title: 'Zonas',
  hint: 'Toque em uma zona para escolher os procedimentos',
  pairedNote: 'Zonas bilaterais são marcadas nos dois lados.',
  list: 'Lista de zonas',
  listHint: 'Escolha as zonas na lista',
  bothSides: 'Ambos os lados',
  summary: 'Procedimentos escolhidos',
  nothingChosen: 'Nenhum procedimento foi escolhido.',
  unavailable: 'Zonas indisponíveis – refaça a foto',
  generate: 'Gerar',
  viewProjection: 'Ver simulação',
  save: 'Salvar sessão',
  retake: {
    title: 'Refazer uma foto',
    note: 'Os procedimentos escolhidos são mantidos.',
    frontal: 'Refazer a foto frontal',
  },
  rotate: {
    toggle: 'Visualização 3D',
    label: 'Girar a visualização',
    hint: 'Arraste para girar',
    previous: 'Ângulo anterior',
    next: 'Próximo ângulo',
  },
  photo: {
    unverified: 'Ângulo não verificado',
    failed: 'Não foi possível carregar a foto. Toque para tentar de novo.',
  },
  noConsent: {
    title: 'O consentimento de imagem foi revogado',
    message:
      'Esta sessão não pode ser alterada, simulada nem salva sem um novo consentimento. Ela fica neste aparelho como rascunho.',
    action: 'Registrar consentimento',
  },
  gone: {
    title: 'Esta sessão não existe mais',
    message: 'A sessão ou o cadastro do paciente foi excluído.',
  },
};
