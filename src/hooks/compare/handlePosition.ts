import { watermarkBox, type FacePhoto } from '@semblante/domain';
import { compare } from '../../config/compare';
import { size, space } from '../../config/theme';
import type { Fit } from './fit';
import { NO_ZOOM, placeBox } from './zoom';

/** In a shorter viewport, the position above the bottom controls overlaps the lips. */
const MIN_HEIGHT_FOR_BOTTOM_HANDLE = 400;

/** Above the bottom controls and the watermark or, in a short viewport, level with the labels. */
export function getHandleTop(photo: FacePhoto, fit: Fit, labelTop: number): number {
  const { height } = fit.viewport;
  if (height < MIN_HEIGHT_FOR_BOTTOM_HANDLE) return labelTop - space.md;
  const controlsTop = height - size.touch - space.sm;
  const watermarkTop = placeBox(fit, NO_ZOOM, watermarkBox(photo)).y;
  return Math.min(controlsTop, watermarkTop) - space.sm - compare.handle;
}
