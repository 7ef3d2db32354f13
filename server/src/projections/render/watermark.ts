import {
  toPixels,
  WATERMARK_TEXT,
  watermarkBox,
  type FacePhoto,
  type Language,
} from '@semblante/domain';
import type { Raster } from '../../pictures/raster';
import { lettering, paint, type Stencil } from './lettering';

const PLATE_GREY = 12;
/** Keeps white text above a contrast of 4.5 on a white wall. */
const PLATE_OPACITY = 0.66;
const TEXT_GREY = 255;
const FONT_SHARE_OF_HEIGHT = 0.5;

function capsule(width: number, height: number): Stencil {
  const radius = height / 2;
  const data = new Uint8Array(width * height).map((_, pixel) => {
    const across = Math.abs((pixel % width) + 0.5 - width / 2) - (width / 2 - radius);
    const down = Math.floor(pixel / width) + 0.5 - radius;
    const depth = radius - Math.hypot(Math.max(0, across), down);
    return 255 * PLATE_OPACITY * Math.min(Math.max(depth + 0.5, 0), 1);
  });
  return { data, width, height };
}

/** Writes "Illustrative simulation" onto the raster, inside `watermarkBox`. */
export async function stampWatermark(
  raster: Raster,
  face: FacePhoto,
  language: Language,
): Promise<void> {
  const box = watermarkBox(face);
  const corner = toPixels(box, raster);
  const plate = capsule(
    Math.floor(box.width * raster.width),
    Math.floor(box.height * raster.height),
  );
  const text = await lettering(WATERMARK_TEXT[language], plate.height * FONT_SHARE_OF_HEIGHT);
  const textCorner = {
    x: corner.x + (plate.width - text.width) / 2,
    y: corner.y + (plate.height - text.height) / 2,
  };
  paint(raster, plate, corner, PLATE_GREY);
  paint(raster, text, textCorner, TEXT_GREY);
}
