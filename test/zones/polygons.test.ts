import {
  between,
  centerOf,
  containsPoint,
  distanceToPolygon,
  PROCEDURES,
  pupilsOf,
  selectionsSchema,
  ZONE_CODES,
  zonePolygons,
  ZONES,
  type FaceContours,
  type Point,
  type ZonePolygons,
} from '@semblante/domain';
import fc from 'fast-check';
import { createUniformArbitrary } from '../support/uniformArbitrary';
import {
  DEFAULT_POSE,
  faceArbitrary,
  mapContours,
  poseArbitrary,
  projectFace,
  projectPoint,
  PROPERTY_OPTIONS,
  SAMPLE_FACE,
} from './faceArbitraries';

function computePolygons(face: FaceContours, pose = DEFAULT_POSE) {
  return zonePolygons(projectFace(face, pose), pose.imageSize);
}

function findContainingZones(polygons: ZonePolygons, point: Point) {
  return ZONE_CODES.filter(code => containsPoint(polygons[code], point));
}

function containsAnyPoint(polygon: Point[], points: Point[]) {
  return points.some(point => containsPoint(polygon, point));
}

function getOrientation(a: Point, b: Point, c: Point) {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

function hasSelfIntersection(polygon: Point[]) {
  const edges = polygon.map((start, index) => [start, polygon[(index + 1) % polygon.length]]);
  return edges.some(([a, b]) =>
    edges.some(
      ([c, d]) =>
        getOrientation(a, b, c) * getOrientation(a, b, d) < 0 &&
        getOrientation(c, d, a) * getOrientation(c, d, b) < 0,
    ),
  );
}

function generateFaces() {
  const samples = fc.sample(fc.tuple(faceArbitrary, poseArbitrary), PROPERTY_OPTIONS);
  return samples.map(([face, pose]) => ({ face, pose, polygons: computePolygons(face, pose)! }));
}

describe('zonePolygons, for any proportions and pose', () => {
  const generatedFaces = generateFaces();

  it('returns 26 polygons', () => {
    for (const { polygons } of generatedFaces) expect(Object.keys(polygons)).toHaveLength(26);
  });

  it('returns polygons that the selections schema accepts', () => {
    for (const { polygons } of generatedFaces) {
      const selections = Object.values(PROCEDURES).flatMap(({ code, zoneCodes }) =>
        zoneCodes.map(zoneCode => ({ zoneCode, procedureCode: code, polygon: polygons[zoneCode] })),
      );
      expect(selectionsSchema.safeParse(selections).error).toBeUndefined();
    }
  });

  it('returns no self-intersecting polygon', () => {
    for (const { polygons } of generatedFaces) {
      expect(ZONE_CODES.filter(code => hasSelfIntersection(polygons[code]))).toEqual([]);
    }
  });

  it('puts no vertex inside another zone', () => {
    for (const { polygons } of generatedFaces) {
      for (const code of ZONE_CODES) {
        const otherCodes = ZONE_CODES.filter(otherCode => otherCode !== code);
        const overlaps = otherCodes.filter(otherCode =>
          containsAnyPoint(polygons[code], polygons[otherCode]),
        );
        expect({ code, overlaps }).toEqual({ code, overlaps: [] });
      }
    }
  });

  it('covers no pupil and no point of an eye contour', () => {
    for (const { face, pose, polygons } of generatedFaces) {
      const contours = projectFace(face, pose);
      const { left, right } = pupilsOf(contours);
      const eyePoints = [left, right, ...contours.leftEye, ...contours.rightEye];
      expect(eyePoints.flatMap(point => findContainingZones(polygons, point))).toEqual([]);
    }
  });

  it("puts the patient's left zones to the right of their pairs in the image", () => {
    const leftZones = Object.values(ZONES).filter(zone => zone.side === 'left');
    for (const { polygons } of generatedFaces) {
      for (const { code, pairCode } of leftZones) {
        expect(centerOf(polygons[code]).x).toBeGreaterThan(centerOf(polygons[pairCode!]).x);
      }
    }
  });

  it('follows the translation, scale and roll of the face', () => {
    const defaultPolygons = computePolygons(SAMPLE_FACE)!;
    const property = fc.property(
      poseArbitrary,
      fc.record({ x: createUniformArbitrary(-1, 1), y: createUniformArbitrary(-1, 2) }),
      (pose, facePoint) => {
        const [expectedCode] = findContainingZones(
          defaultPolygons,
          projectPoint(facePoint, DEFAULT_POSE),
        );
        fc.pre(expectedCode !== undefined);
        const polygon = computePolygons(SAMPLE_FACE, pose)![expectedCode];
        // Vertices are rounded to 4 decimals.
        expect(distanceToPolygon(polygon, projectPoint(facePoint, pose))).toBeLessThan(2e-4);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each<[string, (face: FaceContours) => Point]>([
    ['forehead', face => face.oval[0]],
    ['glabella', face => between(face.leftBrowTop[4], face.rightBrowTop[4])],
    ['browLeft', face => between(face.leftBrowTop[1], face.leftBrowBottom[1])],
    ['nose', face => face.noseBridge[1]],
    ['lips', face => between(face.lowerLipTop[4], face.lowerLipBottom[4])],
    ['chin', face => between(face.lowerLipBottom[4], face.oval[18], 0.6)],
    ['submental', face => ({ x: face.oval[18].x, y: face.oval[18].y + 0.1 })],
  ])('covers the %s landmark with that zone only', (expectedCode, getLandmark) => {
    for (const { face, pose, polygons } of generatedFaces) {
      const landmark = projectPoint(getLandmark(face), pose);
      expect(findContainingZones(polygons, landmark)).toEqual([expectedCode]);
    }
  });
});

describe('zonePolygons', () => {
  it('excludes the opening of a parted mouth', () => {
    const face = mapContours(SAMPLE_FACE, ({ x, y }, contourName) => ({
      x,
      y: contourName.startsWith('lowerLip') ? y + 0.12 : y,
    }));
    const mouthCenter = between(face.upperLipBottom[4], face.lowerLipTop[4]);
    const point = projectPoint(mouthCenter, DEFAULT_POSE);
    expect(findContainingZones(computePolygons(face)!, point)).toEqual([]);
  });

  it('returns null without contours', () => {
    expect(zonePolygons(null, DEFAULT_POSE.imageSize)).toBeNull();
  });

  it.each<[string, FaceContours]>([
    ['all points coincide', mapContours(SAMPLE_FACE, () => ({ x: 0, y: 0 }))],
    ['the contours are mirrored', mapContours(SAMPLE_FACE, ({ x, y }) => ({ x: -x, y }))],
    ['the face is flattened', mapContours(SAMPLE_FACE, ({ x, y }) => ({ x, y: y / 4 }))],
    ['the oval is counter-clockwise', { ...SAMPLE_FACE, oval: SAMPLE_FACE.oval.toReversed() }],
    ['a point is outside the oval', { ...SAMPLE_FACE, leftCheek: [{ x: 2, y: 0.5 }] }],
    [
      'the nose is below the mouth',
      { ...SAMPLE_FACE, noseBottom: SAMPLE_FACE.noseBottom.map(({ x }) => ({ x, y: 1.3 })) },
    ],
  ])('returns null when %s', (_description, face) => {
    expect(computePolygons(face)).toBeNull();
  });

  it('returns null when half of the face is outside the image', () => {
    const pose = { ...DEFAULT_POSE, origin: { x: 0, y: 0.4 } };
    expect(computePolygons(SAMPLE_FACE, pose)).toBeNull();
  });
});
