import { standardFraming, watermarkBox } from '@semblante/domain';
import sharp from 'sharp';
import { setUpMockModel } from '../support/mockModel';
import { loadSamplePhoto, SAMPLE_FACE } from '../support/samplePatient';
import { listMediaFiles } from '../support/testDatabase';
import { createTestAccount, setUpTestStack, type TestAccount } from '../support/testServer';
import { decodeImage, getMeanDifference, listPixelsInBounds } from './support/pixels';
import { readWatermark } from './support/readWatermark';
import { createTestSession } from './support/testSession';

const FACE = { width: 900, height: 1200, ...SAMPLE_FACE };
const PANEL = { top: 104, width: 900, height: 1200 };
const PANEL_LEFT = { before: 16, after: 932 };

const model = setUpMockModel();
const stack = setUpTestStack({ model });

/** Generates from a photo whose EXIF data contains `patientName`, and downloads the results. */
async function generateImages(account: TestAccount, patientName: string, requestFields = {}) {
  const photo = await sharp(await loadSamplePhoto(FACE.height))
    .withExif({ IFD0: { ImageDescription: patientName }, IFD3: { GPSLatitudeRef: 'S' } })
    .toBuffer();
  const session = await createTestSession(account, { name: patientName });
  const { body: projection } = await session.generateProjection(requestFields, photo);
  const { captures } = await session.fetchSession();
  return {
    before: await account.get(captures[0].imageUrl),
    after: await account.get(projection.imageUrl),
    comparison: await account.get(projection.comparisonUrl),
  };
}

let account: TestAccount;
let images: Awaited<ReturnType<typeof generateImages>>;
let mediaFiles: string[];
beforeAll(async () => {
  account = await createTestAccount(stack, { language: 'pt' });
  images = await generateImages(account, 'Ana Souza');
  mediaFiles = await listMediaFiles(stack);
});

it('stores only the photo, its thumbnail and the two watermarked outputs', () => {
  const fileKinds = mediaFiles.map(fileName => fileName.split('.')[1]);

  expect(fileKinds).toEqual(['comparison', 'image', 'photo', 'thumbnail']);
});

describe('the projection', () => {
  it("is watermarked in the account's language", async () => {
    const after = await decodeImage(images.after.bytes);

    expect(await readWatermark(after, watermarkBox(FACE))).toBe('Simulação ilustrativa');
  });

  it("is watermarked in the request's language when it has one", async () => {
    const spanishImages = await generateImages(account, 'Ana Souza', { language: 'es' });

    const after = await decodeImage(spanishImages.after.bytes);
    expect(await readWatermark(after, watermarkBox(FACE))).toBe('Simulación ilustrativa');
  });

  it('decodes to the same pixels as the stored photo above the selected lips', async () => {
    const before = await decodeImage(images.before.bytes);
    const after = await decodeImage(images.after.bytes);

    const halfLength = before.data.length / 2;
    expect(after.data.compare(before.data, 0, halfLength, 0, halfLength)).toBe(0);
  });
});

describe('the comparison', () => {
  it.each(['before', 'after'] as const)(
    'shows the %s image in the standard framing',
    async panelName => {
      const frame = standardFraming(FACE);
      const expected = await sharp(images[panelName].bytes)
        .extract({
          left: Math.round(frame.x * FACE.width),
          top: Math.round(frame.y * FACE.height),
          width: Math.ceil(frame.width * FACE.width),
          height: Math.ceil(frame.height * FACE.height),
        })
        .resize(PANEL.width, PANEL.height, { fit: 'fill' })
        .jpeg({ quality: 100 })
        .toBuffer()
        .then(decodeImage);

      const actual = await sharp(images.comparison.bytes)
        .extract({ ...PANEL, left: PANEL_LEFT[panelName] })
        .jpeg({ quality: 100 })
        .toBuffer()
        .then(decodeImage);

      // The watermark is in this corner, so the two images differ most here.
      const cornerPixels = listPixelsInBounds(actual, [
        { x: 0.5, y: 0.9 },
        { x: 1, y: 1 },
      ]);
      expect(getMeanDifference(actual, expected, cornerPixels)).toBeLessThan(3);
    },
  );

  it("has the same bytes whatever the patient's name is", async () => {
    const otherImages = await generateImages(account, 'Beatriz Lima');

    expect(otherImages.comparison.bytes.equals(images.comparison.bytes)).toBe(true);
  });

  it("is served without the patient's name in a header", () => {
    expect(JSON.stringify(images.comparison.headers)).not.toMatch(/souza/i);
  });
});

it.each(['before', 'after', 'comparison'] as const)(
  'serves the %s image without metadata',
  async imageName => {
    const { exif, icc, iptc, xmp } = await sharp(images[imageName].bytes).metadata();

    expect({ exif, icc, iptc, xmp }).toEqual({});
    expect(images[imageName].bytes.includes('Souza')).toBe(false);
  },
);
