import type { Size } from '@semblante/domain';
import { Platform } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import { mockDevice } from './mockDevice';

type MockImage = Pick<Image, 'width' | 'height' | 'resizeAsync' | 'saveToFileAsync' | 'dispose'>;

/** Follows NativeImage.swift and HybridImage.kt of react-native-nitro-image. */
export function createMockImage(
  size: Size,
  isUpright: boolean,
  bitmap = { isRecycled: false },
): Image {
  function assertNotRecycled() {
    if (bitmap.isRecycled) throw new Error('Cannot use a recycled bitmap');
  }

  const image: MockImage = {
    ...size,
    async resizeAsync(width, height) {
      assertNotRecycled();
      const isSameSize = width === size.width && height === size.height;
      const sharesBitmap = Platform.OS === 'android' && isSameSize;
      return createMockImage({ width, height }, true, sharesBitmap ? bitmap : undefined);
    },
    async saveToFileAsync(path, format, quality = 100) {
      assertNotRecycled();
      if (mockDevice.isDiskFull) throw new Error(`ENOSPC: no space left on device, write ${path}`);
      const pixelSize = isUpright ? size : { width: size.height, height: size.width };
      mockDevice.files.set(path, { ...pixelSize, isUpright, format, quality: Math.trunc(quality) });
    },
    dispose() {
      bitmap.isRecycled = true;
      mockDevice.undisposedObjects.delete(image);
    },
  };
  mockDevice.undisposedObjects.add(image);
  return image as Image;
}
