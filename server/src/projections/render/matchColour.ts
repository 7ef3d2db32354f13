import { eachRow } from '../../pictures/pictureWork';
import { CHANNELS } from '../../pictures/raster';
import type { Grid } from './grid';
import { LeastSquares } from './LeastSquares';
import type { Patch } from './patch';

/** One channel's coefficients for red, green, blue, a constant, x and y. */
type ColourCorrection = Float64Array;

const COEFFICIENT_COUNT = 6;
/** Scales the constant and position features like a colour, so that damping affects all equally. */
const FEATURE_SCALE = 128;
const DAMPING = 0.5;
/** A cell with this residual gets half weight, because the model probably edited it. */
const OUTLIER_RESIDUAL = 3;
const ITERATION_COUNT = 3;
const SAMPLE_STRIDE = 2;

/** The levels to add to one channel. `x` and `y` are normalized to the crop. */
function getChannelOffset(
  correction: ColourCorrection,
  red: number,
  green: number,
  blue: number,
  x: number,
  y: number,
): number {
  const colourTerm = correction[0] * red + correction[1] * green + correction[2] * blue;
  const positionTerm = correction[3] + correction[4] * (x - 0.5) + correction[5] * (y - 0.5);
  return colourTerm + FEATURE_SCALE * positionTerm;
}

/** Iteratively reweighted least squares, from `output[channel]` to `expected`. */
async function fitChannel(
  expected: Grid,
  output: Grid[],
  channel: number,
  { side, values: weights }: Grid,
): Promise<ColourCorrection> {
  const [red, green, blue] = output.map(grid => grid.values);
  const correction = new Float64Array(COEFFICIENT_COUNT);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const fit = new LeastSquares(COEFFICIENT_COUNT);
    const { features } = fit;
    await eachRow(0, side / SAMPLE_STRIDE, sampleRow => {
      const row = sampleRow * SAMPLE_STRIDE;
      for (let column = 0; column < side; column += SAMPLE_STRIDE) {
        const cell = row * side + column;
        // NaN, which marks a cell outside the output image, fails the second comparison.
        const isUsable = weights[cell] > 0 && red[cell] >= 0;
        if (!isUsable) continue;
        const x = (column + 0.5) / side;
        const y = (row + 0.5) / side;
        const difference = expected.values[cell] - output[channel].values[cell];
        const predicted = getChannelOffset(correction, red[cell], green[cell], blue[cell], x, y);
        const residual = iteration === 0 ? 0 : difference - predicted;
        features[0] = red[cell];
        features[1] = green[cell];
        features[2] = blue[cell];
        features[3] = FEATURE_SCALE;
        features[4] = FEATURE_SCALE * (x - 0.5);
        features[5] = FEATURE_SCALE * (y - 0.5);
        fit.add(difference, weights[cell] / (1 + (residual * residual) / OUTLIER_RESIDUAL ** 2));
      }
    });
    correction.set(fit.solve(DAMPING));
  }
  return correction;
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
): Promise<ColourCorrection[]> {
  return Promise.all(
    input.map((expected, channel) => fitChannel(expected, output, channel, weights)),
  );
}

/** Corrects `patch` in place. `cropSide` is in pixels of the photo. */
export function applyColourCorrections(
  patch: Patch,
  cropSide: number,
  corrections: ColourCorrection[],
): Promise<void> {
  const channelCount = CHANNELS;
  const { data, width, height } = patch;
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  return eachRow(0, height, row => {
    const y = (patch.y + row) / cropSide;
    for (let column = 0; column < width; column += 1) {
      const x = (patch.x + column) / cropSide;
      const index = (row * width + column) * channelCount;
      const red = pixels[index];
      const green = pixels[index + 1];
      const blue = pixels[index + 2];
      for (let channel = 0; channel < channelCount; channel += 1) {
        pixels[index + channel] += getChannelOffset(corrections[channel], red, green, blue, x, y);
      }
    }
  });
}
