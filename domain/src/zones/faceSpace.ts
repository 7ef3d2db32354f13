import { between, pupilsOf, toPixels, type FaceContours, type Point, type Size } from '../face';

/**
 * Zones are drawn in the face's own space, so that they follow its place, size and tilt: the origin
 * is between the pupils, x runs to the patient's left, y to the chin, and the pupils are 1 apart.
 */
interface FaceSpace {
  face: FaceContours;
  toPhoto(point: Point): Point;
}

export function faceSpaceOf(contours: FaceContours, size: Size): FaceSpace {
  const pupils = pupilsOf(contours);
  const left = toPixels(pupils.left, size);
  const right = toPixels(pupils.right, size);
  const origin = between(left, right);
  const axis = { x: left.x - right.x, y: left.y - right.y };
  const squaredLength = axis.x ** 2 + axis.y ** 2;

  const toFace = (point: Point): Point => {
    const x = point.x * size.width - origin.x;
    const y = point.y * size.height - origin.y;
    return {
      x: (x * axis.x + y * axis.y) / squaredLength,
      y: (y * axis.x - x * axis.y) / squaredLength,
    };
  };
  const lists = Object.entries(contours).map(([name, points]) => [name, points.map(toFace)]);

  return {
    face: Object.fromEntries(lists) as FaceContours,
    toPhoto: ({ x, y }) => ({
      x: (origin.x + x * axis.x - y * axis.y) / size.width,
      y: (origin.y + x * axis.y + y * axis.x) / size.height,
    }),
  };
}

/** One side of the face with x running outward, so that one drawing serves both sides. */
export interface HalfFace {
  /** 0 is the top centre, 7 eye level, 12 the jaw's angle, 18 the chin. */
  oval: Point[];
  browTop: Point[];
  browBottom: Point[];
  eye: Point[];
  noseRoot: Point;
  noseWing: Point;
  noseBase: Point;
  mouthCorner: Point;
  underLip: Point;
}

export const mirrored = ({ x, y }: Point): Point => ({ x: -x, y });

export const leftHalf = (face: FaceContours): HalfFace => ({
  oval: face.oval.slice(0, 19),
  browTop: face.leftBrowTop,
  browBottom: face.leftBrowBottom,
  eye: face.leftEye,
  noseRoot: face.noseBridge[0],
  noseWing: face.noseBottom[2],
  noseBase: face.noseBottom[1],
  mouthCorner: face.upperLipTop[10],
  underLip: face.lowerLipBottom[4],
});

export const rightHalf = (face: FaceContours): HalfFace => ({
  oval: [face.oval[0], ...face.oval.slice(18).reverse()].map(mirrored),
  browTop: face.rightBrowTop.map(mirrored),
  browBottom: face.rightBrowBottom.map(mirrored),
  eye: face.rightEye.map(mirrored),
  noseRoot: mirrored(face.noseBridge[0]),
  noseWing: mirrored(face.noseBottom[0]),
  noseBase: mirrored(face.noseBottom[1]),
  mouthCorner: mirrored(face.upperLipTop[0]),
  underLip: mirrored(face.lowerLipBottom[4]),
});
