import { WATERMARK_TEXT } from '@semblante/domain';
import type { compare as english } from '../en/compare';

export const compare: typeof english = {
  before: 'Antes',
  after: 'Después',
  simulation: WATERMARK_TEXT.es,
  slider: 'Comparación de antes y después',
  position: '{{before}} antes, {{after}} después',
  moreBefore: 'Mostrar más del antes',
  moreAfter: 'Mostrar más del después',
  peek: 'Mantén pulsado para ver el antes',
  loadFailed: 'No se pudo cargar la imagen',
  wholeFace: 'Rostro completo',
  zoomTo: 'Ampliar: {{zone}}',
  present: 'Mostrar al paciente',
  holdToExit: 'Mantén pulsado para salir',
  exit: 'Salir de la presentación',
};
