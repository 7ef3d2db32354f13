import { useImperativeHandle, useState, type ReactElement } from 'react';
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

/** Makes the practitioner stand back: from close up, the nose looks wider than it is. */
const PORTRAIT_ZOOM = 2;

const PHOTO_OUTPUT: Partial<PhotoOutputOptions> = {
  // The smallest 3:4 size above what is stored, so the quickest to decode.
  targetResolution: CommonResolutions.QHD_4_3,
  // The default is HEIC on iOS.
  containerFormat: 'jpeg',
  quality: 0.95,
};

// The shutter's sound stays on: it tells the patient, who cannot see the screen, when to turn.
const PHOTO_SETTINGS: CapturePhotoSettings = { flashMode: 'off' };

export function createPhoneCamera(files: Pick<FileStore, 'uri'>): Camera {
  const readStill = createStillReader();
  const pathOf = (file: string): string => files.uri(file).replace('file://', '');

  function Viewfinder(props: ViewfinderProps): ReactElement | null {
    const { ref, active, onFaces, onFault, onResumed } = props;
    const device = useBackCamera(onFault);
    const photoOutput = usePhotoOutput(PHOTO_OUTPUT);
    const faceOutput = useFaceOutput({ onFaces, onFault });
    const [running, setRunning] = useState(false);

    useImperativeHandle(
      ref,
      () => ({
        async takeStill({ photo, thumbnail }, options) {
          const taken = await photoOutput.capturePhoto(PHOTO_SETTINGS, {});
          const size = await savePhoto(taken, {
            photo: pathOf(photo),
            thumbnail: pathOf(thumbnail),
          });
          return { ...size, ...readStill(files.uri(photo), options) };
        },
      }),
      [photoOutput],
    );

    if (!device) return null;
    return (
      <CameraView
        style={StyleSheet.absoluteFill}
        device={device}
        isActive={active}
        outputs={[photoOutput, faceOutput]}
        // The photo chooses the sensor's format, so that the preview shows what it will hold.
        constraints={[{ resolutionBias: photoOutput }]}
        mirrorMode="off"
        orientationSource="interface"
        // Android refuses a zoom until the camera is open, and forgets it when the camera closes.
        zoom={running ? Math.min(PORTRAIT_ZOOM, device.maxZoom) : undefined}
        // Without this, iOS mutes haptics while the camera runs.
        allowHapticsAndSystemSoundsPlayback
        onPreviewStarted={() => setRunning(true)}
        onPreviewStopped={() => setRunning(false)}
        onError={() => onFault('failed')}
        onInterruptionStarted={() => onFault('interrupted')}
        onInterruptionEnded={onResumed}
      />
    );
  }

  return { Viewfinder };
}
