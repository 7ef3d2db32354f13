import type { Box, DetectedFace, FaceContours, Size } from '../face';
import { isInWindow, isProfile, type Angle } from './angles';

/** A saved photo, with what was detected on it in fractions of its size. */
export interface Still extends Size {
  faces: DetectedFace[];
  contours: FaceContours | null;
}

interface Measurements extends Size {
  yawDeg: number | null;
  faceBox: Box | null;
  contours: FaceContours | null;
}

/**
 * What to store with a photo, or null when it has to be taken again. `live` is the face that
 * opened the shutter, and null for a profile taken without the angle check.
 */
export function judgeStill(
  angle: Angle,
  { width, height, faces, contours }: Still,
  live: DetectedFace | null,
): Measurements | null {
  const measured = (face: DetectedFace | null): Measurements => ({
    width,
    height,
    yawDeg: face?.yawDeg ?? null,
    faceBox: face?.box ?? null,
    contours: angle === 'frontal' ? contours : null,
  });
  if (live && faces.length === 1) {
    return isInWindow(angle, faces[0].yawDeg) ? measured(faces[0]) : null;
  }
  return isProfile(angle) ? measured(live) : null;
}

/** The size that a picture is stored at: its own, or less to keep its long side in the limit. */
export function shrunkTo({ width, height }: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
