import { FRAME_ASPECT, GUIDE_FACE, standardFraming, type Box, type DetectedFace } from '../face';
import { isProfile, YAW_WINDOWS, type Angle } from './angles';
import { ADVICE } from './thresholds';

export type Advice = 'closer' | 'farther' | 'center' | 'chinUp' | 'chinDown' | 'level';

const PICTURE = { width: 1000 * FRAME_ASPECT, height: 1000, contours: null };

/** The part of the live picture that a framed photo of a head in the outline would show. */
export const GUIDE_FRAMING = standardFraming({ ...PICTURE, faceBox: null });

/** The box of a face in this angle's outline. The head is centred, so a turned face is not. */
export function guideFaceBox(angle: Angle): Box {
  const { height, centerY } = GUIDE_FACE;
  const faceBox = { x: 0.5 - height / 2, y: centerY - height / 2, width: height, height };
  const head = standardFraming({ ...PICTURE, faceBox, yawDeg: YAW_WINDOWS[angle].ideal });
  return { ...faceBox, x: faceBox.x + 0.5 - (head.x + head.width / 2) };
}

/** Between the centres of two boxes, as a share of the picture's height. */
export const boxOffset = (a: Box, b: Box): number =>
  Math.hypot(
    (a.x + a.width / 2 - b.x - b.width / 2) * FRAME_ASPECT,
    a.y + a.height / 2 - b.y - b.height / 2,
  );

/** The first thing to put right in the framing and pose. It never closes the shutter. */
export function adviceFor(angle: Angle, face: DetectedFace, showing: string): Advice | null {
  const guide = guideFaceBox(angle);
  const oversize = face.box.height / guide.height - 1;
  // Near 90° of yaw, pitch and roll turn about the same axis and a detector cannot tell them apart.
  const [pitch, roll] = isProfile(angle) ? [0, 0] : [face.pitchDeg, face.rollDeg];
  const sharesOfLimit: [Advice, number][] = [
    ['closer', -oversize / ADVICE.size],
    ['farther', oversize / ADVICE.size],
    ['center', boxOffset(face.box, guide) / ADVICE.offCenter],
    ['chinUp', -pitch / ADVICE.pitchDeg],
    ['chinDown', pitch / ADVICE.pitchDeg],
    ['level', Math.abs(roll) / ADVICE.rollDeg],
  ];
  const fault = sharesOfLimit.find(
    ([advice, share]) => share > (advice === showing ? ADVICE.release : 1),
  );
  return fault?.[0] ?? null;
}
