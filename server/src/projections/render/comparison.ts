import { FRAME_ASPECT, standardFraming, type FacePhoto, type Language } from '@semblante/domain';
import { CHANNELS, cutOut, toRaster, type Raster } from '../../pictures/raster';
import { lettering, paint } from './lettering';

const WORDS: Record<Language, Record<'before' | 'after' | 'note', string>> = {
  en: {
    before: 'Before',
    after: 'After (simulation)',
    note: 'Illustrative simulation. It is not a promise of a result.',
  },
  es: {
    before: 'Antes',
    after: 'Después (simulación)',
    note: 'Simulación ilustrativa. No es una promesa de resultado.',
  },
  pt: {
    before: 'Antes',
    after: 'Depois (simulação)',
    note: 'Simulação ilustrativa. Não é uma promessa de resultado.',
  },
};

// In pixels.
const PANEL = { width: 900, height: 900 / FRAME_ASPECT };
const GAP = 16;
const HEADER = { height: 104, textTop: 30, font: 40, grey: 255 };
const FOOTER = { height: 88, textTop: 27, font: 28, grey: 198 };
const WIDTH = 2 * PANEL.width + 3 * GAP;
const HEIGHT = HEADER.height + PANEL.height + FOOTER.height;
const GROUND_GREY = 19;

function framed(photo: Raster, face: FacePhoto): Promise<Raster> {
  const frame = standardFraming(face);
  const area = {
    x: Math.round(frame.x * photo.width),
    y: Math.round(frame.y * photo.height),
    width: Math.ceil(frame.width * photo.width),
    height: Math.ceil(frame.height * photo.height),
  };
  return toRaster(cutOut(photo, area, PANEL, 'black'));
}

function paste(sheet: Raster, panel: Raster, left: number): void {
  const rowBytes = panel.width * CHANNELS;
  for (let y = 0; y < panel.height; y += 1) {
    const at = ((HEADER.height + y) * sheet.width + left) * CHANNELS;
    panel.data.copy(sheet.data, at, y * rowBytes, (y + 1) * rowBytes);
  }
}

/** The picture that is shared: both photos in the standard framing, labelled, naming no one. */
export async function drawComparison(
  photos: Record<'before' | 'after', Raster>,
  face: FacePhoto,
  language: Language,
): Promise<Raster> {
  const data = Buffer.alloc(WIDTH * HEIGHT * CHANNELS, GROUND_GREY);
  const sheet = { data, width: WIDTH, height: HEIGHT };

  for (const [column, name] of (['before', 'after'] as const).entries()) {
    const left = GAP + column * (PANEL.width + GAP);
    paste(sheet, await framed(photos[name], face), left);
    const label = await lettering(WORDS[language][name], HEADER.font);
    const x = left + (PANEL.width - label.width) / 2;
    paint(sheet, label, { x, y: HEADER.textTop }, HEADER.grey);
  }

  const note = await lettering(WORDS[language].note, FOOTER.font);
  const y = HEIGHT - FOOTER.height + FOOTER.textTop;
  paint(sheet, note, { x: (WIDTH - note.width) / 2, y }, FOOTER.grey);
  return sheet;
}
