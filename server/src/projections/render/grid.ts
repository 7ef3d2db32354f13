import { CHANNELS, openRaster, toRaster, type Raster } from '../../pictures/raster';

const { floor, max, min } = Math;

/** Masks and measurements change slowly across a face, so they are kept at this size. */
export const GRID_SIDE = 256;

/** One number a cell, over the square crop of the face. */
export interface Grid {
  side: number;
  values: Float32Array;
}

export function gridOf(
  side: number,
  valueAt: (cell: number, x: number, y: number) => number,
): Grid {
  const values = new Float32Array(side * side);
  for (let y = 0, cell = 0; y < side; y += 1) {
    for (let x = 0; x < side; x += 1, cell += 1) values[cell] = valueAt(cell, x, y);
  }
  return { side, values };
}

/** Red, green and blue. */
export async function channelGrids(raster: Raster): Promise<Grid[]> {
  const { data } = await toRaster(openRaster(raster).resize(GRID_SIDE, GRID_SIDE, { fit: 'fill' }));
  return [0, 1, 2].map(channel => gridOf(GRID_SIDE, cell => data[cell * CHANNELS + channel]));
}

export const brightnessOf = ([red, green, blue]: Grid[]): Grid =>
  gridOf(red.side, i => 0.3 * red.values[i] + 0.59 * green.values[i] + 0.11 * blue.values[i]);

/** Reads between cells. Past an edge it reads the edge. */
export function samplerOf({ side, values }: Grid): (x: number, y: number) => number {
  return (x, y) => {
    const left = min(max(floor(x), 0), side - 2);
    const top = min(max(floor(y), 0), side - 2);
    const across = min(max(x - left, 0), 1);
    const at = top * side + left;
    const upper = values[at] + (values[at + 1] - values[at]) * across;
    const lower = values[at + side] + (values[at + side + 1] - values[at + side]) * across;
    return upper + (lower - upper) * min(max(y - top, 0), 1);
  };
}

/** Gives the grid's rows as if it were `length` pixels square. Each call reuses one array. */
export function stretchedRows({ side, values }: Grid, length: number): (y: number) => Float32Array {
  const places = Float32Array.from({ length }, (_, pixel) =>
    min(max(((pixel + 0.5) * side) / length - 0.5, 0), side - 1.001),
  );
  const cells = new Float32Array(side);
  const row = new Float32Array(length);
  return y => {
    const top = floor(places[y]);
    for (let x = 0, at = top * side; x < side; x += 1, at += 1) {
      cells[x] = values[at] + (values[at + side] - values[at]) * (places[y] - top);
    }
    for (let x = 0; x < length; x += 1) {
      const left = places[x] | 0;
      row[x] = cells[left] + (cells[left + 1] - cells[left]) * (places[x] - left);
    }
    return row;
  };
}

/** Averages along rows and writes columns, so that doing it twice covers both directions. */
function averagedAndTurned({ side, values }: Grid, radius: number): Grid {
  const turned = new Float32Array(side * side);
  for (let y = 0, start = 0; y < side; y += 1, start += side) {
    let sum = 0;
    for (let x = -radius; x <= radius; x += 1) sum += values[start + min(max(x, 0), side - 1)];
    for (let x = 0; x < side; x += 1) {
      turned[x * side + y] = sum / (2 * radius + 1);
      sum += values[start + min(x + radius + 1, side - 1)] - values[start + max(x - radius, 0)];
    }
  }
  return { side, values: turned };
}

/** Each cell becomes the mean of those within `radius` whole cells of it. */
export const averaged = (grid: Grid, radius: number): Grid =>
  averagedAndTurned(averagedAndTurned(grid, radius), radius);

/** 1 where the value is `whole`, 0 where it is `gone`, and an S-curve between them. */
export const faded = ({ side, values }: Grid, whole: number, gone: number): Grid =>
  gridOf(side, cell => {
    const share = min(max((gone - values[cell]) / (gone - whole), 0), 1);
    return share * share * (3 - 2 * share);
  });
