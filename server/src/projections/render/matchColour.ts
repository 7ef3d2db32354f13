import { CHANNELS } from '../../pictures/raster';
import type { Grid } from './grid';
import { LeastSquares } from './LeastSquares';
import type { Patch } from './patch';

/** The levels to add to one channel, as a linear function of a pixel's colour and position. */
interface ColourCorrection {
  redWeight: number;
  greenWeight: number;
  blueWeight: number;
  constant: number;
  xWeight: number;
  yWeight: number;
}

const COEFFICIENT_COUNT = 6;
/** Scales the constant and position features like a colour, so that damping affects all equally. */
const FEATURE_SCALE = 128;
const DAMPING = 0.5;
/** A cell with this residual gets half weight, because the model probably edited it. */
const OUTLIER_RESIDUAL = 3;
const ITERATION_COUNT = 3;
const SAMPLE_STRIDE = 2;

/** `x` and `y` are normalized to the crop. */
function getPositionOffset(correction: ColourCorrection, x: number, y: number): number {
  const { constant, xWeight, yWeight } = correction;
  return FEATURE_SCALE * (constant + xWeight * (x - 0.5) + yWeight * (y - 0.5));
}

function getDotProduct(coefficients: number[], features: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < features.length; index += 1) {
    sum += coefficients[index] * features[index];
  }
  return sum;
}

/** Iteratively reweighted least squares, from `output[channel]` to `expected`. */
function fitChannel(
  expected: Grid,
  output: Grid[],
  channel: number,
  { side, values: weights }: Grid,
): ColourCorrection {
  const [red, green, blue] = output.map(grid => grid.values);
  let coefficients: number[] = [];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const fit = new LeastSquares(COEFFICIENT_COUNT);
    const { features } = fit;
    for (let row = 0; row < side; row += SAMPLE_STRIDE) {
      for (let column = 0; column < side; column += SAMPLE_STRIDE) {
        const cell = row * side + column;
        // NaN, which marks a cell outside the output image, fails the second comparison.
        const isUsable = weights[cell] > 0 && red[cell] >= 0;
        if (!isUsable) continue;
        const x = (column + 0.5) / side;
        const y = (row + 0.5) / side;
        features[0] = red[cell];
        features[1] = green[cell];
        features[2] = blue[cell];
        features[3] = FEATURE_SCALE;
        features[4] = FEATURE_SCALE * (x - 0.5);
        features[5] = FEATURE_SCALE * (y - 0.5);
        const difference = expected.values[cell] - output[channel].values[cell];
        const residual = iteration === 0 ? 0 : difference - getDotProduct(coefficients, features);
        fit.add(difference, weights[cell] / (1 + (residual * residual) / OUTLIER_RESIDUAL ** 2));
      }
    }
    coefficients = fit.solve(DAMPING);
  }
  const [redWeight, greenWeight, blueWeight, constant, xWeight, yWeight] = coefficients;
  return { redWeight, greenWeight, blueWeight, constant, xWeight, yWeight };
}

/**
 * Fits the corrections that map the aligned `output` to the colours of `input` where `weights` is
 * positive. Each channel depends on all three and on the position, which covers a tint, a lighting
 * gradient, and skin that was lightened against an unchanged background.
 */
export function fitColourCorrections(
  input: Grid[],
  output: Grid[],
  weights: Grid,
): ColourCorrection[] {
  return input.map((expected, channel) => fitChannel(expected, output, channel, weights));
}

/** Returns a corrected copy of `patch`. `cropSide` is in pixels of the photo. */
export function applyColourCorrections(
  patch: Patch,
  cropSide: number,
  corrections: ColourCorrection[],
): Patch {
  const corrected = new Uint8ClampedArray(patch.data.length);

  function correctRow(row: number, channel: number): void {
    const channelCount = CHANNELS;
    const { data, width } = patch;
    const { redWeight, greenWeight, blueWeight, xWeight } = corrections[channel];
    const offsetPerColumn = (FEATURE_SCALE * xWeight) / cropSide;
    const rowOffset = getPositionOffset(
      corrections[channel],
      patch.x / cropSide,
      (patch.y + row) / cropSide,
    );
    for (let column = 0; column < width; column += 1) {
      const index = (row * width + column) * channelCount;
      const colourOffset =
        redWeight * data[index] + greenWeight * data[index + 1] + blueWeight * data[index + 2];
      corrected[index + channel] =
        data[index + channel] + colourOffset + rowOffset + offsetPerColumn * column;
    }
  }

  for (let row = 0; row < patch.height; row += 1) {
    for (let channel = 0; channel < corrections.length; channel += 1) correctRow(row, channel);
  }
  return { ...patch, data: Buffer.from(corrected.buffer) };
}
