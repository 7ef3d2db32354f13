import type { ZoneCode } from '../catalog';
import type { Point } from '../face';

/** Each zone's outline, in fractions of the frontal photo. */
export type ZonePolygons = Record<ZoneCode, Point[]>;
