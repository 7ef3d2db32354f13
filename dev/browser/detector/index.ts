import { toFractions, type DetectedFace, type FaceContours, type Size } from '@semblante/domain';
import once from 'lodash-es/once';
import { createFinder } from './finder';
import { contoursFromMesh, faceFromMesh } from './mesh';
import { createMeshFitter } from './meshFitter';
import { loadModels, type Models } from './models';
import { faceFromSightings, PROFILE_FROM_DEG, roughYawDeg } from './sighting';

interface Detection {
  faces: DetectedFace[];
  /** Only when asked for, and only for a single face seen from the front. */
  contours: FaceContours | null;
}

export interface Detector {
  /** Calls take turns. Leave the canvas as it is until the promise settles. */
  detect(picture: HTMLCanvasElement, options: { contours: boolean }): Promise<Detection>;
}

const CONTOURS_WITHIN_DEG = 15;
const LOOK_AGAIN_FROM_DEG = 50;

function inFractions({ box, ...pose }: DetectedFace, size: Size): DetectedFace {
  const extent = { width: box.width / size.width, height: box.height / size.height };
  return { ...pose, box: { ...toFractions(box, size), ...extent } };
}

function detectWith(models: Models): Detector['detect'] {
  const finder = createFinder(models);
  const fitMesh = createMeshFitter(models);

  return async (picture, { contours }) => {
    const sightings = await finder.findAll(picture);
    if (sightings.length !== 1) {
      const faces = sightings.map(one => inFractions(faceFromSightings([one]), picture));
      return { faces, contours: null };
    }

    const [sighting] = sightings;
    const isTurned = Math.abs(roughYawDeg(sighting)) >= LOOK_AGAIN_FROM_DEG;
    const moreLooks = isTurned ? await finder.lookAgain(picture, sighting) : [];
    const estimate = faceFromSightings([sighting, ...moreLooks]);
    const isProfile = Math.abs(estimate.yawDeg) >= PROFILE_FROM_DEG;
    const mesh = isProfile ? null : await fitMesh(picture, sighting, { afresh: contours });
    const face = mesh ? faceFromMesh(mesh) : estimate;
    const isFrontal = Math.abs(face.yawDeg) <= CONTOURS_WITHIN_DEG;
    return {
      faces: [inFractions(face, picture)],
      contours: contours && mesh && isFrontal ? contoursFromMesh(mesh, picture) : null,
    };
  };
}

/** The first `detect` call loads the models (17 MB). Create one detector per page. */
export function createDetector(): Detector {
  const loadDetectFunction = once(async () => detectWith(await loadModels()));
  let previousDetection: Promise<unknown> = Promise.resolve();
  return {
    detect(image, options) {
      const detection = previousDetection.then(async () => {
        const detectFaces = await loadDetectFunction();
        return detectFaces(image, options);
      });
      previousDetection = Promise.allSettled([detection]);
      return detection;
    },
  };
}
