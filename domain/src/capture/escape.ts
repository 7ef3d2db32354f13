import { isProfile, noseDirection, type Angle } from './angles';
import { ESCAPE } from './thresholds';

/**
 * The way through a profile step when the detector gives out before 70°.
 * offered: the photo may be taken without the angle check.
 * retrace: the face was lost before it was seen turning, so the turn has to be made again.
 */
export type Escape = 'none' | 'retrace' | 'offered';

/** The furthest that the head has been seen turned past 45°, and when it got there. */
export interface FarTurn {
  yawDeg: number;
  at: number;
}

export function followTurn(turn: FarTurn | null, yawDeg: number, now: number): FarTurn | null {
  if (turn) {
    const along = yawDeg * Math.sign(turn.yawDeg);
    const gained = along >= Math.abs(turn.yawDeg) + ESCAPE.progressDeg;
    if (along >= ESCAPE.returnedDeg && !gained) return turn;
  }
  return Math.abs(yawDeg) >= ESCAPE.passedDeg ? { yawDeg, at: now } : null;
}

interface Evidence {
  angle: Angle;
  farTurn: FarTurn | null;
  /** Since when the shutter has been closed in this step. */
  closedSince: number;
  /** For how long this step has had no single face. */
  missingMs: number;
}

export function escapeFor(previous: Escape, evidence: Evidence, now: number): Escape {
  const { angle, farTurn, closedSince, missingMs } = evidence;
  if (!isProfile(angle)) return 'none';
  if (!farTurn || Math.sign(farTurn.yawDeg) !== noseDirection(angle)) {
    return missingMs >= ESCAPE.retraceMs ? 'retrace' : 'none';
  }
  const stalled = now - Math.max(farTurn.at, closedSince) >= ESCAPE.stalledMs;
  const vanished = missingMs >= ESCAPE.vanishedMs;
  // An offer stays, so that the button does not vanish from under a thumb.
  return previous === 'offered' || stalled || vanished ? 'offered' : 'none';
}
