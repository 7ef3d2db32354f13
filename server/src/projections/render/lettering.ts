import type { Point, Size } from '@semblante/domain';
import sharp from 'sharp';
import { CHANNELS, type Raster } from '../../pictures/raster';

const FONT = 'Figtree SemiBold';
const FONT_FILE = require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');

/** Text comes back cropped to its ink. Unseen tall glyphs at each end fix its baseline. */
const STRUT = '<span alpha="1">Íj</span>';

/** A shape to paint: one byte a pixel, 255 where it covers fully. */
export interface Stencil extends Size {
  data: Uint8Array;
}

/** One line. `text` is Pango markup, so it is never a user's. */
export async function lettering(text: string, fontPixels: number): Promise<Stencil> {
  const font = `${FONT} ${Math.max(1, fontPixels).toFixed(1)}`;
  const { data, info } = await sharp({
    text: { text: STRUT + text + STRUT, font, fontfile: FONT_FILE },
  })
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Paints in a grey from 0 to 255, with the stencil's top left corner at `corner`. */
export function paint(raster: Raster, stencil: Stencil, corner: Point, grey: number): void {
  const { data, width, height } = raster;
  const channels = CHANNELS;
  const left = Math.round(corner.x);
  const top = Math.round(corner.y);
  const rows = Math.min(stencil.height, height - top);
  const columns = Math.min(stencil.width, width - left);
  for (let y = Math.max(0, -top); y < rows; y += 1) {
    for (let x = Math.max(0, -left); x < columns; x += 1) {
      const cover = stencil.data[y * stencil.width + x] / 255;
      const at = ((top + y) * width + left + x) * channels;
      for (let i = at; i < at + channels; i += 1) data[i] += (grey - data[i]) * cover + 0.5;
    }
  }
}
