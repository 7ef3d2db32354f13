import sharp from 'sharp';
import {
  renderProjection,
  type RenderOrder,
} from '../../server/src/projections/render/renderProjection';
import { createWorkerPool } from '../../server/src/projections/render/workerPool';
import { setUpMockModel } from '../support/mockModel';
import { loadSamplePhoto } from '../support/samplePatient';
import { decodeImage } from './support/pixels';

const LIP_FILLER = { zoneCode: 'lips', procedureCode: 'lipFiller' } as const;
const CENTER = { x: 0.5, y: 0.5 };

const workerPool = createWorkerPool();
afterAll(() => workerPool.close());

interface Scenario {
  name: string;
  size?: { width: number; height: number };
  fields?: Partial<RenderOrder>;
}

const model = setUpMockModel();

it.each<Scenario>([
  { name: 'a 1 × 1 px photo', size: { width: 1, height: 1 } },
  { name: 'a 2048 × 8 px photo', size: { width: 2048, height: 8 } },
  {
    name: 'a face box outside the photo',
    fields: { faceBox: { x: 1.5, y: -1, width: 0.4, height: 0.4 } },
  },
  {
    name: 'a face box larger than the photo',
    fields: { faceBox: { x: -1, y: -1, width: 3, height: 3 } },
  },
  {
    name: 'a face box smaller than a pixel',
    fields: { faceBox: { ...CENTER, width: 1e-9, height: 1e-9 } },
  },
  {
    name: 'a polygon with zero area',
    fields: { selections: [{ ...LIP_FILLER, polygon: [CENTER, CENTER, CENTER] }] },
  },
])(
  "renders an image of the photo's size for $name",
  async ({ size = { width: 240, height: 320 }, fields }) => {
    const resized = sharp(await loadSamplePhoto(320)).resize({ ...size, fit: 'fill' });
    const order: RenderOrder = {
      photo: await decodeImage(await resized.toBuffer()),
      selections: [{ ...LIP_FILLER, polygon: null }],
      faceBox: null,
      contours: null,
      language: 'en',
      ...fields,
    };

    const result = await renderProjection(
      { model, workerPool },
      order,
      new AbortController().signal,
    );

    expect(await sharp(result?.image).metadata()).toMatchObject(size);
  },
);
