import { WATERMARK_TEXT } from '@semblante/domain';

export const compare = {
  before: 'Before',
  after: 'After',
  simulation: WATERMARK_TEXT.en,
  slider: 'Before and after comparison',
  position: '{{before}} before, {{after}} after',
  moreBefore: 'Show more of the before',
  moreAfter: 'Show more of the after',
  peek: 'Hold to see the before',
  loadFailed: 'The image could not be loaded',
  wholeFace: 'Whole face',
  zoomTo: 'Zoom to {{zone}}',
  present: 'Present to the patient',
  holdToExit: 'Hold to exit',
  exit: 'Exit the presentation',
};
