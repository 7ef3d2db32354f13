// Imported directly, because each re-export adds a getter call to these hot loops.
import { between, distance } from '../face/geometry';
import type { Point } from '../face/shapes';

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

/** Samples a quadratic Bézier curve with `vertex` as its control point. Sharper turns are tighter. */
function sampleCornerCurve(previous: Point, vertex: Point, next: Point): Point[] {
  const incoming = heading(previous, vertex);
  const outgoing = heading(vertex, next);
  const tangentLength = (4 * CORNER_CUT) / distance(incoming, outgoing);
  const start = between(
    vertex,
    previous,
    Math.min(0.5, tangentLength / distance(vertex, previous)),
  );
  const end = between(vertex, next, Math.min(0.5, tangentLength / distance(vertex, next)));

  const turnSine = Math.abs(incoming.x * outgoing.y - incoming.y * outgoing.x);
  const curveHeight =
    (turnSine * distance(start, vertex) * distance(vertex, end)) / (2 * distance(start, end) || 1);
  const segmentCount = Math.max(1, Math.ceil(Math.sqrt(curveHeight / TOLERANCE)));

  const points: Point[] = [];
  for (let index = 0; index <= segmentCount; index += 1) {
    const t = index / segmentCount;
    points.push(between(between(start, vertex, t), between(vertex, end, t), t));
  }
  return points;
}

export function roundCorners(vertices: readonly Point[]): Point[] {
  const points: Point[] = [];
  for (const curve of mapCorners(vertices, sampleCornerCurve)) points.push(...curve);
  // Removes the duplicate where one curve ends at the start of the next.
  return points.filter(
    (point, index) => distance(point, points[(index + 1) % points.length]) > TOLERANCE,
  );
}
