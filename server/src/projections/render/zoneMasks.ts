import { computeDistanceGrid } from './distanceGrid';
import type { FaceCrop } from './faceCrop';
import { faded, GRID_SIDE, gridOf, type Grid } from './grid';

// In pupil distances.
/** Nothing changes further than this from a chosen zone. */
export const ZONE_MARGIN = 0.16;
/** A fuller lip or a longer chin ends outside its zone, so the fade starts only here. */
const FADE_START = 0.07;
const RING_END = 0.45;
const EYE_CLEARANCE = 0.05;

/** How far a cell's value spreads when the grid is stretched over the photo. */
const CELL_SPREAD = Math.SQRT2 / GRID_SIDE;

interface ZoneMasks {
  /** How much of the reply is taken. */
  blend: Grid;
  /** Where the reply should show the same shapes as the photo. */
  anchor: Grid;
  /** Where it should show the same colours. */
  ring: Grid;
}

export function createZoneMasks(crop: FaceCrop): ZoneMasks {
  const { outlines, wholeFace, pupilDistance: unit, face } = crop;
  const eyes = face.contours ? [face.contours.leftEye, face.contours.rightEye] : [];
  const zoneDistances = computeDistanceGrid(outlines, RING_END * unit);
  const eyeDistances = computeDistanceGrid(eyes, CELL_SPREAD + EYE_CLEARANCE * unit);

  const fadeEnd = Math.max(ZONE_MARGIN * unit - CELL_SPREAD, (ZONE_MARGIN * unit) / 2);
  const inZone = faded(zoneDistances, FADE_START * unit, fadeEnd).values;
  const offEye = faded(eyeDistances, CELL_SPREAD + EYE_CLEARANCE * unit, CELL_SPREAD).values;
  const blend = gridOf(GRID_SIDE, cell => inZone[cell] * offEye[cell]);
  // With `wholeFace`, only hair and background are outside the zone, so every cell is a reference.
  if (wholeFace) return { blend, anchor: gridOf(GRID_SIDE, () => 1), ring: blend };

  const near = faded(zoneDistances, ZONE_MARGIN * unit, RING_END * unit).values;
  const anchor = gridOf(GRID_SIDE, cell => (blend.values[cell] === 0 ? 1 : 0));
  return { blend, anchor, ring: gridOf(GRID_SIDE, cell => anchor.values[cell] * near[cell]) };
}
