import { ZONE_CODES, ZONES, type ZoneCode } from '../catalog';
import { containsPoint, shortened, type FaceContours, type Point, type Size } from '../face';
import { faceSpaceOf, leftHalf, mirrored, rightHalf } from './faceSpace';
import { lipCorners } from './lips';
import { withMargin, roundCorners } from './outline';
import { isMostlyInPhoto, isPlausibleFace } from './plausibility';
import { computeRegionVertices } from './template';

/** Each zone's outline, in fractions of the frontal photo. */
export type ZonePolygons = Record<ZoneCode, Point[]>;

export const MOST_POLYGON_POINTS = 128;

/** In the order of `ZONE_CODES`. */
function cornersOfZones(face: FaceContours): Point[][] {
  const left = computeRegionVertices(leftHalf(face));
  const right = computeRegionVertices(rightHalf(face));
  return ZONE_CODES.map(code => {
    const { region, side } = ZONES[code];
    if (region === 'lips') return lipCorners(face);
    const onLeft = side === 'right' ? [] : left[region];
    const onRight = side === 'left' ? [] : right[region].map(mirrored).reverse();
    return withMargin([...onLeft, ...onRight]);
  });
}

/** Null when there are no contours, or when they cannot be those of a face. */
export function zonePolygons(contours: FaceContours | null, size: Size): ZonePolygons | null {
  if (!contours || !isMostlyInPhoto(contours)) return null;
  const { face, toPhoto } = faceSpaceOf(contours, size);
  if (!isPlausibleFace(face)) return null;

  const zones = cornersOfZones(face);
  const lidsAndCorners = [...face.leftEye, ...face.rightEye].filter((_, i) => i % 4 === 0);
  if (zones.some(zone => lidsAndCorners.some(point => containsPoint(zone, point)))) return null;

  const outlines = zones.map(zone => roundCorners(zone).map(toPhoto).map(shortened));
  // Only jagged contours take this many.
  if (outlines.some(outline => outline.length > MOST_POLYGON_POINTS)) return null;
  return Object.fromEntries(ZONE_CODES.map((code, i) => [code, outlines[i]])) as ZonePolygons;
}
