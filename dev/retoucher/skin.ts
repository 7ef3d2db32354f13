import { setImmediate } from 'node:timers/promises';
import { CHANNELS, openRaster, toRaster, type Raster } from '../../server/src/pictures/raster';
import { computeDistanceGrid } from '../../server/src/projections/render/distanceGrid';
import {
  channelGrids,
  faded,
  gridOf,
  stretchedRows,
  type Grid,
} from '../../server/src/projections/render/grid';
import type { Anatomy } from './anatomy';
import { blurred } from './blurred';
import type { Fields } from './fields';
import { forEachRow } from './forEachRow';

// Each is the band between two blurs, in pupil distances. Pores are finer than both, so they stay.
const FINE_LINES = { from: 0.005, to: 0.03 };
const FOLDS = { from: 0.012, to: 0.085 };
/** What differs from the skin around it by this share is more likely a hair or a mole than a line. */
const FEATURE_CONTRAST = 0.3;
/** Highlights are lowered less than shadows are lifted, or skin turns matte. */
const HIGHLIGHT_SHARE = 0.5;

const favouringShadows = (lift: number): number => (lift < 0 ? lift * HIGHLIGHT_SHARE : lift);

const product = (a: Grid, b: Grid): Grid => gridOf(a.side, cell => a.values[cell] * b.values[cell]);

/** 1 on the face and under the chin, and 0 on eyes, brows, nostrils and lips. */
function createSkinMask({ contours, zones, unit }: Anatomy): Grid {
  const features = [
    contours.leftEye,
    contours.rightEye,
    [...contours.leftBrowTop, ...contours.leftBrowBottom.toReversed()],
    [...contours.rightBrowTop, ...contours.rightBrowBottom.toReversed()],
    contours.noseBottom,
    zones.lips,
  ];
  const featureDistances = computeDistanceGrid(features, 0.1 * unit);
  const faceDistances = computeDistanceGrid(
    [contours.oval, zones.forehead, zones.submental],
    0.1 * unit,
  );
  const face = faded(blurred(faded(faceDistances, 0, 0.03 * unit), 0.04 * unit), 1, 0.6);
  return product(faded(featureDistances, 0.08 * unit, 0.025 * unit), face);
}

/** The skin's colour around each cell, which neither hair nor wall bleeds into. */
async function skinTones(colours: Grid[], skin: Grid, sigma: number): Promise<Grid[]> {
  const weights = blurred(skin, sigma).values;
  const tones: Grid[] = [];
  for (const { side, values } of colours) {
    await setImmediate();
    const sums = blurred(product({ side, values }, skin), sigma).values;
    tones.push(gridOf(side, cell => (sums[cell] + values[cell] / 100) / (weights[cell] + 1 / 100)));
  }
  return tones;
}

/** Softens lines and relights, in place. */
export async function treatSkin(photo: Raster, anatomy: Anatomy, fields: Fields): Promise<void> {
  const channels = CHANNELS;
  const { width: side, data } = photo;
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  const softened = (sigma: number): Promise<Raster> =>
    toRaster(openRaster(photo).blur(Math.max(0.6, sigma * anatomy.unit * side)));
  const poreless = (await softened(FINE_LINES.from)).data;
  const lineless = (await softened(FOLDS.from)).data;
  const colours = await channelGrids(photo);
  const skin = createSkinMask(anatomy);
  const rowsOf = (grids: Grid[]): ((y: number) => Float32Array[]) => {
    const readers = grids.map(grid => stretchedRows(grid, side));
    return y => readers.map(read => read(y));
  };
  const nearTones = rowsOf(await skinTones(colours, skin, FINE_LINES.to * anatomy.unit));
  const wideTones = rowsOf(await skinTones(colours, skin, FOLDS.to * anatomy.unit));
  const amounts = rowsOf([product(fields.fine, skin), product(fields.folds, skin), fields.light]);

  await forEachRow(side, y => {
    const [fine, folds, light] = amounts(y);
    let near: Float32Array[] | undefined;
    let wide: Float32Array[] | undefined;
    for (let x = 0, at = y * side * channels; x < side; x += 1, at += channels) {
      if (fine[x] === 0 && folds[x] === 0 && light[x] === 0) continue;
      near ??= nearTones(y);
      wide ??= wideTones(y);
      const contrast = (1 - poreless[at] / (wide[0][x] + 1)) / FEATURE_CONTRAST;
      const isSkin = 1 / (1 + contrast * contrast * contrast * contrast);
      for (let c = 0; c < channels; c += 1) {
        const lift =
          fine[x] * favouringShadows(near[c][x] - poreless[at + c]) +
          folds[x] * (1 - fine[x] / 2) * favouringShadows(wide[c][x] - lineless[at + c]);
        pixels[at + c] = (pixels[at + c] + isSkin * lift) * (1 + isSkin * light[x]);
      }
    }
  });
}
