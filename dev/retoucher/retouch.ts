import { enqueueImageTask } from '../../server/src/pictures/imageQueue';
import { openImage, openRaster, toRaster } from '../../server/src/pictures/raster';
import type { ModelRequest } from '../../server/src/projections/ProjectionModel';
import { anatomyOf } from './anatomy';
import { fieldsFor } from './fields';
import { treatSkin } from './skin';
import { warp } from './warp';

/** Null when no face fits the box that it is given. */
export async function retouch(request: ModelRequest): Promise<Buffer | null> {
  const anatomy = anatomyOf(request.face);
  if (!anatomy) return null;
  return enqueueImageTask(async () => {
    const photo = await toRaster(openImage(request.picture));
    const fields = await fieldsFor(anatomy, request.choices, request.seed);
    await treatSkin(photo, anatomy, fields);
    const reshaped = await warp(photo, fields);
    return openRaster(reshaped).png({ compressionLevel: 0 }).toBuffer();
  });
}
