import { averaged, gridOf, samplerOf, type Grid } from './grid';
import { LeastSquares } from './LeastSquares';

/** How the reply moved the face: scaled about the centre, then shifted by a fraction of the side. */
export interface Drift {
  shiftX: number;
  shiftY: number;
  scaleX: number;
  scaleY: number;
}

const NO_DRIFT: Drift = { shiftX: 0, shiftY: 0, scaleX: 1, scaleY: 1 };
const MOST_SHIFT = 0.15;
const MOST_ZOOM = 0.25;
const LEAST_LIKENESS = 0.7;

const COARSEST_SIDE = 16;
const MOST_STEPS = 12;
const SETTLED_CELLS = 0.02;
const DETAIL_RADIUS = 4;
/** A difference of this many levels counts half: it is more likely an edit than a drift. */
const OUTLIER_LEVELS = 12;
/** Flatter cells, such as a plain background, do not constrain the drift and are skipped. */
const MIN_SQUARED_GRADIENT = 1;

/** Resamples `grid` with the inverse of `drift`. Cells that map outside `grid` are NaN. */
export function undoDrift(grid: Grid, drift: Drift): Grid {
  const { side } = grid;
  const center = (side - 1) / 2;
  const sampleGrid = samplerOf(grid);
  const values = new Float32Array(side * side).fill(NaN);
  for (let row = 0; row < side; row += 1) {
    const y = center + (row - center) * drift.scaleY + drift.shiftY * side;
    if (y < -0.5 || y > side - 0.5) continue;
    for (let column = 0; column < side; column += 1) {
      const x = center + (column - center) * drift.scaleX + drift.shiftX * side;
      if (x >= -0.5 && x <= side - 0.5) values[row * side + column] = sampleGrid(x, y);
    }
  }
  return { side, values };
}

const halved = ({ side, values }: Grid): Grid =>
  gridOf(side / 2, (_, x, y) => {
    const at = 2 * (y * side + x);
    return (values[at] + values[at + 1] + values[at + side] + values[at + side + 1]) / 4;
  });

/** Shapes without their lighting, so that a tint does not pass for a drift. */
function detailOf(grid: Grid): Grid {
  const lighting = averaged(grid, DETAIL_RADIUS).values;
  return gridOf(grid.side, cell => grid.values[cell] - lighting[cell]);
}

/** One Gauss-Newton step: the residual x and y shift, then x and y scale, all in cells. */
function solveAlignmentStep(input: Grid, output: Grid, anchor: Grid): number[] {
  const { side, values } = input;
  const fit = new LeastSquares(5);
  const { features } = fit;
  for (let y = 1; y < side - 1; y += 1) {
    for (let x = 1, cell = y * side + 1; x < side - 1; x += 1, cell += 1) {
      const gradientX = (values[cell + 1] - values[cell - 1]) / 2;
      const gradientY = (values[cell + side] - values[cell - side]) / 2;
      if (gradientX * gradientX + gradientY * gradientY < MIN_SQUARED_GRADIENT) continue;
      const difference = output.values[cell] - values[cell];
      const weight = anchor.values[cell] / (1 + (difference * difference) / OUTLIER_LEVELS ** 2);
      if (!(weight > 0)) continue;
      features[0] = gradientX;
      features[1] = gradientY;
      features[2] = gradientX * ((x + 0.5) / side - 0.5);
      features[3] = gradientY * ((y + 0.5) / side - 0.5);
      // Absorbs a change of contrast; its coefficient is discarded.
      features[4] = values[cell];
      fit.add(difference, weight);
    }
  }
  return fit.solve(0.01).slice(0, 4);
}

/** Coarse-to-fine search: each resolution starts from the drift measured at half its `side`. */
function measureDrift(input: Grid, output: Grid, anchor: Grid): Drift {
  const { side } = input;
  let drift =
    side > COARSEST_SIDE ? measureDrift(halved(input), halved(output), halved(anchor)) : NO_DRIFT;
  const [inputDetail, outputDetail] = [input, output].map(detailOf);
  for (let step = 0; step < MOST_STEPS; step += 1) {
    const cells = solveAlignmentStep(inputDetail, undoDrift(outputDetail, drift), anchor);
    const [shiftX, shiftY, growX, growY] = cells.map(count => count / side);
    drift = {
      shiftX: drift.shiftX - shiftX * drift.scaleX,
      shiftY: drift.shiftY - shiftY * drift.scaleY,
      scaleX: drift.scaleX * (1 - growX),
      scaleY: drift.scaleY * (1 - growY),
    };
    if (cells.every(count => Math.abs(count) < SETTLED_CELLS)) break;
  }
  return drift;
}

/** 1 for the same shapes, near 0 for unrelated ones. Two featureless pictures are alike. */
function likeness(sent: Grid, reply: Grid, anchor: Grid): number {
  let shared = 1;
  let total = 1;
  anchor.values.forEach((weight, cell) => {
    const a = sent.values[cell];
    const b = reply.values[cell];
    shared += weight * (2 * a * b + 1) || 0;
    total += weight * (a * a + b * b + 1) || 0;
  });
  return shared / total;
}

/** `input` and `output` are luma grids. Returns null if no shift and scale makes them match. */
export function findAlignment(input: Grid, output: Grid, anchor: Grid): Drift | null {
  const drift = measureDrift(input, output, anchor);
  const alignedOutput = undoDrift(detailOf(halved(output)), drift);
  const matches =
    [drift.shiftX, drift.shiftY].every(shift => Math.abs(shift) <= MOST_SHIFT) &&
    [drift.scaleX, drift.scaleY].every(scale => Math.abs(scale - 1) <= MOST_ZOOM) &&
    likeness(detailOf(halved(input)), alignedOutput, halved(anchor)) >= LEAST_LIKENESS;
  return matches ? drift : null;
}
