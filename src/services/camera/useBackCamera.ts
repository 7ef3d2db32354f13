import { useEffect, useState } from 'react';
import { getDefaultCameraDevice, type CameraDevice } from 'react-native-vision-camera';
import type { ViewfinderProps } from './Camera';

/**
 * The main back camera, never the ultra-wide. The library's own hook gives the same answer while
 * it is looking as when there is none.
 */
export function useBackCamera(onFault: ViewfinderProps['onFault']): CameraDevice | null {
  const [found, setFound] = useState<CameraDevice | 'noCamera' | 'failed' | null>(null);

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      device => setFound(device ?? 'noCamera'),
      () => setFound('failed'),
    );
  }, []);

  useEffect(() => {
    if (typeof found === 'string') onFault(found);
  }, [found, onFault]);

  return typeof found === 'string' ? null : found;
}
