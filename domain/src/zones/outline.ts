import { between, distance, type Point } from '../face';

// In pupil distances.
const MARGIN = 0.011;
const CORNER_REACH = 0.13;

const RADIANS_PER_STEP = 0.26;

function heading(from: Point, to: Point): Point {
  const length = distance(from, to) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

function mapCorners<T>(
  corners: readonly Point[],
  visit: (before: Point, corner: Point, after: Point) => T,
): T[] {
  const count = corners.length;
  return corners.map((corner, i) =>
    visit(corners[(i + count - 1) % count], corner, corners[(i + 1) % count]),
  );
}

/** Positive when the corners run clockwise on a screen. */
export const signedArea = (corners: readonly Point[]): number =>
  mapCorners(corners, (_, from, to) => from.x * to.y - to.x * from.y).reduce((a, b) => a + b) / 2;

/** Moves every side inward, which leaves a hairline of skin between neighbouring zones. */
export function withMargin(corners: readonly Point[]): Point[] {
  const inward = Math.sign(signedArea(corners)) * MARGIN;
  return mapCorners(corners, (before, corner, after) => {
    const a = heading(before, corner);
    const b = heading(corner, after);
    // The floor keeps a sharp tip from shooting past its neighbours.
    const reach = inward / Math.max(0.4, 1 + a.x * b.x + a.y * b.y);
    return { x: corner.x - (a.y + b.y) * reach, y: corner.y + (a.x + b.x) * reach };
  });
}

/** Replaces each corner with a quadratic curve, spending more points on the sharper ones. */
export function withRoundCorners(corners: readonly Point[], reach = CORNER_REACH): Point[] {
  return mapCorners(corners, (before, corner, after) => {
    const start = between(corner, before, Math.min(0.45, reach / distance(corner, before)));
    const end = between(corner, after, Math.min(0.45, reach / distance(corner, after)));
    const a = heading(before, corner);
    const b = heading(corner, after);
    const turn = Math.abs(Math.atan2(a.x * b.y - a.y * b.x, a.x * b.x + a.y * b.y));
    const steps = Math.max(1, Math.round(turn / RADIANS_PER_STEP));
    return Array.from({ length: steps + 1 }, (_, step) => {
      const share = step / steps;
      return between(between(start, corner, share), between(corner, end, share), share);
    });
  }).flat();
}
