import type { FaceContours } from './contours';
import { boundsOf } from './geometry';
import type { Box, Size } from './shapes';

/** Width over height of every framed photo. */
export const FRAME_ASPECT = 3 / 4;

/**
 * Where the capture guide puts the face, from the upper forehead to the chin, in fractions of the
 * largest 3:4 area in the middle of the camera's picture. The head is centred at every angle.
 */
export const GUIDE_FACE = { centerY: 0.5, height: 0.42 } as const;

/** The same in a framed photo: room for the hair, some neck, and the depth of a head in profile. */
export const FRAMED_FACE = { centerY: 0.52, height: 0.48 } as const;

/** How far the middle of the head lies behind the middle of the face, in face heights. */
const HEAD_SETBACK = 0.24;
/** A turn this small is ignored, so a frontal photo is framed alike with or without its yaw. */
const FRONTAL_YAW_DEG = 15;

export interface FacePhoto extends Size {
  faceBox: Box | null;
  contours: FaceContours | null;
  yawDeg?: number | null;
}

/** In pixels. */
interface Head {
  centerX: number;
  faceCenterY: number;
  faceHeight: number;
}

function headInGuide({ width, height }: Size): Head {
  const guideHeight = Math.min(height, width / FRAME_ASPECT);
  return {
    centerX: width / 2,
    faceCenterY: height / 2 + (GUIDE_FACE.centerY - 0.5) * guideHeight,
    faceHeight: GUIDE_FACE.height * guideHeight,
  };
}

function headAround(face: Box, { width, height, yawDeg }: FacePhoto): Head {
  const turnDeg = yawDeg && Math.abs(yawDeg) > FRONTAL_YAW_DEG ? yawDeg : 0;
  const faceHeight = face.height * height;
  const setback = Math.sin((turnDeg * Math.PI) / 180) * HEAD_SETBACK * faceHeight;
  return {
    centerX: (face.x + face.width / 2) * width - setback,
    faceCenterY: (face.y + face.height / 2) * height,
    faceHeight,
  };
}

/**
 * The part of a photo that is shown, in fractions of the photo, chosen so that heads match in size
 * and height. It may reach past the photo's edges.
 */
export function standardFraming(photo: FacePhoto): Box {
  const face = [photo.contours && boundsOf(photo.contours.oval), photo.faceBox].find(
    box => box && box.height * photo.height >= 1,
  );
  const head = face ? headAround(face, photo) : headInGuide(photo);
  const height = head.faceHeight / FRAMED_FACE.height;
  const width = height * FRAME_ASPECT;
  return {
    x: (head.centerX - width / 2) / photo.width,
    y: (head.faceCenterY - height * FRAMED_FACE.centerY) / photo.height,
    width: width / photo.width,
    height: height / photo.height,
  };
}
