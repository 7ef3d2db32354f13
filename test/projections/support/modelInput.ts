import type { FaceContours, ProjectionRequest } from '@semblante/domain';
import { cutOut, openRaster, toRaster, type Raster } from '../../../server/src/pictures/raster';
import { planCrop } from '../../../server/src/projections/render/faceCrop';
import { mergeReply } from '../../../server/src/projections/render/mergeReply';
import { SAMPLE_FACE } from '../../support/samplePatient';

interface ModelInputOptions {
  contours?: FaceContours | null;
  /** Overrides the 1024 px side of the input image, for faster tests. */
  side?: number;
}

/** Runs the pipeline's crop and merge steps directly, which exposes pixels before JPEG encoding. */
export async function createModelInput(
  photo: Raster,
  selections: ProjectionRequest['selections'],
  { contours = SAMPLE_FACE.contours, side }: ModelInputOptions = {},
) {
  const face = { width: photo.width, height: photo.height, faceBox: SAMPLE_FACE.faceBox, contours };
  const crop = planCrop(face, selections);
  if (side) crop.face = { ...crop.face, width: side, height: side };
  const raster = await toRaster(cutOut(photo, crop.area, crop.face, 'edge'));
  const image = await openRaster(raster).png({ compressionLevel: 0 }).toBuffer();

  async function mergeOutput(output: Buffer) {
    const merged = await mergeReply(photo, crop, raster, output);
    if (!merged) throw new Error('mergeReply returned null: output does not match the input face');
    return merged;
  }

  return { crop, image, mergeOutput };
}
export type ModelInput = Awaited<ReturnType<typeof createModelInput>>;
