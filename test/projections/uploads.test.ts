import { LIMITS } from '@semblante/domain';
import sharp, { type Sharp } from 'sharp';
import { preparePhoto } from '../../server/src/pictures/preparePhoto';
import { replaceDeclaredSize } from '../server/fixtures';
import { setUpMockModel } from '../support/mockModel';
import { loadSamplePhoto, SAMPLE_FACE } from '../support/samplePatient';
import { listMediaFiles } from '../support/testDatabase';
import { createTestAccount, setUpTestStack } from '../support/testServer';
import { decodeImage, getMeanDifference, getPixel, listPixelsInBounds } from './support/pixels';
import { createTestSession, type TestSession } from './support/testSession';

const HIGH_QUALITY = { quality: 98, chromaSubsampling: '4:4:4' };
/** The `ftyp` box with which an iPhone's HEIC file starts. */
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

const START_OF_SCAN = Buffer.from([0xff, 0xda]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);

// Mean differences in 8-bit levels. Converting to CMYK clips the colors outside its gamut.
const JPEG_TOLERANCE = 3;
const CMYK_TOLERANCE = 11;

interface Encoding {
  name: string;
  convertImage(image: Sharp): Sharp;
  tolerance?: number;
}

const ENCODINGS: Encoding[] = [
  {
    name: 'a JPEG rotated by EXIF',
    convertImage: image => image.rotate(-90).withMetadata({ orientation: 6 }),
  },
  {
    name: 'a JPEG mirrored by EXIF',
    convertImage: image => image.flop().withMetadata({ orientation: 2 }),
  },
  { name: 'a progressive JPEG', convertImage: image => image.jpeg({ progressive: true }) },
  {
    name: 'a CMYK JPEG',
    convertImage: image => image.withIccProfile('cmyk'),
    tolerance: CMYK_TOLERANCE,
  },
  {
    name: 'a CMYK JPEG without a profile',
    convertImage: image => image.toColourspace('cmyk'),
    tolerance: CMYK_TOLERANCE,
  },
  { name: 'a Display-P3 JPEG', convertImage: image => image.withIccProfile('p3') },
  { name: 'a PNG with alpha', convertImage: image => image.ensureAlpha().png() },
  { name: 'a 16-bit PNG', convertImage: image => image.toColourspace('rgb16').png() },
];

let plainPhoto: Buffer;
beforeAll(async () => {
  plainPhoto = await loadSamplePhoto(320);
});

const createBlankImage = (width: number, height: number, background = 'gray') =>
  sharp({ create: { width, height, channels: 4, background } });

const padToLength = (bytes: Buffer, length: number) => Buffer.concat([bytes], length);

const truncateToHalf = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);

/** Sets the scan header's last coefficient index to 0. Decoders ignore it in a baseline JPEG. */
function clearSpectralSelection(jpeg: Buffer) {
  const markerIndex = jpeg.indexOf(START_OF_SCAN);
  const headerLength = jpeg.readUInt16BE(markerIndex + 2);
  const result = Buffer.from(jpeg);
  result[markerIndex + headerLength] = 0;
  return result;
}

function insertPaddingBeforeScan(jpeg: Buffer) {
  const markerIndex = jpeg.indexOf(START_OF_SCAN);
  return Buffer.concat([
    jpeg.subarray(0, markerIndex),
    Buffer.alloc(3),
    jpeg.subarray(markerIndex),
  ]);
}

async function getFaceDifference(actualImage: Buffer, expectedImage: Buffer) {
  const actual = await decodeImage(actualImage);
  const expected = await decodeImage(expectedImage);
  const facePixels = listPixelsInBounds(expected, SAMPLE_FACE.contours.oval);
  return getMeanDifference(actual, expected, facePixels);
}

