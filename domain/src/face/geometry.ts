import type { Box, Point, Size } from './shapes';

export const distance = (a: Point, b: Point): number => Math.hypot(b.x - a.x, b.y - a.y);

/** The point that lies `share` of the way from `from` to `to`. */
export const between = (from: Point, to: Point, share = 0.5): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Fractions of a picture are not square: measure lengths and angles in pixels. */
export const toPixels = ({ x, y }: Point, { width, height }: Size): Point => ({
  x: x * width,
  y: y * height,
});

export const toFractions = ({ x, y }: Point, { width, height }: Size): Point => ({
  x: x / width,
  y: y / height,
});

/** To a fifth of a pixel on the largest photo, which takes a third of the JSON. */
export const shortened = ({ x, y }: Point): Point => ({
  x: Math.round(x * 1e4) / 1e4,
  y: Math.round(y * 1e4) / 1e4,
});

export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

export const centerOf = (points: readonly Point[]): Point => ({
  x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
  y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
});

export function boundsOf(points: readonly Point[]): Box {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function containsPoint(polygon: readonly Point[], { x, y }: Point): boolean {
  let inside = false;
  let from = polygon[polygon.length - 1];
  for (const to of polygon) {
    const spansRow = from.y > y !== to.y > y;
    if (spansRow && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y)) {
      inside = !inside;
    }
    from = to;
  }
  return inside;
}

function distanceToSegment(from: Point, to: Point, point: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  return distance(point, between(from, to, Math.min(1, Math.max(0, along))));
}

/** Zero for a point inside it. */
export function distanceToPolygon(polygon: readonly Point[], point: Point): number {
  if (containsPoint(polygon, point)) return 0;
  return Math.min(
    ...polygon.map((from, i) => distanceToSegment(from, polygon[(i + 1) % polygon.length], point)),
  );
}
