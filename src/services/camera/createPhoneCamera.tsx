import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  CommonResolutions,
  usePhotoOutput,
  type CapturePhotoSettings,
  type PhotoOutputOptions,
} from 'react-native-vision-camera';
import type { FileStore } from '../files/FileStore';
import type { Camera, ViewfinderProps } from './Camera';
import { createStillReader } from './createStillReader';
import { savePhoto } from './savePhoto';
import { useBackCamera } from './useBackCamera';
import { useFaceOutput } from './useFaceOutput';

/** Increases the working distance: at close range, perspective widens the nose. */
const PORTRAIT_ZOOM = 2;

const PHOTO_OUTPUT: Partial<PhotoOutputOptions> = {
  // The smallest 3:4 resolution above `LIMITS.photoLongSide`, to minimize decoding time.
  targetResolution: CommonResolutions.QHD_4_3,
  // The default is HEIC on iOS.
  containerFormat: 'jpeg',
  quality: 0.95,
};

// The shutter sound stays enabled: it is the cue for the patient, who cannot see the screen.
const PHOTO_SETTINGS: CapturePhotoSettings = { flashMode: 'off' };

export function createPhoneCamera(files: Pick<FileStore, 'uri'>): Camera {
  const readStill = createStillReader();
  const getAbsolutePath = (file: string): string => files.uri(file).replace('file://', '');

  function Viewfinder(props: ViewfinderProps): ReactElement | null {
    const { ref, active, onFaces, onFault, onResumed } = props;
    const device = useBackCamera(onFault);
    const photoOutput = usePhotoOutput(PHOTO_OUTPUT);
    const faceOutput = useFaceOutput({ onFaces, onFault });
    const [isPreviewRunning, setIsPreviewRunning] = useState(false);

    useImperativeHandle(
      ref,
      () => ({
        async takeStill({ photo, thumbnail }, options) {
          const capturedPhoto = await photoOutput.capturePhoto(PHOTO_SETTINGS, {});
          const size = await savePhoto(capturedPhoto, {
            photo: getAbsolutePath(photo),
            thumbnail: getAbsolutePath(thumbnail),
          });
          return { ...size, ...readStill(files.uri(photo), options) };
        },
      }),
      [photoOutput],
    );

    // Auto-capture needs no touches, so the idle timer would otherwise lock the screen.
    useEffect(() => {
      if (!active) return undefined;
      activateKeepAwake();
      return deactivateKeepAwake;
    }, [active]);

    function handlePreviewStarted(): void {
      setIsPreviewRunning(true);
      // A session that was stopped during an interruption may never report the interruption's end.
      onResumed();
    }

    if (!device) return null;
    return (
      <CameraView
        style={StyleSheet.absoluteFill}
        device={device}
        isActive={active}
        outputs={[photoOutput, faceOutput]}
        // `photoOutput` selects the sensor format, so preview and photo share a field of view.
        constraints={[{ resolutionBias: photoOutput }]}
        // The default on Android, a SurfaceView, does not support layering or transparency.
        implementationMode="compatible"
        mirrorMode="off"
        orientationSource="interface"
        // Android rejects `zoom` until the camera is open, and resets it when the camera closes.
        zoom={isPreviewRunning ? Math.min(PORTRAIT_ZOOM, device.maxZoom) : undefined}
        // Without this, iOS mutes haptics while the camera runs.
        allowHapticsAndSystemSoundsPlayback
        onPreviewStarted={handlePreviewStarted}
        onPreviewStopped={() => setIsPreviewRunning(false)}
        onError={() => onFault('failed')}
        onInterruptionStarted={() => onFault('interrupted')}
        onInterruptionEnded={onResumed}
      />
    );
  }

  return { Viewfinder };
}
