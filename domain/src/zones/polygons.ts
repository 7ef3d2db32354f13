import { ZONE_CODES, ZONES, type ZoneCode, type ZoneDef } from '../catalog';
import { shortened, type FaceContours, type Point, type Size } from '../face';
import { faceSpaceOf, leftHalf, mirrored, rightHalf } from './faceSpace';
import { withMargin, withRoundCorners } from './outline';
import { isPlausibleFace } from './plausibility';
import { halfTemplate } from './template';

/** Each zone's outline, in fractions of the frontal photo. */
export type ZonePolygons = Record<ZoneCode, Point[]>;

/** Null when there are no contours, or when they cannot be those of a face. */
export function zonePolygons(contours: FaceContours | null, size: Size): ZonePolygons | null {
  if (!contours) return null;
  const { face, toPhoto } = faceSpaceOf(contours, size);
  if (!isPlausibleFace(face)) return null;
  const left = halfTemplate(leftHalf(face));
  const right = halfTemplate(rightHalf(face));

  const cornersOf = ({ region, side }: ZoneDef): Point[] => {
    if (region === 'lips') return [...face.upperLipTop, ...[...face.lowerLipBottom].reverse()];
    const onLeft = side === 'right' ? [] : left[region];
    const onRight = side === 'left' ? [] : right[region].map(mirrored).reverse();
    return withMargin([...onLeft, ...onRight]);
  };
  const outlineOf = (code: ZoneCode): Point[] =>
    withRoundCorners(cornersOf(ZONES[code])).map(point => shortened(toPhoto(point)));

  return Object.fromEntries(ZONE_CODES.map(code => [code, outlineOf(code)])) as ZonePolygons;
}
