import {
  centerOf,
  distance,
  distanceToPolygon,
  LIMITS,
  pupilsOf,
  toPixels,
  type Point,
} from '@semblante/domain';
import sharp from 'sharp';
import type { Raster } from '../../server/src/pictures/raster';
import { createSelections, loadSamplePhoto, SAMPLE_FACE } from '../support/samplePatient';
import { distortImage, NO_DISTORTION, SHIFT_ZOOM_AND_TINT } from './support/distortImage';
import { createModelInput, type ModelInput } from './support/modelInput';
import {
  decodeImage,
  getMeanDifference,
  getPixelDifference,
  listChangedPixels,
  listPixelsInBounds,
} from './support/pixels';

/** The margin that docs/model.md states, in pupil distances. */
const DOCUMENTED_MARGIN = 0.16;
const MARKER_SIDE = 16;
const MARKER_MIN_DIFFERENCE = 80;

const SELECTIONS = [
  ...createSelections('forehead', 'lineToxin'),
  ...createSelections('malar', 'volumeFiller'),
  ...createSelections('chin', 'chinFiller'),
];
const POLYGONS = SELECTIONS.map(selection => selection.polygon);

/** Simulates an edit at a known position: a blue square at the center of each selected zone. */
function drawMarkers({ image, crop }: ModelInput, photo: Raster) {
  const scale = crop.face.width / crop.area.width;
  const markers = POLYGONS.map(polygon => {
    const center = toPixels(centerOf(polygon), photo);
    return {
      input: {
        create: { width: MARKER_SIDE, height: MARKER_SIDE, channels: 3, background: 'blue' },
      } as const,
      left: Math.round((center.x - crop.area.x) * scale - MARKER_SIDE / 2),
      top: Math.round((center.y - crop.area.y) * scale - MARKER_SIDE / 2),
    };
  });
  return sharp(image).composite(markers).removeAlpha().png({ compressionLevel: 0 }).toBuffer();
}

/** Brightens reddish pixels only, which leaves the gray background unchanged. */
async function lightenSkin(image: Buffer) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data);
  for (let index = 0; index < data.length; index += 3) {
    const redness = data[index] - data[index + 2];
    if (redness <= 0) continue;
    for (let channel = 0; channel < 3; channel += 1) pixels[index + channel] += redness / 4;
  }
  return sharp(pixels, { raw: info }).png({ compressionLevel: 0 }).toBuffer();
}

const getPixelCenter = ({ x, y }: Point) => ({ x: x + 0.5, y: y + 0.5 });

function getMarkerOffset(photo: Raster, merged: Raster, polygon: Point[]) {
  const markerPixels = listPixelsInBounds(photo, polygon).filter(
    pixel => getPixelDifference(photo, merged, pixel) >= MARKER_MIN_DIFFERENCE,
  );
  return distance(getPixelCenter(centerOf(markerPixels)), toPixels(centerOf(polygon), photo));
}

function countChangesOutsideMargin(photo: Raster, merged: Raster, polygons: Point[][]) {
  const pupils = pupilsOf(SAMPLE_FACE.contours);
  const pupilDistance = distance(toPixels(pupils.left, photo), toPixels(pupils.right, photo));
  const margin = DOCUMENTED_MARGIN * pupilDistance;
  const pixelPolygons = polygons.map(polygon => polygon.map(vertex => toPixels(vertex, photo)));
  const isOutsideMargin = (pixel: Point) =>
    pixelPolygons.every(polygon => distanceToPolygon(polygon, getPixelCenter(pixel)) > margin);
  return listChangedPixels(photo, merged).filter(isOutsideMargin).length;
}

