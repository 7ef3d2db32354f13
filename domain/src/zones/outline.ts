import { between, distance, type Point } from '../face';

// In pupil distances.
const MARGIN = 0.01;
/** The most that rounding takes off a corner. */
const CORNER_CUT = 0.04;
/** The most that the straight pieces stray from their curve. */
const TOLERANCE = 0.0012;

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
const signedArea = (corners: readonly Point[]): number =>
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

/** Replaces each corner with a quadratic curve: long for a gentle bend, tight for a sharp one. */
export function withRoundCorners(corners: readonly Point[]): Point[] {
  const points = mapCorners(corners, (before, corner, after) => {
    const a = heading(before, corner);
    const b = heading(corner, after);
    const reach = (4 * CORNER_CUT) / distance(a, b);
    const start = between(corner, before, Math.min(0.5, reach / distance(corner, before)));
    const end = between(corner, after, Math.min(0.5, reach / distance(corner, after)));
    const bulge =
      (Math.abs(a.x * b.y - a.y * b.x) * distance(start, corner) * distance(corner, end)) /
      (2 * distance(start, end) || 1);
    const steps = Math.max(1, Math.ceil(Math.sqrt(bulge / TOLERANCE)));
    return Array.from({ length: steps + 1 }, (_, step) => {
      const share = step / steps;
      return between(between(start, corner, share), between(corner, end, share), share);
    });
  }).flat();
  // One curve often ends where the next begins.
  return points.filter((point, i) => distance(point, points[(i + 1) % points.length]) > TOLERANCE);
}
