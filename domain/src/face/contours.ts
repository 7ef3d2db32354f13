import { z } from 'zod';
import { limitArrayLength } from '../input';
import { centerOf } from './geometry';
import { pointSchema, type Box, type Point } from './shapes';

const createContourSchema = (pointCount: number): z.ZodType<Point[], Point[]> =>
  limitArrayLength(z.array(pointSchema).min(pointCount), pointCount);

/**
 * The one shape that every detector's contours are brought to. In names, left and right are the
 * patient's; directions in comments are as seen in the upright, unmirrored picture.
 */
export const faceContoursSchema = z.object({
  /** Clockwise from the top centre; 18 is the chin. */
  oval: createContourSchema(36),
  /** Brows run from the outer end to the glabella. */
  leftBrowTop: createContourSchema(5),
  leftBrowBottom: createContourSchema(5),
  rightBrowTop: createContourSchema(5),
  rightBrowBottom: createContourSchema(5),
  /** Eyes: 0 is the outer corner, 4 the upper lid, 8 the inner corner, 12 the lower lid. */
  leftEye: createContourSchema(16),
  rightEye: createContourSchema(16),
  /** Lips run from left to right. Only this list holds the mouth's corners. */
  upperLipTop: createContourSchema(11),
  upperLipBottom: createContourSchema(9),
  lowerLipTop: createContourSchema(9),
  lowerLipBottom: createContourSchema(9),
  /** From between the eyes toward the tip. */
  noseBridge: createContourSchema(2),
  /** From left to right. */
  noseBottom: createContourSchema(3),
  leftCheek: createContourSchema(1),
  rightCheek: createContourSchema(1),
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