describe('on a 2048 px photo', () => {
  let photo: Raster;
  let input: ModelInput;
  beforeAll(async () => {
    photo = await decodeImage(await loadSamplePhoto(LIMITS.photoLongSide));
    input = await createModelInput(photo, SELECTIONS);
  });

  it.each([
    ['shifts, zooms and tints', SHIFT_ZOOM_AND_TINT],
    ['shifts by 70 px', { ...NO_DISTORTION, shift: { x: -70, y: 60 } }],
    ['zooms out by 12%', { ...SHIFT_ZOOM_AND_TINT, zoom: { x: 0.88, y: 0.88 } }],
  ])('aligns every zone within 2 px when the model %s', async (_description, distortion) => {
    const output = await distortImage(await drawMarkers(input, photo), distortion);

    const merged = await input.mergeOutput(output);

    const offsets = POLYGONS.map(polygon => getMarkerOffset(photo, merged, polygon));
    expect(Math.max(...offsets)).toBeLessThanOrEqual(2);
  });

  it('aligns every zone within 2 px when the model returns a smaller JPEG', async () => {
    const edited = await drawMarkers(input, photo);
    const output = await sharp(edited).resize(768).jpeg({ quality: 95 }).toBuffer();

    const merged = await input.mergeOutput(output);

    const offsets = POLYGONS.map(polygon => getMarkerOffset(photo, merged, polygon));
    expect(Math.max(...offsets)).toBeLessThanOrEqual(2);
  });

  it('restores the skin tone when the model lightens only the skin', async () => {
    const merged = await input.mergeOutput(await lightenSkin(input.image));

    const zonePixels = POLYGONS.flatMap(polygon => listPixelsInBounds(photo, polygon));
    expect(getMeanDifference(photo, merged, zonePixels)).toBeLessThan(2);
  });
});

describe('when the model shifts, zooms and tints the whole image', () => {
  let photo: Raster;
  beforeAll(async () => {
    photo = await decodeImage(await loadSamplePhoto(800));
  });

  const mergeDistortedOutput = async (input: ModelInput, output: Buffer) =>
    input.mergeOutput(await distortImage(output, SHIFT_ZOOM_AND_TINT));

  it('restores the original color inside the zones', async () => {
    const input = await createModelInput(photo, SELECTIONS);

    const merged = await mergeDistortedOutput(input, input.image);

    const zonePixels = POLYGONS.flatMap(polygon => listPixelsInBounds(photo, polygon));
    expect(getMeanDifference(photo, merged, zonePixels)).toBeLessThan(2);
  });

  it('changes no pixel outside the margin of the selected zones', async () => {
    const input = await createModelInput(photo, SELECTIONS);

    const merged = await mergeDistortedOutput(input, await sharp(input.image).blur(3).toBuffer());

    expect(merged.data.equals(photo.data)).toBe(false);
    expect(countChangesOutsideMargin(photo, merged, POLYGONS)).toBe(0);
  });

  it('changes no pixel of an eye that lies within the margin of a zone', async () => {
    const input = await createModelInput(photo, createSelections('tearTrough', 'tearTroughFiller'));

    const merged = await mergeDistortedOutput(input, await sharp(input.image).blur(3).toBuffer());

    const eye = SAMPLE_FACE.contours.leftEye.map(vertex => toPixels(vertex, photo));
    const isInsideEye = (pixel: Point) => distanceToPolygon(eye, getPixelCenter(pixel)) === 0;
    expect(merged.data.equals(photo.data)).toBe(false);
    expect(listChangedPixels(photo, merged).filter(isInsideEye)).toEqual([]);
  });

  describe('and the photo has no contours', () => {
    let merged: Raster;
    beforeAll(async () => {
      const selections = SELECTIONS.map(selection => ({ ...selection, polygon: null }));
      const input = await createModelInput(photo, selections, { contours: null });
      merged = await mergeDistortedOutput(input, await drawMarkers(input, photo));
    });

    it('aligns the edits inside the face box within 2 px', () => {
      const offsets = POLYGONS.map(polygon => getMarkerOffset(photo, merged, polygon));

      expect(Math.max(...offsets)).toBeLessThanOrEqual(2);
    });

    it('changes no pixel outside the margin of the face box', () => {
      const { x, y, width, height } = SAMPLE_FACE.faceBox;
      const corners = [
        { x, y },
        { x: x + width, y },
        { x: x + width, y: y + height },
        { x, y: y + height },
      ];

      expect(countChangesOutsideMargin(photo, merged, [corners])).toBe(0);
    });
  });
});
