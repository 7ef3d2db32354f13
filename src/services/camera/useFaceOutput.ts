import { useEffect, useRef, useState } from 'react';
import type { CameraOutput } from 'react-native-vision-camera';
import { createFaceDetectorOutput } from 'react-native-vision-camera-face-detector';
import type { ViewfinderProps } from './Camera';
import { liveFace } from './mlKitFaces';

/** A frame can fail by itself, as the camera starts or stops. This many in a row is a fault. */
const FAILED_FRAMES_LIMIT = 10;

/**
 * The live detector, made once. The library's own hook makes a new one on every render, which
 * reconfigures the session and cancels a photo in flight. It is left to the garbage collector,
 * since on Android disposing it does not detach it from the camera.
 */
export function useFaceOutput(
  listeners: Pick<ViewfinderProps, 'onFaces' | 'onFault'>,
): CameraOutput {
  const latest = useRef(listeners);
  useEffect(() => {
    latest.current = listeners;
  });

  const [output] = useState(() => {
    let failedFrames = 0;
    // Contours stay off: with them ML Kit would never report a second face.
    return createFaceDetectorOutput({
      cameraFacing: 'back',
      performanceMode: 'accurate',
      onFacesDetected(faces) {
        failedFrames = 0;
        latest.current.onFaces(faces.map(liveFace));
      },
      onError() {
        failedFrames += 1;
        if (failedFrames === FAILED_FRAMES_LIMIT) latest.current.onFault('failed');
      },
    });
  });
  return output;
}
