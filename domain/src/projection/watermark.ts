import { standardFraming, type Box, type FacePhoto } from '../face';
import type { Language } from '../language';

export const WATERMARK_TEXT: Record<Language, string> = {
  en: 'Illustrative simulation',
  es: 'Simulación ilustrativa',
  pt: 'Simulação ilustrativa',
};

/** The mark's width over its height, in pixels. */
const WATERMARK_ASPECT = 6;

// Shares of the frame's width. Together under a half, so a centred slider shows the whole mark.
const WIDTH_SHARE = 0.42;
const INSET_SHARE = 0.035;
/** A distant face has a small frame, but its mark must still be legible on the whole photo. */
const SMALLEST_FRAME = 0.3;

const within = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

/** Where the mark sits, in fractions of the photo: at the bottom right of the standard framing. */
export function watermarkBox(photo: FacePhoto): Box {
  const frame = standardFraming(photo);
  const aspect = photo.width / photo.height;
  const shortSide = Math.min(1, 1 / aspect);
  const span = within(frame.width, SMALLEST_FRAME * shortSide, shortSide);
  const width = span * WIDTH_SHARE;
  const height = (width / WATERMARK_ASPECT) * aspect;
  const fromRight = width + span * INSET_SHARE;
  const fromBottom = height + span * INSET_SHARE * aspect;
  return {
    x: within(frame.x + frame.width, fromRight, 1) - fromRight,
    y: within(frame.y + frame.height, fromBottom, 1) - fromBottom,
    width,
    height,
  };
}
