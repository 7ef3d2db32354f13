import { LIMITS, type Box, type Size } from '@semblante/domain';
import sharp, { type FailOnOptions, type Sharp } from 'sharp';

// For the whole process: bytes from outside reach no decoder but these two.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng'] });
// No picture is worked on twice, so the cache would only keep faces in memory.
sharp.cache(false);

export const CHANNELS = 3;

/** sRGB pixels, row after row, three bytes each. */
export interface Raster extends Size {
  data: Buffer;
}

export const openRaster = ({ data, width, height }: Raster): Sharp =>
  sharp(data, { raw: { width, height, channels: CHANNELS } });

/** Opens a JPEG or PNG, applies its EXIF orientation and flattens its alpha channel onto white. */
export function openImage(bytes: Buffer, failOn: FailOnOptions = 'warning'): Sharp {
  const image = sharp(bytes, { autoOrient: true, failOn, limitInputPixels: LIMITS.imagePixels });
  return image.flatten({ background: 'white' });
}

export async function toRaster(picture: Sharp): Promise<Raster> {
  const { data, info } = await picture
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function encodeJpeg(raster: Raster): Promise<Buffer> {
  return openRaster(raster)
    .jpeg({
      quality: 92,
      // Keeps 8×8 blocks independent, so unedited blocks decode identically before and after.
      chromaSubsampling: '4:4:4',
      // Optimized Huffman tables need a second pass and all DCT coefficients in memory.
      optimiseCoding: false,
    })
    .toBuffer();
}

/** One axis of a cut: the part of the source that exists, and where it lands in the result. */
function overlap(
  start: number,
  length: number,
  sourceLength: number,
  resultLength: number,
): Record<'from' | 'taken' | 'before' | 'filled' | 'after', number> {
  const from = Math.min(Math.max(start, 0), sourceLength - 1);
  const taken = Math.max(1, Math.min(start + length, sourceLength) - from);
  const scale = resultLength / length;
  const filled = Math.max(1, Math.round(taken * scale));
  const before = Math.min(Math.max(Math.round((from - start) * scale), 0), resultLength - filled);
  return { from, taken, before, filled, after: resultLength - before - filled };
}

/** Scales an area, in whole pixels, to `size`. Past the raster's edges it holds `padding`. */
export function cutOut(raster: Raster, area: Box, size: Size, padding: 'edge' | 'black'): Sharp {
  const x = overlap(area.x, area.width, raster.width, size.width);
  const y = overlap(area.y, area.height, raster.height, size.height);
  return openRaster(raster)
    .extract({ left: x.from, top: y.from, width: x.taken, height: y.taken })
    .resize(x.filled, y.filled, { fit: 'fill' })
    .extend({
      left: x.before,
      right: x.after,
      top: y.before,
      bottom: y.after,
      extendWith: padding === 'edge' ? 'copy' : 'background',
    });
}
