import { randomInt } from 'node:crypto';
import type { Language, ProjectionRequest } from '@semblante/domain';
import { inTurn } from '../../pictures/pictureWork';
import { cutOut, encodeJpeg, openRaster, toRaster, type Raster } from '../../pictures/raster';
import type { ProjectionModel } from '../ProjectionModel';
import { promptFor } from '../prompt';
import { drawComparison } from './comparison';
import { planCrop } from './faceCrop';
import { mergeReply } from './mergeReply';
import { stampWatermark } from './watermark';

const SEEDS = 2 ** 31;

export interface RenderOrder extends Pick<
  ProjectionRequest,
  'selections' | 'faceBox' | 'contours'
> {
  photo: Raster;
  language: Language;
}

/** JPEGs, both watermarked. */
export interface ProjectionPictures {
  image: Buffer;
  comparison: Buffer;
}

/** Null when the model declines, or answers with something other than this face. */
export async function renderProjection(
  model: ProjectionModel,
  { photo, selections, faceBox, contours, language }: RenderOrder,
  signal: AbortSignal,
): Promise<ProjectionPictures | null> {
  const face = { width: photo.width, height: photo.height, faceBox, contours };
  const crop = planCrop(face, selections);
  const { sent, picture } = await inTurn(async () => {
    signal.throwIfAborted();
    const cut = await toRaster(cutOut(photo, crop.area, crop.face, 'edge'));
    return { sent: cut, picture: await openRaster(cut).png({ compressionLevel: 1 }).toBuffer() };
  });

  const reply = await model.edit({
    picture,
    face: crop.face,
    choices: selections,
    prompt: promptFor(selections),
    seed: randomInt(SEEDS),
    signal,
  });
  if (!reply) return null;

  return inTurn(async () => {
    signal.throwIfAborted();
    const after = await mergeReply(photo, crop, sent, reply);
    if (!after) return null;
    await stampWatermark(after, face, language);
    const comparison = await drawComparison({ before: photo, after }, face, language);
    return { image: await encodeJpeg(after), comparison: await encodeJpeg(comparison) };
  });
}
