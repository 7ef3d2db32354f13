import { LIMITS, shrunkTo, type Size } from '@semblante/domain';
import type { Image } from 'react-native-nitro-image';
import type { Photo } from 'react-native-vision-camera';
import type { ShotFiles } from '../../types/session';
import { ApiError } from '../api/ApiError';

/** Out of 100 here, though the camera's own quality is out of 1. */
const JPEG_QUALITY = 90;

/**
 * Writes a photo and its thumbnail to absolute paths, then frees the photo. Encoding from pixels
 * leaves the camera's metadata behind.
 */
export async function savePhoto(photo: Photo, paths: ShotFiles): Promise<Size> {
  const images: Image[] = [];

  async function write(source: Image, longSide: number, path: string): Promise<Image> {
    const { width, height } = shrunkTo(source, longSide);
    // Also at the same size: on iOS, only this redraws the pixels upright.
    const resized = await source.resizeAsync(width, height);
    images.push(resized);
    await resized.saveToFileAsync(path, 'jpg', JPEG_QUALITY).catch(() => {
      throw new ApiError('storage_failed');
    });
    return resized;
  }

  try {
    const original = await photo.toImageAsync();
    images.push(original);
    const stored = await write(original, LIMITS.photoLongSide, paths.photo);
    await write(stored, LIMITS.thumbnailLongSide, paths.thumbnail);
    return { width: stored.width, height: stored.height };
  } finally {
    // Not before the end: on Android, a resize to the same size shares its source's bitmap.
    for (const image of images) image.dispose();
    photo.dispose();
  }
}
