import { openPicture } from '../../server/src/pictures/raster';
import type { ModelRequest } from '../../server/src/projections/ProjectionModel';

export const retouch = ({ picture, seed }: ModelRequest): Promise<Buffer> =>
  openPicture(picture)
    .blur(2 + (seed % 100) / 100)
    .png({ compressionLevel: 1 })
    .toBuffer();
