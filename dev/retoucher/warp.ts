import { CHANNELS, type Raster } from '../../server/src/pictures/raster';
import { stretchedRows } from '../../server/src/projections/render/grid';
import type { Fields } from './fields';
import { forEachRow } from './forEachRow';

const { floor } = Math;

/** Catmull-Rom between `b` and `c`; a straight line would blur the pores of whatever moves. */
const curve = (a: number, b: number, c: number, d: number, t: number): number =>
  b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;

/** Each pixel is fetched from where it moved from, which leaves no holes. */
export async function warp(photo: Raster, { moveX, moveY }: Fields): Promise<Raster> {
  const { width: side, data } = photo;
  const step = CHANNELS;
  const line = side * step;
  const moved = new Uint8ClampedArray(data);
  const [rowX, rowY] = [moveX, moveY].map(grid => stretchedRows(grid, side));
  const along = (at: number, t: number): number =>
    curve(data[at - step], data[at], data[at + step], data[at + 2 * step], t);

  await forEachRow(side, y => {
    const movesX = rowX(y);
    const movesY = rowY(y);
    for (let x = 0; x < side; x += 1) {
      if (movesX[x] === 0 && movesY[x] === 0) continue;
      const fromX = x - movesX[x] * side;
      const fromY = y - movesY[x] * side;
      if (fromX < 1 || fromY < 1 || fromX >= side - 2 || fromY >= side - 2) continue;
      const t = fromX - floor(fromX);
      for (let c = 0; c < step; c += 1) {
        const at = floor(fromY) * line + floor(fromX) * step + c;
        moved[y * line + x * step + c] = curve(
          along(at - line, t),
          along(at, t),
          along(at + line, t),
          along(at + 2 * line, t),
          fromY - floor(fromY),
        );
      }
    }
  });
  return { ...photo, data: Buffer.from(moved.buffer) };
}
