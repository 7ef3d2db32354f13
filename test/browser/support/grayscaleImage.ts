import type { Box, Point, Size } from '@semblante/domain';
import sharp from 'sharp';

/** One byte per pixel, row by row. */
export interface GrayscaleImage extends Size {
  pixels: Uint8Array;
}

/** Uses the green channel rather than luminance, so that negation is exactly `255 - value`. */
export async function decodeGrayscale(input: Buffer | string): Promise<GrayscaleImage> {
  const { data, info } = await sharp(input)
    .extractChannel('green')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function negateImage(image: GrayscaleImage): GrayscaleImage {
  return { ...image, pixels: image.pixels.map(value => 255 - value) };
}

/** Mean absolute difference (0 to 255) inside `region`, with `second` sampled at `offset`. */
export function getMeanDifference(
  first: GrayscaleImage,
  second: GrayscaleImage,
  region: Box,
  offset: Point = { x: 0, y: 0 },
) {
  let sum = 0;
  let pixelCount = 0;
  for (let y = Math.ceil(region.y); y < region.y + region.height; y += 1) {
    for (let x = Math.ceil(region.x); x < region.x + region.width; x += 1) {
      const secondIndex = (y + offset.y) * second.width + x + offset.x;
      sum += Math.abs(first.pixels[y * first.width + x] - second.pixels[secondIndex]);
      pixelCount += 1;
    }
  }
  return sum / pixelCount;
}

/** The offset of up to 2 pixels per axis at which `second` best matches `first` in `region`. */
export function findAlignmentOffset(first: GrayscaleImage, second: GrayscaleImage, region: Box) {
  let bestMatch = { offset: { x: NaN, y: NaN }, difference: Infinity };
  for (let y = -2; y <= 2; y += 1) {
    for (let x = -2; x <= 2; x += 1) {
      const difference = getMeanDifference(first, second, region, { x, y });
      if (difference < bestMatch.difference) bestMatch = { offset: { x, y }, difference };
    }
  }
  return bestMatch.offset;
}
