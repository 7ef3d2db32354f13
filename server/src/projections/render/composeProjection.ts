import type { FacePhoto, Language } from '@semblante/domain';
import { encodeJpeg, type Raster } from '../../pictures/raster';
import { ModelError } from '../ModelError';
import { drawComparison } from './comparison';
import type { FaceCrop } from './faceCrop';
import { mergeReply } from './mergeReply';
import { stampWatermark } from './watermark';

/** In the worker each Buffer arrives as a plain Uint8Array, which sharp also accepts. */
export interface ComposeTask {
  photo: Raster;
  face: FacePhoto;
  crop: FaceCrop;
  modelInput: Raster;
  modelOutput: Buffer;
  language: Language;
}

/** Both are watermarked JPEGs. */
export interface ProjectionImages {
  image: Uint8Array;
  comparison: Uint8Array;
}

export type ComposeResult =
  | { status: 'ok'; images: ProjectionImages }
  | { status: 'faceMismatch' }
  // Structured cloning drops an error's `code`, so a ModelError is returned as data.
  | { status: 'modelError'; code: string };

/** Runs in a worker thread of `createWorkerPool`. */
export async function composeProjection(task: ComposeTask): Promise<ComposeResult> {
  const { photo, face, crop, modelInput, modelOutput, language } = task;
  let after: Raster | null;
  try {
    after = await mergeReply(photo, crop, modelInput, modelOutput);
  } catch (error) {
    if (error instanceof ModelError) return { status: 'modelError', code: error.code };
    throw error;
  }
  if (!after) return { status: 'faceMismatch' };

  await stampWatermark(after, face, language);
  const [image, comparison] = await Promise.all([
    encodeJpeg(after),
    drawComparison({ before: photo, after }, face, language).then(encodeJpeg),
  ]);
  return { status: 'ok', images: { image, comparison } };
}

/** An empty task, which makes the pool start a worker thread and load this module. */
export function preloadWorker(): void {}
