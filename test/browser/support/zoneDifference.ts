import { containsPoint, type Point } from '@semblante/domain';
import type { GrayscaleImage } from './grayscaleImage';

/** Re-encoding an unchanged JPEG alters a pixel by less than this many levels out of 255. */
const JPEG_NOISE_THRESHOLD = 4;
const SAMPLE_STEP_PX = 4;

/** The fraction of the pixels inside `polygon` (normalized coordinates) that differ visibly. */
export function getChangedFraction(
  before: GrayscaleImage,
  after: GrayscaleImage,
  polygon: Point[],
) {
  let sampleCount = 0;
  let changedCount = 0;
  for (let y = 0; y < before.height; y += SAMPLE_STEP_PX) {
    for (let x = 0; x < before.width; x += SAMPLE_STEP_PX) {
      if (!containsPoint(polygon, { x: x / before.width, y: y / before.height })) continue;
      const index = y * before.width + x;
      const difference = Math.abs(before.pixels[index] - after.pixels[index]);
      sampleCount += 1;
      if (difference >= JPEG_NOISE_THRESHOLD) changedCount += 1;
    }
  }
  return changedCount / sampleCount;
}
