import type { Box, Size } from '@semblante/domain';
import { CHANNELS, openRaster, toRaster, type Raster } from '../../pictures/raster';
import type { Drift } from './align';
import { stretchedRows, type Grid } from './grid';

const { ceil, floor, max, min, round } = Math;

/** Part of the model's output at the photo's scale. `x` and `y` are pixels from the crop's corner. */
export type Patch = Raster & Box;

function createBox(left: number, top: number, right: number, bottom: number): Box {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function intersectBoxes(boxes: Box[]): Box {
  return createBox(
    max(...boxes.map(box => box.x)),
    max(...boxes.map(box => box.y)),
    min(...boxes.map(box => box.x + box.width)),
    min(...boxes.map(box => box.y + box.height)),
  );
}

/** Rounded to whole pixels: the error is at most 0.5 px, and the output is resampled only once. */
function getAlignedBounds({ shiftX, shiftY, scaleX, scaleY }: Drift, cropSide: number): Box {
  const mapEdge = (edge: number, shift: number, scale: number): number =>
    round((0.5 + (edge - shift) / scale) * cropSide);
  return createBox(
    mapEdge(-0.5, shiftX, scaleX),
    mapEdge(-0.5, shiftY, scaleY),
    mapEdge(0.5, shiftX, scaleX),
    mapEdge(0.5, shiftY, scaleY),
  );
}

/** The bounds of the non-zero cells, plus one cell on each side for bilinear interpolation. */
function getMaskBounds({ side, values }: Grid, cropSide: number): Box {
  let left = side;
  let top = side;
  let right = 0;
  let bottom = 0;
  for (let row = 0; row < side; row += 1) {
    for (let column = 0; column < side; column += 1) {
      if (values[row * side + column] === 0) continue;
      left = min(left, column - 1);
      top = min(top, row - 1);
      right = max(right, column + 2);
      bottom = max(bottom, row + 2);
    }
  }
  const scale = cropSide / side;
  return createBox(
    floor(left * scale),
    floor(top * scale),
    ceil(right * scale),
    ceil(bottom * scale),
  );
}

/** Aligns the part of `output` that `mask` covers. Null if none of it is inside the photo. */
export async function extractPatch(
  output: Raster,
  drift: Drift,
  mask: Grid,
  cropArea: Box,
  photo: Size,
): Promise<Patch | null> {
  const aligned = getAlignedBounds(drift, cropArea.width);
  const photoBounds = { x: -cropArea.x, y: -cropArea.y, width: photo.width, height: photo.height };
  const maskBounds = getMaskBounds(mask, cropArea.width);
  const cropBounds = { ...cropArea, x: 0, y: 0 };
  const { x, y, width, height } = intersectBoxes([aligned, photoBounds, maskBounds, cropBounds]);
  if (width <= 0 || height <= 0) return null;

  const image = openRaster(output)
    .resize(aligned.width, aligned.height, { fit: 'fill' })
    .extract({ left: x - aligned.x, top: y - aligned.y, width, height });
  return { ...(await toRaster(image)), x, y };
}

/** Blends `patch` into `photo` in place, with `mask` as its alpha channel. */
export function blendPatch(photo: Raster, patch: Patch, mask: Grid, cropArea: Box): void {
  const channelCount = CHANNELS;
  const source = patch.data;
  const target = new Uint8ClampedArray(photo.data.buffer, photo.data.byteOffset, photo.data.length);
  const getMaskRow = stretchedRows(mask, cropArea.width);
  const left = cropArea.x + patch.x;
  const top = cropArea.y + patch.y;

  for (let row = 0; row < patch.height; row += 1) {
    const maskRow = getMaskRow(patch.y + row);
    for (let column = 0; column < patch.width; column += 1) {
      const alpha = maskRow[patch.x + column];
      if (!(alpha > 0)) continue;
      const sourceIndex = (row * patch.width + column) * channelCount;
      const targetIndex = ((top + row) * photo.width + left + column) * channelCount;
      for (let channel = 0; channel < channelCount; channel += 1) {
        const difference = source[sourceIndex + channel] - target[targetIndex + channel];
        target[targetIndex + channel] += difference * alpha;
      }
    }
  }
}
