import { z } from 'zod';
import { centerOf } from './geometry';
import { pointSchema, type Box, type Point } from './shapes';

const points = (count: number): z.ZodArray<typeof pointSchema> =>
  z.array(pointSchema).length(count);

/**
 * The one shape that every detector's contours are brought to. In names, left and right are the
 * patient's; directions in comments are as seen in the upright, unmirrored picture.
 */
export const faceContoursSchema = z.object({
  /** Clockwise from the top centre; 18 is the chin. */
  oval: points(36),
  /** Brows run from the outer end to the glabella. */
  leftBrowTop: points(5),
  leftBrowBottom: points(5),
  rightBrowTop: points(5),
  rightBrowBottom: points(5),
  /** Eyes: 0 is the outer corner, 4 the upper lid, 8 the inner corner, 12 the lower lid. */
  leftEye: points(16),
  rightEye: points(16),
  /** Lips run from left to right. Only this list holds the mouth's corners. */
  upperLipTop: points(11),
  upperLipBottom: points(9),
  lowerLipTop: points(9),
  lowerLipBottom: points(9),
  /** From between the eyes toward the tip. */
  noseBridge: points(2),
  /** From left to right. */
  noseBottom: points(3),
  leftCheek: points(1),
  rightCheek: points(1),
});
export type FaceContours = z.output<typeof faceContoursSchema>;

/** Contours hold no iris, so each pupil is taken as the centre of its eye. */
export const pupilsOf = ({ leftEye, rightEye }: FaceContours): { left: Point; right: Point } => ({
  left: centerOf(leftEye),
  right: centerOf(rightEye),
});

export interface DetectedFace {
  /** Positive when the nose points to the picture's right. */
  yawDeg: number;
  /** Positive with the chin up. */
  pitchDeg: number;
  /** Positive counter-clockwise. */
  rollDeg: number;
  /** From the upper forehead to the chin, at every angle. */
  box: Box;
}
