import { subtle } from 'node:crypto';
import { LIMITS, type Size } from '@semblante/domain';
import type { FailOnOptions } from 'sharp';
import { HttpError } from '../http/HttpError';
import { enqueueImageTask } from './imageQueue';
import { encodeJpeg, openImage, openRaster, toRaster, type Raster } from './raster';

export interface PreparedPhoto extends Size {
  jpeg: Buffer;
  thumbnail: Buffer;
  /** What `jpeg` was encoded from. */
  pixels: Raster;
  /** The SHA-256 of the uploaded file, which does not depend on the encoder's version. */
  photoHash: string;
}

const NO_LARGER = { fit: 'inside', withoutEnlargement: true } as const;

/** libjpeg warnings for intact photos. Some Samsung cameras cause the first. */
const HARMLESS_WARNING_PATTERN = /Invalid SOS parameters|extraneous bytes before marker/;

// sharp's errors have no code, so this matches `cause.message`.
function convertDecodeError(cause: Error): HttpError {
  if (cause.message.includes('exceeds pixel limit')) {
    return new HttpError('image_too_many_pixels', { limit: LIMITS.imagePixels });
  }
  const unsupported = cause.message.includes('unsupported image format');
  return new HttpError(unsupported ? 'image_unsupported' : 'image_unreadable', { cause });
}

async function decodePhoto(bytes: Buffer, failOn: FailOnOptions = 'warning'): Promise<Raster> {
  const side = LIMITS.photoLongSide;
  const image = openImage(bytes, failOn).resize(side, side, NO_LARGER);
  return toRaster(image).catch((cause: Error) => {
    // Other warnings stay fatal, because libjpeg also reports missing pixel data as a warning.
    const isRetryable = failOn === 'warning' && HARMLESS_WARNING_PATTERN.test(cause.message);
    if (!isRetryable) throw convertDecodeError(cause);
    return decodePhoto(bytes, 'error');
  });
}

/** Re-encodes `bytes` for storage: upright, sRGB, within `LIMITS.photoLongSide`, without metadata. */
export async function preparePhoto(bytes: Buffer): Promise<PreparedPhoto> {
  if (bytes.length === 0) throw new HttpError('image_empty');
  return enqueueImageTask(async () => {
    const pixels = await decodePhoto(bytes);
    const jpeg = await encodeJpeg(pixels);
    const thumbnail = await openRaster(pixels)
      .resize(LIMITS.thumbnailLongSide, LIMITS.thumbnailLongSide, NO_LARGER)
      .jpeg({ quality: 82 })
      .toBuffer();
    const photoHash = Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
    return { jpeg, thumbnail, pixels, photoHash, width: pixels.width, height: pixels.height };
  });
}
