import { FRAME_ASPECT, type Box, type DetectedFace } from '../face';
import { isProfile, YAW_WINDOWS, type Angle } from './angles';
import { ADVICE, GUIDE_FACE } from './thresholds';

export type Advice = 'closer' | 'farther' | 'center' | 'chinUp' | 'chinDown' | 'level';

/** The box of a face that fills this angle's outline. */
export function guideFaceBox(angle: Angle): Box {
  const { height, centerY, profileShift } = GUIDE_FACE;
  const width = height / FRAME_ASPECT;
  const centerX = 0.5 + profileShift * Math.sin((YAW_WINDOWS[angle].ideal * Math.PI) / 180);
  return { x: centerX - width / 2, y: centerY - height / 2, width, height };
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
