import type { Still } from '@semblante/domain';
import {
  createImageFaceDetector,
  type Face,
  type ImageFaceDetector,
} from 'react-native-vision-camera-face-detector';
import { stillContours } from './mlKitContours';
import { stillFace } from './mlKitFaces';

type StillReader = (
  uri: string,
  options: { contours: boolean },
) => Pick<Still, 'faces' | 'contours'>;

/** Detects on a saved photo, named by its `file://` address. The models load on first use. */
export function createStillReader(): StillReader {
  // With contours on, ML Kit reports one face however many there are, so another detector counts.
  let counter: ImageFaceDetector | undefined;
  let tracer: ImageFaceDetector | undefined;

  function trace(uri: string): Face | undefined {
    try {
      tracer ??= createImageFaceDetector({
        performanceMode: 'accurate',
        runContours: true,
        runLandmarks: true,
      });
      return tracer.detectFaces(uri)[0];
    } catch {
      // The photo is good without contours: its zones are then picked from the list.
      return undefined;
    }
  }

  return (uri, options) => {
    counter ??= createImageFaceDetector({ performanceMode: 'accurate' });
    const faces = counter.detectFaces(uri).map(stillFace);
    const traced = options.contours && faces.length === 1 ? trace(uri) : undefined;
    return { faces, contours: traced ? stillContours(traced) : null };
  };
}