describe('preparePhoto', () => {
  describe.each(ENCODINGS)('given $name', ({ convertImage, tolerance = JPEG_TOLERANCE }) => {
    let storedImage: Buffer;
    beforeAll(async () => {
      const upload = await convertImage(sharp(plainPhoto).jpeg(HIGH_QUALITY)).toBuffer();
      storedImage = (await preparePhoto(upload)).jpeg;
    });

    it('returns the same image as for a plain JPEG', async () => {
      const { jpeg: expectedImage } = await preparePhoto(plainPhoto);

      expect(await getFaceDifference(storedImage, expectedImage)).toBeLessThan(tolerance);
    });

    it('returns an upright sRGB JPEG without metadata', async () => {
      const { format, space, width, height, exif, icc } = await sharp(storedImage).metadata();

      expect({ format, space, width, height, exif, icc }).toEqual({
        format: 'jpeg',
        space: 'srgb',
        width: 240,
        height: 320,
      });
    });
  });

  describe.each([
    ['nonstandard scan parameters', clearSpectralSelection],
    ['padding between segments', insertPaddingBeforeScan],
  ])('given a JPEG with %s', (_description, modifyHeader) => {
    it('returns the same image as for a plain JPEG', async () => {
      const expected = await preparePhoto(plainPhoto);

      const actual = await preparePhoto(modifyHeader(plainPhoto));

      expect(actual.jpeg.equals(expected.jpeg)).toBe(true);
    });

    it('rejects it when it is also truncated', async () => {
      const upload = truncateToHalf(modifyHeader(plainPhoto));

      await expect(preparePhoto(upload)).rejects.toMatchObject({ code: 'image_unreadable' });
    });
  });

  it('rejects a JPEG that has an end marker but incomplete pixel data', async () => {
    const upload = Buffer.concat([truncateToHalf(plainPhoto), END_OF_IMAGE]);

    await expect(preparePhoto(upload)).rejects.toMatchObject({ code: 'image_unreadable' });
  });

  it('converts a single-channel JPEG to three equal channels', async () => {
    const upload = await sharp(plainPhoto).toColourspace('b-w').toBuffer();

    const { jpeg } = await preparePhoto(upload);

    expect(await sharp(jpeg).metadata()).toMatchObject({ space: 'srgb', channels: 3 });
    expect(await getFaceDifference(jpeg, upload)).toBeLessThan(JPEG_TOLERANCE);
  });

  it('replaces transparent pixels with white', async () => {
    const upload = await createBlankImage(240, 320, 'transparent').png().toBuffer();

    const { pixels } = await preparePhoto(upload);

    expect(getPixel(pixels, { x: 0, y: 0 })).toEqual({ red: 255, green: 255, blue: 255 });
  });

  it('scales the long side down to 2048 px', async () => {
    const upload = await createBlankImage(300, 4096).jpeg().toBuffer();

    expect(await preparePhoto(upload)).toMatchObject({ width: 150, height: 2048 });
  });
});

describe('POST /sessions/:id/projections', () => {
  const model = setUpMockModel();
  const stack = setUpTestStack({ model });
  let session: TestSession;
  beforeEach(async () => {
    session = await createTestSession(await createTestAccount(stack));
  });

  it.each<[string, string, () => Buffer | Promise<Buffer>]>([
    ['an empty file', '400 image_empty', () => Buffer.alloc(0)],
    ['a truncated JPEG', '400 image_unreadable', () => truncateToHalf(plainPhoto)],
    ['a truncated JPEG header', '400 image_unreadable', () => plainPhoto.subarray(0, 40)],
    [
      'a truncated PNG',
      '400 image_unreadable',
      async () => truncateToHalf(await sharp(plainPhoto).png().toBuffer()),
    ],
    ['a HEIC file', '415 image_unsupported', () => padToLength(HEIC_HEADER, 4096)],
    ['a WebP file', '415 image_unsupported', () => sharp(plainPhoto).webp().toBuffer()],
    ['an SVG file', '415 image_unsupported', () => Buffer.from('<svg width="9" height="9"/>')],
  ])('rejects %s with %s and stores nothing', async (_description, expectedOutcome, createFile) => {
    const response = await session.generateProjection({}, await createFile());

    expect(response.outcome).toBe(expectedOutcome);
    expect(await stack.db('sessions').where({ id: session.id })).toEqual([]);
    expect(await listMediaFiles(stack)).toEqual([]);
  });

  it('passes a file of exactly 15 MB to the model', async () => {
    model.edit.mockResolvedValue(null);

    await session.generateProjection({}, padToLength(plainPhoto, LIMITS.imageBytes));

    expect(model.edit).toHaveBeenCalledTimes(1);
  });

  it('rejects a file above 15 MB and names the limit', async () => {
    const upload = padToLength(plainPhoto, LIMITS.imageBytes + 1);

    const response = await session.generateProjection({}, upload);

    expect(response.outcome).toBe('413 image_too_large');
    expect(response.body.error.limit).toBe(LIMITS.imageBytes);
  });

  it('rejects a JPEG header that declares over 50 megapixels and names the limit', async () => {
    const upload = replaceDeclaredSize(plainPhoto, { width: 5001, height: 10_000 });

    const response = await session.generateProjection({}, upload);

    expect(response.outcome).toBe('413 image_too_many_pixels');
    expect(response.body.error.limit).toBe(LIMITS.imagePixels);
  });

  it('rejects a request field above 256 KB and names the limit', async () => {
    const response = await session.generateProjection({ padding: 'x'.repeat(LIMITS.jsonBytes) });

    expect(response.outcome).toBe('413 json_too_large');
    expect(response.body.error.limit).toBe(LIMITS.jsonBytes);
  });
});
