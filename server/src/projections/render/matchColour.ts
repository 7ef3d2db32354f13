import { eachRow } from '../../pictures/pictureWork';
import type { Grid } from './grid';
import { LeastSquares } from './LeastSquares';

/** The levels to add to one channel of a reply's pixel; `x` and `y` are fractions of the crop. */
export type Correction = (red: number, green: number, blue: number, x: number, y: number) => number;

/** Puts the constant and the position on the scale of a colour, so that all are damped alike. */
const LEVELS = 128;
const DAMPING = 0.5;
/** A cell that the last fit missed by this much counts half: the model edited it. */
const OUTLIER_LEVELS = 3;
const PASSES = 3;
/** Every other cell each way is plenty for six coefficients. */
const STRIDE = 2;

const correctionOf =
  ([byRed, byGreen, byBlue, constant, byX, byY]: number[]): Correction =>
  (red, green, blue, x, y) =>
    byRed * red +
    byGreen * green +
    byBlue * blue +
    LEVELS * (constant + byX * (x - 0.5) + byY * (y - 0.5));

async function fitChannel(
  wanted: Grid,
  reply: Grid[],
  channel: number,
  { side, values: ring }: Grid,
): Promise<Correction> {
  const [red, green, blue] = reply.map(grid => grid.values);
  let correction = correctionOf([0, 0, 0, 0, 0, 0]);
  for (let pass = 0; pass < PASSES; pass += 1) {
    const fit = new LeastSquares(6);
    const { features } = fit;
    await eachRow(0, side / STRIDE, row => {
      for (let column = 0; column < side; column += STRIDE) {
        const cell = row * STRIDE * side + column;
        if (!(ring[cell] > 0 && red[cell] >= 0)) continue;
        const x = (column + 0.5) / side;
        const y = (row * STRIDE + 0.5) / side;
        const lacking = wanted.values[cell] - reply[channel].values[cell];
        const miss = pass && lacking - correction(red[cell], green[cell], blue[cell], x, y);
        features[0] = red[cell];
        features[1] = green[cell];
        features[2] = blue[cell];
        features[3] = LEVELS;
        features[4] = LEVELS * (x - 0.5);
        features[5] = LEVELS * (y - 0.5);
        fit.add(lacking, ring[cell] / (1 + (miss * miss) / OUTLIER_LEVELS ** 2));
      }
    });
    correction = correctionOf(fit.solve(DAMPING));
  }
  return correction;
}

/**
 * What brings a lined-up reply back to the photo's colours, judged on the ring. Each channel is
 * predicted from all three and from the place, which undoes a tint, a change of lighting, and
 * skin made lighter against an unchanged wall.
 */
export const matchColour = (sent: Grid[], reply: Grid[], ring: Grid): Promise<Correction[]> =>
  Promise.all(sent.map((wanted, channel) => fitChannel(wanted, reply, channel, ring)));
