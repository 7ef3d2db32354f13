import type { Choice } from '@semblante/domain';
import { createRetoucher } from '../../dev/retoucher';
import { amountsOf } from '../../dev/retoucher/effects';
import type { Raster } from '../../server/src/pictures/raster';
import type { ModelRequest } from '../../server/src/projections/ProjectionModel';
import { CATALOG_ENTRIES, createSelections, loadSamplePhoto } from '../support/samplePatient';
import { createModelInput, type ModelInput } from './support/modelInput';
import { decodeImage, listChangedPixels } from './support/pixels';

const INPUT_SIDE = 256;
/** A change is visible if 20 pixels, each about 1 mm² of skin, differ by 8 of 255 levels. */
const VISIBLE_DIFFERENCE = 8;
const VISIBLE_PIXEL_COUNT = 20;

let photo: Raster;
beforeAll(async () => {
  photo = await decodeImage(await loadSamplePhoto(448));
});

function createRequest({ image, crop }: ModelInput, choices: Choice[]): ModelRequest {
  const { signal } = new AbortController();
  return { picture: image, face: crop.face, choices, prompt: '', seed: 0, signal };
}

async function countChangedPixels(first: Buffer | null, second: Buffer | null, minDifference = 1) {
  const firstRaster = await decodeImage(first!);
  const secondRaster = await decodeImage(second!);
  return listChangedPixels(firstRaster, secondRaster, minDifference).length;
}

describe.each(CATALOG_ENTRIES)('$procedureCode on $region', ({ region, procedureCode }) => {
  const selections = createSelections(region, procedureCode);

  it('produces a visible change', async () => {
    const input = await createModelInput(photo, selections, { side: INPUT_SIDE });

    const output = await createRetoucher().edit(createRequest(input, selections));

    const pixelCount = await countChangedPixels(input.image, output, VISIBLE_DIFFERENCE);
    expect(pixelCount).toBeGreaterThanOrEqual(VISIBLE_PIXEL_COUNT);
  });

  it('has different effect amounts for consecutive seeds', () => {
    expect(amountsOf([selections[0]], 1)).not.toEqual(amountsOf([selections[0]], 2));
  });
});

it('produces a different image when the same request is regenerated', async () => {
  const selections = createSelections('lips', 'lipFiller');
  const request = createRequest(await createModelInput(photo, selections), selections);
  const retoucher = createRetoucher();

  const first = await retoucher.edit(request);
  const second = await retoucher.edit(request);

  const pixelCount = await countChangedPixels(first, second, VISIBLE_DIFFERENCE / 2);
  expect(pixelCount).toBeGreaterThanOrEqual(VISIBLE_PIXEL_COUNT);
});

it('produces a visible change for a face without contours', async () => {
  const selections = [{ zoneCode: 'lips', procedureCode: 'lipFiller', polygon: null } as const];
  const input = await createModelInput(photo, selections, { contours: null, side: INPUT_SIDE });

  const output = await createRetoucher().edit(createRequest(input, selections));

  const pixelCount = await countChangedPixels(input.image, output, VISIBLE_DIFFERENCE);
  expect(pixelCount).toBeGreaterThanOrEqual(VISIBLE_PIXEL_COUNT);
});

it('is not marked as generative', () => {
  expect(createRetoucher().generative).toBe(false);
});
