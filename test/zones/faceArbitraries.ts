import {
  between,
  distance,
  pupilsOf,
  toFractions,
  toPixels,
  type FaceContours,
  type Point,
  type Size,
} from '@semblante/domain';
import fc from 'fast-check';
import mapValues from 'lodash-es/mapValues';
import samplePhoto from '../../dev/samplePatient/frontal.json';
import { createUniformArbitrary } from '../support/uniformArbitrary';

/** The seed is fixed so that a failure is reproducible. */
export const PROPERTY_OPTIONS = { seed: 26, numRuns: 60 };

export interface Pose {
  imageSize: Size;
  /** The midpoint of the pupils, normalized. */
  origin: Point;
  /** The pupil distance over the image's shorter side. */
  scale: number;
  rollDeg: number;
}

export const DEFAULT_POSE: Pose = {
  imageSize: { width: 1500, height: 2000 },
  origin: { x: 0.5, y: 0.4 },
  scale: 0.2,
  rollDeg: 0,
};

export function mapContours(
  contours: FaceContours,
  transformPoint: (point: Point, contourName: string) => Point,
): FaceContours {
  return mapValues(contours, (points, name) => points.map(point => transformPoint(point, name)));
}

/** The sample patient in face space: the origin is between the pupils, which are 1 apart. */
function createSampleFace() {
  const contours = mapContours(samplePhoto.contours, point => toPixels(point, samplePhoto));
  const { left, right } = pupilsOf(contours);
  const origin = between(left, right);
  const pupilDistance = distance(left, right);
  return mapContours(contours, ({ x, y }) => ({
    x: (x - origin.x) / pupilDistance,
    y: (y - origin.y) / pupilDistance,
  }));
}

export const SAMPLE_FACE = createSampleFace();

/** Converts `point` from face space to normalized image coordinates. */
export function projectPoint(point: Point, { imageSize, origin, scale, rollDeg }: Pose) {
  const pupilDistance = scale * Math.min(imageSize.width, imageSize.height);
  const cos = pupilDistance * Math.cos((rollDeg * Math.PI) / 180);
  const sin = pupilDistance * Math.sin((rollDeg * Math.PI) / 180);
  const rotated = { x: point.x * cos - point.y * sin, y: point.x * sin + point.y * cos };
  const offset = toFractions(rotated, imageSize);
  return { x: origin.x + offset.x, y: origin.y + offset.y };
}

export function projectFace(face: FaceContours, pose = DEFAULT_POSE) {
  return mapContours(face, point => projectPoint(point, pose));
}

export const poseArbitrary: fc.Arbitrary<Pose> = fc.record({
  imageSize: fc.constantFrom(
    { width: 1536, height: 2048 },
    { width: 1152, height: 2048 },
    { width: 1350, height: 1350 },
    { width: 1280, height: 720 },
  ),
  origin: fc.record({ x: createUniformArbitrary(0.35, 0.65), y: createUniformArbitrary(0.3, 0.5) }),
  scale: createUniformArbitrary(0.1, 0.24),
  rollDeg: createUniformArbitrary(-25, 25),
});

/** `SAMPLE_FACE` with other proportions. Offsets are in pupil distances. */
export const faceArbitrary: fc.Arbitrary<FaceContours> = fc
  .record({
    ovalScaleX: createUniformArbitrary(0.9, 1.1),
    // A slight yaw shifts the oval relative to the features.
    ovalOffsetX: createUniformArbitrary(-0.1, 0.1),
    upperScaleY: createUniformArbitrary(0.85, 1.2),
    lowerScaleY: createUniformArbitrary(0.88, 1.15),
    noseScaleX: createUniformArbitrary(0.85, 1.3),
    mouthScaleX: createUniformArbitrary(0.85, 1.2),
    lowerLipOffsetY: fc.oneof(fc.constant(0), createUniformArbitrary(0, 0.15)),
  })
  .map(shape =>
    mapContours(SAMPLE_FACE, (point, contourName) => {
      let { x, y } = point;
      if (contourName === 'oval') x = x * shape.ovalScaleX + shape.ovalOffsetX * Math.abs(x);
      if (contourName === 'noseBottom') x *= shape.noseScaleX;
      if (contourName.includes('Lip')) x *= shape.mouthScaleX;
      if (contourName.startsWith('lowerLip')) y += shape.lowerLipOffsetY;
      return { x, y: y * (y < 0 ? shape.upperScaleY : shape.lowerScaleY) };
    }),
  );
