import type { FaceContours } from './contours';
import type { Box, Size } from './shapes';

/** Width over height of every framed photo. */
export const FRAME_ASPECT = 3 / 4;

export interface FacePhoto extends Size {
  faceBox: Box | null;
  contours: FaceContours | null;
}

const FACE_SHARE_OF_HEIGHT = 0.55;

/**
 * The part of a photo that is shown, in fractions of the photo, chosen so that heads match in size
 * and height. It may reach past the photo's edges.
 */
export function standardFraming({ width, height, faceBox }: FacePhoto): Box {
  const frameHeight = faceBox ? faceBox.height / FACE_SHARE_OF_HEIGHT : 1;
  const frameWidth = (frameHeight * height * FRAME_ASPECT) / width;
  const centerX = faceBox ? faceBox.x + faceBox.width / 2 : 0.5;
  const centerY = faceBox ? faceBox.y + faceBox.height / 2 : 0.5;
  return {
    x: centerX - frameWidth / 2,
    y: centerY - frameHeight / 2,
    width: frameWidth,
    height: frameHeight,
  };
}
