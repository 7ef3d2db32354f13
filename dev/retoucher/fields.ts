import {
  boundsOf,
  distance,
  ZONES,
  type Choice,
  type Point,
  type ZoneCode,
} from '@semblante/domain';
import { computeDistanceGrid } from '../../server/src/projections/render/distanceGrid';
import { faded, GRID_SIDE, gridOf, type Grid } from '../../server/src/projections/render/grid';
import { ZONE_MARGIN } from '../../server/src/projections/render/zoneMasks';
import type { Anatomy } from './anatomy';
import { blurred } from './blurred';
import { amountsOf, type Amounts } from './effects';
import { forEachRow } from './forEachRow';

/** What happens to each cell: how far it moves, how much of its lines go, how it is relit. */
export type Fields = Record<'moveX' | 'moveY' | 'fine' | 'folds' | 'light', Grid>;

// In pupil distances.
const LINE_REACH = 0.09;
const HIGHLIGHT_BLUR = 0.07;
const SHADE_DROP = 0.2;
const LIP_THICKNESS = 0.12;
const BRIDGE_REACH = 0.1;
/** Smaller for paired zones, so that their displacement reaches 0 before `ZONE_MARGIN` clips it. */
const FALLOFF_PADDING = { center: 0.25, paired: 0.08 };

/** The point of maximum displacement: a brow's outer end, or the center of any other zone. */
function getFalloffCenter(zoneCode: ZoneCode, { contours, zones }: Anatomy): Point {
  if (zoneCode === 'browLeft') return contours.leftBrowTop[0];
  if (zoneCode === 'browRight') return contours.rightBrowTop[0];
  const { x, y, width, height } = boundsOf(zones[zoneCode]);
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Radial displacement weights from 1 to 0. The radius covers the whole zone, because a smaller one
 * leaves a discontinuity in the face's contour.
 */
function createFalloffGrid(zoneCode: ZoneCode, anatomy: Anatomy): Grid {
  const center = getFalloffCenter(zoneCode, anatomy);
  const padding = ZONES[zoneCode].paired ? FALLOFF_PADDING.paired : FALLOFF_PADDING.center;
  const vertexDistances = anatomy.zones[zoneCode].map(vertex => distance(vertex, center));
  const radius = Math.max(...vertexDistances) + padding * anatomy.unit;
  const side = GRID_SIDE;
  return gridOf(side, (_, x, y) => {
    const squaredDistance = ((x + 0.5) / side - center.x) ** 2 + ((y + 0.5) / side - center.y) ** 2;
    const weight = 1 - squaredDistance / (radius * radius);
    return weight > 0 ? weight * weight : 0;
  });
}

function createHighlightGrid(code: ZoneCode, zoneDistances: Grid, anatomy: Anatomy): Grid {
  const { contours, unit } = anatomy;
  if (code !== 'nose') return blurred(faded(zoneDistances, 0, 0.04 * unit), HIGHLIGHT_BLUR * unit);
  return faded(computeDistanceGrid([contours.noseBridge], unit), 0, BRIDGE_REACH * unit);
}

/** Vertical displacement: positive for the lower lip, negative for the upper, 0 between them. */
function createLipDisplacementGrid({ contours, unit }: Anatomy): Grid {
  const { upperLipTop, upperLipBottom, lowerLipTop } = contours;
  const opening = [upperLipTop[0], ...upperLipBottom, upperLipTop[10], ...lowerLipTop.toReversed()];
  const { side, values } = computeDistanceGrid([opening], unit / 2);
  const thickness = LIP_THICKNESS * unit;
  return gridOf(side, cell => {
    const downward = ((values[cell + side] - values[cell - side]) * side) / 2 || 0;
    return downward * unit * (values[cell] < thickness ? values[cell] / thickness : 1);
  });
}

async function addZone(
  fields: Fields,
  anatomy: Anatomy,
  code: ZoneCode,
  { outward, up, swell, fine, folds, light, shade }: Amounts,
): Promise<void> {
  const { zones, unit, across } = anatomy;
  const side = GRID_SIDE;
  const zoneDistances = computeDistanceGrid([zones[code]], 2 * ZONE_MARGIN * unit);
  const reach = faded(zoneDistances, 0.02 * unit, ZONE_MARGIN * unit).values;
  const lines = faded(zoneDistances, 0, LINE_REACH * unit).values;
  const highlight = createHighlightGrid(code, zoneDistances, anatomy).values;
  const falloff = createFalloffGrid(code, anatomy).values;
  const swelling = swell ? createLipDisplacementGrid(anatomy).values : null;
  const leftward = ZONES[code].side === 'right' ? -outward : outward;
  const moveX = leftward * across.x + up * across.y;
  const moveY = leftward * across.y - up * across.x;
  const drop = Math.round(SHADE_DROP * unit * side) * side;

  await forEachRow(side, y => {
    for (let cell = y * side; cell < (y + 1) * side; cell += 1) {
      if (reach[cell] === 0) continue;
      const displacementWeight = reach[cell] * falloff[cell];
      const under = cell < drop ? 0 : highlight[cell - drop] * (1 - highlight[cell]);
      fields.moveX.values[cell] += displacementWeight * moveX;
      fields.moveY.values[cell] +=
        displacementWeight * (moveY + (swelling ? swell * swelling[cell] : 0));
      fields.fine.values[cell] += (1 - fields.fine.values[cell]) * fine * lines[cell];
      fields.folds.values[cell] += (1 - fields.folds.values[cell]) * folds * lines[cell];
      fields.light.values[cell] += reach[cell] * (light * highlight[cell] - shade * under);
    }
  });
}

export async function fieldsFor(
  anatomy: Anatomy,
  choices: readonly Choice[],
  seed: number,
): Promise<Fields> {
  const zero = (): Grid => ({ side: GRID_SIDE, values: new Float32Array(GRID_SIDE ** 2) });
  const fields = { moveX: zero(), moveY: zero(), fine: zero(), folds: zero(), light: zero() };
  for (const code of new Set(choices.map(choice => choice.zoneCode))) {
    const ofZone = choices.filter(choice => choice.zoneCode === code);
    await addZone(fields, anatomy, code, amountsOf(ofZone, seed));
  }
  return fields;
}
