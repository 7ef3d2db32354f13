import { ZONE_CODES, type ZoneCode } from '../catalog';
import { distanceToPolygon, toPixels, type Point, type Size } from '../face';
import type { ZonePolygons } from './polygons';

/**
 * The zone under a point of the photo, or else the nearest within `reach`. `shown` is the size that
 * the whole photo is drawn at, in the same unit as `reach`.
 */
export function zoneAt(
  polygons: ZonePolygons,
  point: Point,
  shown: Size,
  reach: number,
): ZoneCode | null {
  const onScreen = (fraction: Point): Point => toPixels(fraction, shown);
  const gaps = ZONE_CODES.map(code =>
    distanceToPolygon(polygons[code].map(onScreen), onScreen(point)),
  );
  const least = Math.min(...gaps);
  return least <= reach ? ZONE_CODES[gaps.indexOf(least)] : null;
}
