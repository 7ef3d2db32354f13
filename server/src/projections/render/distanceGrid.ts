import type { Point } from '@semblante/domain';
import { GRID_SIDE, type Grid } from './grid';

const { ceil, floor, max, min, sqrt } = Math;

type Edge = [from: Point, to: Point];

function fillInside({ side, values }: Grid, edges: Edge[], y: number): void {
  const crossings = edges
    .filter(([from, to]) => from.y > y !== to.y > y)
    .map(([from, to]) => from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y))
    .map(x => y * side + min(max(ceil(x), 0), side))
    .sort((a, b) => a - b);
  for (let i = 0; i < crossings.length; i += 2) values.fill(0, crossings[i], crossings[i + 1]);
}

function measureNear({ side, values }: Grid, [from, to]: Edge, y: number, reach: number): void {
  if (y < min(from.y, to.y) - reach || y > max(from.y, to.y) + reach) return;
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const squaredLength = dx * dx + dy * dy || 1;
  const last = min(side - 1, floor(max(from.x, to.x) + reach));
  for (let x = max(0, ceil(min(from.x, to.x) - reach)); x <= last; x += 1) {
    const along = min(max(((x - from.x) * dx + (y - from.y) * dy) / squaredLength, 0), 1);
    const offX = x - from.x - along * dx;
    const offY = y - from.y - along * dy;
    values[y * side + x] = min(values[y * side + x], sqrt(offX * offX + offY * offY) / side);
  }
}

/** Each cell's normalized distance to the nearest of `outlines`: 0 inside, up to `maxDistance`. */
export function computeDistanceGrid(outlines: readonly Point[][], maxDistance: number): Grid {
  const side = GRID_SIDE;
  const grid = { side, values: new Float32Array(side * side).fill(maxDistance) };
  const maxCellDistance = maxDistance * side;
  for (const outline of outlines) {
    const corners = outline.map(({ x, y }) => ({ x: x * side - 0.5, y: y * side - 0.5 }));
    const edges = corners.map((from, i): Edge => [from, corners[(i + 1) % corners.length]]);
    const rows = corners.map(({ y }) => y);
    const startRow = max(0, ceil(min(...rows) - maxCellDistance));
    const endRow = min(side, max(...rows) + maxCellDistance);
    for (let y = startRow; y < endRow; y += 1) {
      fillInside(grid, edges, y);
      for (const edge of edges) measureNear(grid, edge, y, maxCellDistance);
    }
  }
  return grid;
}
