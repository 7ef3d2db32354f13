import type { DetectedFace } from '../face';
import { boxOffset } from './advice';
import { isProfile, type Angle } from './angles';
import { STEADINESS, TIMING } from './thresholds';

/** A run of readings that open the shutter. */
export interface Hold {
  openedAt: number;
  lastAt: number;
  /** The pose that the head has kept since `steadySince`. */
  pose: DetectedFace;
  steadySince: number;
  /** Since when there has been nothing to advise. */
  flawlessSince: number | null;
}

interface OpenReading {
  angle: Angle;
  face: DetectedFace;
  flawless: boolean;
}

function keepsPose(angle: Angle, pose: DetectedFace, face: DetectedFace): boolean {
  const yawLimit = isProfile(angle) ? STEADINESS.profileYawDeg : STEADINESS.yawDeg;
  return (
    Math.abs(face.yawDeg - pose.yawDeg) <= yawLimit &&
    boxOffset(face.box, pose.box) <= STEADINESS.drift
  );
}

export function extendHold(previous: Hold | null, reading: OpenReading, now: number): Hold {
  const { angle, face, flawless } = reading;
  const hold = previous && now - previous.lastAt <= TIMING.gapMs ? previous : null;
  const steady = hold && keepsPose(angle, hold.pose, face) ? hold : null;
  return {
    openedAt: hold?.openedAt ?? now,
    lastAt: now,
    pose: steady?.pose ?? face,
    steadySince: steady?.steadySince ?? now,
    flawlessSince: flawless ? (hold?.flawlessSince ?? now) : null,
  };
}

/** From 0 to 1. It counts up to the last reading only, so time alone never takes a photo. */
export function holdProgress(hold: Hold, notBefore: number): number {
  const adviceOver = Math.min(hold.flawlessSince ?? Infinity, hold.openedAt + TIMING.adviceMs);
  const start = Math.max(hold.steadySince, adviceOver, notBefore);
  return Math.min(Math.max((hold.lastAt - start) / TIMING.holdMs, 0), 1);
}
