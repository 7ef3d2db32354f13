import { WATERMARK_TEXT, type Box } from '@semblante/domain';
import type { Raster } from '../../../server/src/pictures/raster';
import { lettering } from '../../../server/src/projections/render/lettering';
import { getPixel } from './pixels';

const TEXT_MIN_LEVEL = 200;
/** White text on this gray level has a contrast ratio of 4.5. */
const BACKGROUND_MAX_LEVEL = 118;

async function containsText(image: Raster, box: Box, text: string) {
  const width = Math.floor(box.width * image.width);
  const height = Math.floor(box.height * image.height);
  const template = await lettering(text, height / 2);
  const left = Math.round(box.x * image.width + (width - template.width) / 2);
  const top = Math.round(box.y * image.height + (height - template.height) / 2);

  return template.data.every((coverage, index) => {
    const x = left + (index % template.width);
    const y = top + Math.floor(index / template.width);
    const level = getPixel(image, { x, y }).green;
    if (coverage > 240) return level >= TEXT_MIN_LEVEL;
    if (coverage === 0) return level <= BACKGROUND_MAX_LEVEL;
    return true;
  });
}

/** Returns the watermark text found in the normalized `box` by template matching, or null. */
export async function readWatermark(image: Raster, box: Box) {
  for (const text of Object.values(WATERMARK_TEXT)) {
    if (await containsText(image, box, text)) return text;
  }
  return null;
}
