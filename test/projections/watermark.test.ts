import {
  standardFraming,
  watermarkBox,
  type Box,
  type FacePhoto,
  type Language,
} from '@semblante/domain';
import type { Raster } from '../../server/src/pictures/raster';
import { lettering } from '../../server/src/projections/render/lettering';
import { stampWatermark } from '../../server/src/projections/render/watermark';
import { SAMPLE_FACE } from '../support/samplePatient';
import { listChangedPixels } from './support/pixels';
import { readWatermark } from './support/readWatermark';

const FACE = { width: 600, height: 800, ...SAMPLE_FACE };
const WHOLE_PHOTO = { x: 0, y: 0, width: 1, height: 1 };

function createSolidRaster(level: number): Raster {
  const { width, height } = FACE;
  return { width, height, data: Buffer.alloc(width * height * 3, level) };
}

function expectBoxInside(inner: Box, outer: Box) {
  expect(inner.x).toBeGreaterThanOrEqual(outer.x);
  expect(inner.y).toBeGreaterThanOrEqual(outer.y);
  expect(inner.x + inner.width).toBeLessThanOrEqual(outer.x + outer.width);
  expect(inner.y + inner.height).toBeLessThanOrEqual(outer.y + outer.height);
}

describe.each<[Language, string]>([
  ['en', 'Illustrative simulation'],
  ['es', 'Simulación ilustrativa'],
  ['pt', 'Simulação ilustrativa'],
])('the watermark in %s', (language, expectedText) => {
  it.each([
    ['white', 255],
    ['black', 0],
  ])(`reads "${expectedText}" on a %s background`, async (_color, level) => {
    const image = createSolidRaster(level);

    await stampWatermark(image, FACE, language);

    expect(await readWatermark(image, watermarkBox(FACE))).toBe(expectedText);
  });

  it('changes no pixel outside its box', async () => {
    const image = createSolidRaster(128);

    await stampWatermark(image, FACE, language);

    const box = watermarkBox(FACE);
    const pixelsOutsideBox = listChangedPixels(createSolidRaster(128), image).filter(
      ({ x, y }) =>
        x < Math.floor(box.x * FACE.width) ||
        y < Math.floor(box.y * FACE.height) ||
        x > (box.x + box.width) * FACE.width ||
        y > (box.y + box.height) * FACE.height,
    );
    expect(pixelsOutsideBox).toEqual([]);
  });
});

it('renders distinct glyphs for accented letters', async () => {
  const withCedilla = await lettering('ç', 24);
  const withTilde = await lettering('ã', 24);

  expect(Buffer.compare(withCedilla.data, withTilde.data)).not.toBe(0);
});

describe.each<[string, Partial<FacePhoto>]>([
  ['a face with contours', SAMPLE_FACE],
  ['no detected face', {}],
  ['a landscape photo', { width: 2048, height: 1152 }],
  ['a face that fills the photo', { faceBox: { x: 0.05, y: 0.05, width: 0.9, height: 0.9 } }],
  ['a distant face', { faceBox: { x: 0.45, y: 0.4, width: 0.1, height: 0.1 } }],
  ['a face in the top left corner', { faceBox: { x: 0, y: 0, width: 0.4, height: 0.4 } }],
  ['a face in the bottom right corner', { faceBox: { x: 0.6, y: 0.6, width: 0.4, height: 0.4 } }],
])('the watermark box for %s', (_description, fields) => {
  const photo = { width: 1536, height: 2048, faceBox: null, contours: null, ...fields };

  it('is inside the standard framing', () => {
    expectBoxInside(watermarkBox(photo), standardFraming(photo));
  });

  it('is inside the photo', () => {
    expectBoxInside(watermarkBox(photo), WHOLE_PHOTO);
  });
});
