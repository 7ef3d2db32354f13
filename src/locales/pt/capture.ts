import type { capture as english } from '../en/capture';

export const capture: typeof english = {
  step: 'Etapa {{number}} de {{total}}',
  instructions: {
    starting: 'Iniciando a câmera…',
    oneFace: 'Posicione um só rosto no guia',
    faceCamera: 'Vire de frente para a câmera',
    moreLeftCheek: 'Mostre mais a face esquerda',
    lessLeftCheek: 'Mostre menos a face esquerda',
    moreRightCheek: 'Mostre mais a face direita',
    lessRightCheek: 'Mostre menos a face direita',
    closer: 'Aproxime-se um pouco',
    farther: 'Afaste-se um pouco',
    center: 'Centralize a cabeça no guia',
    chinUp: 'Levante um pouco o queixo',
    chinDown: 'Abaixe um pouco o queixo',
    level: 'Endireite a cabeça',
    hold: 'Mantenha a posição',
    again: 'A pose mudou. Mais uma vez',
  },
  fallback: {
    capture: 'Tirar sem verificar o ângulo',
    offered: 'Ângulo não confirmado. Confira visualmente.',
    repeatTurn: 'Perdeu o rosto? Volte e vire de novo, devagar.',
  },
  gauge: 'Giro da cabeça. Alvo: {{target}}',
  shutter: 'Tirar foto',
  previous: 'Anterior',
  previousStep: 'Etapa anterior',
  auto: { label: 'Captura automática', on: 'Auto', off: 'Manual' },
  ghost: 'Sobrepor a foto da última consulta',
  thumbnails: {
    pending: '{{angle}}: pendente',
    retake: '{{angle}}: refazer',
    retakeUnverified: '{{angle}}, sem verificação: refazer',
  },
  preparation: {
    open: 'Dicas para as fotos',
    title: 'Antes das fotos',
    subtitle: 'Cinco ângulos, com o mesmo enquadramento em toda consulta.',
    start: 'Começar',
    face: {
      title: 'Rosto livre',
      text: 'Cabelo preso, sem óculos nem maquiagem, lábios relaxados.',
    },
    level: {
      title: 'Cabeça nivelada',
      text: 'Olhar no horizonte. O queixo erguido altera o contorno.',
    },
    distance: {
      title: 'A dois passos',
      text: 'Celular na altura dos olhos. De perto, o nariz parece mais largo.',
    },
    light: { title: 'Luz uniforme', text: 'Fundo liso, sem flash nem sombras fortes.' },
  },
  errors: {
    permissionDenied: {
      title: 'O Semblante precisa da câmera',
      message:
        'É com ela que são tiradas as cinco fotos da consulta. Elas ficam neste aparelho até você gerar uma simulação ou salvar a sessão. Permita o acesso à câmera nas Configurações.',
    },
    noCamera: {
      title: 'Nenhuma câmera encontrada',
      message: 'Para tirar as fotos, é preciso um aparelho com câmera traseira.',
    },
    interrupted: {
      title: 'A câmera está em pausa',
      message:
        'Uma chamada ou outro app está usando a câmera. A captura será retomada automaticamente, e as fotos tiradas ficam guardadas.',
    },
    failed: {
      title: 'A câmera parou de funcionar',
      message:
        'As fotos tiradas ficam guardadas. Feche outros apps que usam a câmera e tente de novo.',
    },
    storageFailed: {
      title: 'Não foi possível salvar a foto',
      message:
        'O aparelho pode estar cheio. Libere espaço e tente de novo. As fotos anteriores ficam guardadas.',
    },
    consentMissing: {
      title: 'Falta o consentimento de imagem',
      message:
        'Não é possível tirar fotos até que o consentimento de imagem seja registrado na ficha do paciente.',
    },
    sessionUnavailable: {
      title: 'Esta sessão não aceita mais fotos',
      message: 'Ela já foi salva ou excluída. Inicie uma nova sessão na ficha do paciente.',
    },
  },
};
