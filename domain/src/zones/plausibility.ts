import { centerOf, distanceToPolygon, type FaceContours } from '../face';
import { leftHalf, rightHalf, type HalfFace } from './faceSpace';

const isWithin = (value: number, min: number, max: number): boolean => value >= min && value <= max;

// In pupil distances, and far wider than adult faces vary: these catch a failed fit, not a rare face.
function hasHumanProportions(half: HalfFace): boolean {
  const { oval, browTop, browBottom, eye, noseRoot, noseWing, noseBase, mouthCorner, underLip } =
    half;
  return (
    isWithin(centerOf(browTop).y - oval[0].y, 0.15, 1.2) &&
    isWithin(centerOf(browBottom).y, -0.7, -0.08) &&
    isWithin(browTop[0].x - browTop[4].x, 0.3, 1.2) &&
    isWithin(browBottom[0].x - browBottom[4].x, 0.3, 1.2) &&
    isWithin(eye[0].x - eye[8].x, 0.2, 0.7) &&
    isWithin(oval[7].x - eye[0].x, 0.08, 1) &&
    isWithin(noseBase.y - noseRoot.y, 0.35, 1.4) &&
    isWithin(noseWing.x - noseBase.x, 0.05, 0.6) &&
    isWithin(mouthCorner.y - noseWing.y, 0.1, 0.9) &&
    isWithin(mouthCorner.x - underLip.x, 0.15, 0.8) &&
    isWithin(oval[18].y - underLip.y, 0.2, 1.2)
  );
}

/** In pupil distances. The far brow of a slightly turned face can extend past the oval. */
const MAX_DISTANCE_OUTSIDE_OVAL = 0.1;

/** Returns whether `face`, in face space, has the geometry of a frontal human face. */
export function isPlausibleFace(face: FaceContours): boolean {
  const { oval, ...features } = face;
  const featurePoints = Object.values(features).flat();
  return (
    [leftHalf(face), rightHalf(face)].every(hasHumanProportions) &&
    featurePoints.every(point => distanceToPolygon(oval, point) <= MAX_DISTANCE_OUTSIDE_OVAL)
  );
}

/** A detector guesses at what the photo's edge cuts off, and may be trusted only a little way. */
export const isMostlyInPhoto = ({ oval }: FaceContours): boolean =>
  oval.every(({ x, y }) => isWithin(x, -0.2, 1.2) && isWithin(y, -0.2, 1.2));
