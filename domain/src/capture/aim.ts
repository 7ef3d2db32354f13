import { isProfile, YAW_WINDOWS, type Angle } from './angles';
import { STEERING } from './thresholds';

/** A step, and the yaw that its guidance steers to. */
export interface Aim {
  angle: Angle;
  yawDeg: number;
}

/** Turns name a cheek, since "left" means opposite things to two people facing each other. */
export type Turn = 'moreLeftCheek' | 'lessLeftCheek' | 'moreRightCheek' | 'lessRightCheek';

/** Visits are compared with each other, so the last one's yaw counts for more than the ideal. */
export function aimFor(angle: Angle, lastVisitYawDeg: number | null): Aim {
  const { min, max, ideal } = YAW_WINDOWS[angle];
  const margin = STEERING.edgeMarginDeg;
  const wanted = lastVisitYawDeg ?? ideal;
  return { angle, yawDeg: Math.min(Math.max(wanted, min + margin), max - margin) };
}

/** Always a turn for a yaw outside the window. `turning` says that one is being asked for now. */
export function turnToward(aim: Aim, yawDeg: number, turning: boolean): Turn | null {
  const { min, max, ideal } = YAW_WINDOWS[aim.angle];
  const tolerance = isProfile(aim.angle) ? STEERING.profileToleranceDeg : STEERING.toleranceDeg;
  const release = turning ? STEERING.releaseDeg : 0;
  if (yawDeg < Math.max(min, aim.yawDeg - tolerance) + release) {
    return ideal > 0 ? 'moreRightCheek' : 'lessLeftCheek';
  }
  if (yawDeg > Math.min(max, aim.yawDeg + tolerance) - release) {
    return ideal < 0 ? 'moreLeftCheek' : 'lessRightCheek';
  }
  return null;
}
