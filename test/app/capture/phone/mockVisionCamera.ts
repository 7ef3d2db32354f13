import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import type * as Library from 'react-native-vision-camera';
import { mockDevice } from './mockDevice';
import { createMockImage } from './mockNitroImage';

export const CommonResolutions: Pick<typeof Library.CommonResolutions, 'QHD_4_3'> = {
  QHD_4_3: { width: 1944, height: 2592 },
};

export const getDefaultCameraDevice: typeof Library.getDefaultCameraDevice = async position => {
  if (position === 'back' && !mockDevice.hasBackCamera) return undefined;
  return { position, maxZoom: mockDevice.maxZoom } as Library.CameraDevice;
};

/** Follows HybridPhoto.swift and HybridPhoto.kt: only Android's `toImage` rotates the pixels. */
const capturePhoto: Library.CameraPhotoOutput['capturePhoto'] = async () => {
  const { width, height } = mockDevice.sensorSize;
  const photo: Pick<Library.Photo, 'width' | 'height' | 'toImageAsync' | 'dispose'> = {
    width,
    height,
    toImageAsync: async () =>
      createMockImage({ width: height, height: width }, Platform.OS === 'android'),
    dispose: () => mockDevice.undisposedObjects.delete(photo),
  };
  mockDevice.undisposedObjects.add(photo);
  return photo as Library.Photo;
};

export const usePhotoOutput: typeof Library.usePhotoOutput = (options = {}) => {
  const { targetResolution, containerFormat = 'native', quality = 0.9 } = options;
  return useMemo(() => {
    mockDevice.photoOptions = { targetResolution, containerFormat, quality };
    return { capturePhoto } as Library.CameraPhotoOutput;
  }, [targetResolution, containerFormat, quality]);
};

/** Counts a configuration for each change that reconfigures the library's useCameraController. */
export function Camera(props: Library.CameraViewProps) {
  mockDevice.cameraProps = props;
  const [firstOutput, secondOutput] = props.outputs ?? [];
  useEffect(() => {
    mockDevice.configurationCount += 1;
  }, [props.device, props.mirrorMode, firstOutput, secondOutput]);
  return null;
}
