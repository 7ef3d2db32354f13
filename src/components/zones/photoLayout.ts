import { FRAME_ASPECT, FRAMED_FACE, type Box, type Size } from '@semblante/domain';
import clamp from 'lodash-es/clamp';
import { space } from '../../config/theme';

// The minimum visible fractions of the standard frame. The rest may be cropped to enlarge the face.
const MIN_VISIBLE_FACE = { width: 0.68, height: 0.68 };
const MIN_VISIBLE_HEAD = { width: 1, height: 0.82 };

function getFrameWidth(viewport: Size, minVisible: Size): number {
  return Math.min(
    viewport.width / minVisible.width,
    (viewport.height / minVisible.height) * FRAME_ASPECT,
  );
}

/** Returns the bounds of the standard frame in `viewport` coordinates, zoomed to the face. */
export function getZoneMapFrame(viewport: Size): Box {
  const width = getFrameWidth(viewport, MIN_VISIBLE_FACE);
  const height = width / FRAME_ASPECT;
  return {
    x: (viewport.width - width) / 2,
    y: viewport.height / 2 - height * FRAMED_FACE.centerY,
    width,
    height,
  };
}

/** Returns the `FramedPhoto` style that fits a whole head, at any angle, in `viewport`. */
export function getRotatePhotoStyle(viewport: Size): { width: number; aspectRatio: number } {
  const width = getFrameWidth(viewport, MIN_VISIBLE_HEAD);
  return { width, aspectRatio: Math.max(FRAME_ASPECT, width / viewport.height) };
}

/**
 * Returns the upward offset that moves `target` clear of the bottom `bottomInset` points of
 * `viewport`. It is at most `bottomInset`, so the photo's bottom edge stays covered.
 */
export function getScrollOffset(target: Box, viewport: Size, bottomInset: number): number {
  const visibleHeight = viewport.height - bottomInset;
  const margin = Math.min(space.xl, (visibleHeight - target.height) / 2);
  return clamp(target.y + target.height + margin - visibleHeight, 0, bottomInset);
}
