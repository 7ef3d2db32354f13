import type { Box } from '@semblante/domain';
import { eachRow } from '../../pictures/pictureWork';
import { CHANNELS, openPicture, openRaster, toRaster, type Raster } from '../../pictures/raster';
import { ModelError } from '../ModelError';
import { align, undrifted, type Drift } from './align';
import type { FaceCrop } from './faceCrop';
import { brightnessOf, channelGrids, stretchedRows, type Grid } from './grid';
import { matchColour, type Correction } from './matchColour';
import { zoneMasks } from './zoneMasks';

/** A reply with less than this share of the photo's contrast is blank. */
const LEAST_CONTRAST = 0.1;

/** The reply at the photo's scale, and where its corner falls in the crop. */
interface PlacedReply extends Raster {
  left: number;
  top: number;
}

function contrastOf({ values }: Grid): number {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  return values.reduce((sum, value) => sum + (value > mean ? value - mean : 0), 0) / values.length;
}

// Its edges land on whole pixels: at most half a pixel off, and resampled only once.
async function place(reply: Raster, drift: Drift, side: number): Promise<PlacedReply> {
  const edges = (shift: number, scale: number): number[] =>
    [-0.5, 0.5].map(edge => Math.round((0.5 + (edge - shift) / scale) * side));
  const [left, right] = edges(drift.shiftX, drift.scaleX);
  const [top, bottom] = edges(drift.shiftY, drift.scaleY);
  const scaled = openRaster(reply).resize(right - left, bottom - top, { fit: 'fill' });
  return { ...(await toRaster(scaled)), left, top };
}

async function blend(
  photo: Raster,
  area: Box,
  reply: PlacedReply,
  mask: Grid,
  corrections: Correction[],
): Promise<Raster> {
  const channels = CHANNELS;
  const side = area.width;
  const pixels = new Uint8ClampedArray(photo.data);
  const maskRow = stretchedRows(mask, side);
  const left = Math.max(0, -area.x, reply.left);
  const right = Math.min(side, photo.width - area.x, reply.left + reply.width);
  const top = Math.max(0, -area.y, reply.top);
  const bottom = Math.min(side, photo.height - area.y, reply.top + reply.height);

  await eachRow(top, bottom, y => {
    const shares = maskRow(y);
    for (let x = left; x < right; x += 1) {
      if (!(shares[x] > 0)) continue;
      const from = ((y - reply.top) * reply.width + x - reply.left) * channels;
      const to = ((area.y + y) * photo.width + area.x + x) * channels;
      const red = reply.data[from];
      const green = reply.data[from + 1];
      const blue = reply.data[from + 2];
      for (let c = 0; c < channels; c += 1) {
        const matched = reply.data[from + c] + corrections[c](red, green, blue, x / side, y / side);
        pixels[to + c] += (matched - pixels[to + c]) * shares[x];
      }
    }
  });
  return { ...photo, data: Buffer.from(pixels.buffer) };
}

/**
 * A copy of the photo with the chosen zones taken from the model's reply to `sent`. Null when the
 * reply shows something other than that face; an error when it is blank or unreadable.
 */
export async function mergeReply(
  photo: Raster,
  crop: FaceCrop,
  sent: Raster,
  replyBytes: Buffer,
): Promise<Raster | null> {
  const reply = await toRaster(
    openPicture(replyBytes).resize(sent.width, sent.height, { fit: 'fill' }),
  ).catch(() => {
    throw new ModelError('UNREADABLE_PICTURE');
  });
  const sentColours = await channelGrids(sent);
  const replyColours = await channelGrids(reply);
  const [sentShades, replyShades] = [sentColours, replyColours].map(brightnessOf);
  if (contrastOf(replyShades) < LEAST_CONTRAST * contrastOf(sentShades)) {
    throw new ModelError('BLANK_PICTURE');
  }

  const masks = await zoneMasks(crop);
  const drift = await align(sentShades, replyShades, masks.anchor);
  if (!drift) return null;
  const linedUp = replyColours.map(channel => undrifted(channel, drift));
  const corrections = await matchColour(sentColours, linedUp, masks.ring);
  const placed = await place(reply, drift, crop.area.width);
  return blend(photo, crop.area, placed, masks.blend, corrections);
}
