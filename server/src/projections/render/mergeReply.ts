import type { Size } from '@semblante/domain';
import { openImage, toRaster, type Raster } from '../../pictures/raster';
import { ModelError } from '../ModelError';
import { findAlignment, undoDrift } from './align';
import type { FaceCrop } from './faceCrop';
import { brightnessOf, channelGrids, type Grid } from './grid';
import { applyColourCorrections, fitColourCorrections } from './matchColour';
import { blendPatch, extractPatch } from './patch';
import { createZoneMasks } from './zoneMasks';

/** An output with less than this fraction of the input's contrast is blank. */
const MIN_CONTRAST_RATIO = 0.1;

async function decodeOutput(bytes: Buffer, { width, height }: Size): Promise<Raster> {
  try {
    return await toRaster(openImage(bytes).resize(width, height, { fit: 'fill' }));
  } catch {
    throw new ModelError('UNREADABLE_PICTURE');
  }
}

/** Half the mean absolute deviation. */
function measureContrast({ values }: Grid): number {
  let sum = 0;
  for (let cell = 0; cell < values.length; cell += 1) sum += values[cell];
  const mean = sum / values.length;
  let deviation = 0;
  for (let cell = 0; cell < values.length; cell += 1) {
    if (values[cell] > mean) deviation += values[cell] - mean;
  }
  return deviation / values.length;
}

/**
 * Returns a copy of `photo` whose selected zones come from `outputBytes`, the model's edit of
 * `input`. Returns null if the output shows another face. Throws if it is blank or unreadable.
 */
export async function mergeReply(
  photo: Raster,
  crop: FaceCrop,
  input: Raster,
  outputBytes: Buffer,
): Promise<Raster | null> {
  const output = await decodeOutput(outputBytes, input);
  // sharp resizes on the libuv thread pool while this thread computes `masks`.
  const [inputChannels, outputChannels, masks] = await Promise.all([
    channelGrids(input),
    channelGrids(output),
    createZoneMasks(crop),
  ]);
  const inputLuma = brightnessOf(inputChannels);
  const outputLuma = brightnessOf(outputChannels);
  if (measureContrast(outputLuma) < MIN_CONTRAST_RATIO * measureContrast(inputLuma)) {
    throw new ModelError('BLANK_PICTURE');
  }

  const drift = findAlignment(inputLuma, outputLuma, masks.anchor);
  if (!drift) return null;
  const alignedChannels = outputChannels.map(channel => undoDrift(channel, drift));
  const corrections = fitColourCorrections(inputChannels, alignedChannels, masks.ring);

  const patch = await extractPatch(output, drift, masks.blend, crop.area, photo);
  const merged = { ...photo, data: Buffer.from(photo.data) };
  if (patch) {
    const correctedPatch = applyColourCorrections(patch, crop.area.width, corrections);
    blendPatch(merged, correctedPatch, masks.blend, crop.area);
  }
  return merged;
}
