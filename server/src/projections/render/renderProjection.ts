import { randomInt } from 'node:crypto';
import type { Language, ProjectionRequest } from '@semblante/domain';
import type { Dependencies } from '../../dependencies';
import { enqueueImageTask } from '../../pictures/imageQueue';
import { cutOut, openRaster, toRaster, type Raster } from '../../pictures/raster';
import { ModelError } from '../ModelError';
import { promptFor } from '../prompt';
import type { ProjectionImages } from './composeProjection';
import { planCrop } from './faceCrop';

const SEED_LIMIT = 2 ** 31;

export interface RenderOrder extends Pick<
  ProjectionRequest,
  'selections' | 'faceBox' | 'contours'
> {
  photo: Raster;
  language: Language;
}

/** Returns null if `model` refuses the request or its output shows a different face. */
export async function renderProjection(
  { model, workerPool }: Pick<Dependencies, 'model' | 'workerPool'>,
  { photo, selections, faceBox, contours, language }: RenderOrder,
  signal: AbortSignal,
): Promise<ProjectionImages | null> {
  const face = { width: photo.width, height: photo.height, faceBox, contours };
  const crop = planCrop(face, selections);
  const { modelInput, png } = await enqueueImageTask(async () => {
    signal.throwIfAborted();
    const raster = await toRaster(cutOut(photo, crop.area, crop.face, 'edge'));
    const encoder = openRaster(raster).png({ compressionLevel: 0 });
    return { modelInput: raster, png: await encoder.toBuffer() };
  });

  const [modelOutput] = await Promise.all([
    model.edit({
      picture: png,
      face: crop.face,
      choices: selections,
      prompt: promptFor(selections),
      seed: randomInt(SEED_LIMIT),
      signal,
    }),
    workerPool.preloadWorker(),
  ]);
  if (!modelOutput) return null;

  const result = await enqueueImageTask(() => {
    signal.throwIfAborted();
    return workerPool.composeProjection({ photo, face, crop, modelInput, modelOutput, language });
  });
  if (result.status === 'modelError') throw new ModelError(result.code);
  return result.status === 'ok' ? result.images : null;
}
