import { WATERMARK_TEXT } from '@semblante/domain';
import type { compare as english } from '../en/compare';

export const compare: typeof english = {
  before: 'Antes',
  after: 'Depois',
  simulation: WATERMARK_TEXT.pt,
  slider: 'Comparação de antes e depois',
  position: '{{before}} antes, {{after}} depois',
  moreBefore: 'Mostrar mais do antes',
  moreAfter: 'Mostrar mais do depois',
  peek: 'Segure para ver o antes',
  loadFailed: 'Não foi possível carregar a imagem',
  wholeFace: 'Rosto inteiro',
  zoomTo: 'Ampliar: {{zone}}',
  present: 'Apresentar ao paciente',
  holdToExit: 'Segure para sair',
  exit: 'Sair da apresentação',
};
