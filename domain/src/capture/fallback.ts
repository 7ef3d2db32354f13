import { isProfile, noseDirection, type Angle } from './angles';
import { FALLBACK } from './thresholds';

/**
 * The fallback of a profile step whose detector never reports 70°.
 * - `offered`: the photo may be captured without the angle check.
 * - `repeatTurn`: the face was lost before `FALLBACK.minYawDeg`, so the patient must turn again.
 */
export type Fallback = 'none' | 'repeatTurn' | 'offered';

/** The largest yaw of the current turn, once it has reached `FALLBACK.minYawDeg`. */
export interface PeakYaw {
  yawDeg: number;
  reachedAt: number;
}

export function updatePeakYaw(peak: PeakYaw | null, yawDeg: number, now: number): PeakYaw | null {
  if (peak) {
    const yawTowardPeakDeg = yawDeg * Math.sign(peak.yawDeg);
    const hasIncreased = yawTowardPeakDeg >= Math.abs(peak.yawDeg) + FALLBACK.minIncreaseDeg;
    const hasTurnedBack = yawTowardPeakDeg < FALLBACK.resetYawDeg;
    if (!hasIncreased && !hasTurnedBack) return peak;
  }
  return Math.abs(yawDeg) >= FALLBACK.minYawDeg ? { yawDeg, reachedAt: now } : null;
}

interface FallbackInput {
  angle: Angle;
  peakYaw: PeakYaw | null;
  lastYawDeg: number;
  isShutterEnabled: boolean;
  /** The start of the step, or the last time that its angle was confirmed. */
  unconfirmedSince: number;
  /** How long this step's readings have not had exactly one face. */
  faceMissingMs: number;
}

export function getFallback(previous: Fallback, input: FallbackInput, now: number): Fallback {
  const { angle, peakYaw, lastYawDeg, isShutterEnabled, unconfirmedSince, faceMissingMs } = input;
  if (!isProfile(angle)) return 'none';

  // `offered` is sticky, so that its button does not disappear during a tap.
  const wasOffered = previous === 'offered';
  const isFaceLost = faceMissingMs >= FALLBACK.faceLostTimeoutMs;

  if (peakYaw && Math.sign(peakYaw.yawDeg) === noseDirection(angle)) {
    const stalledMs = now - Math.max(peakYaw.reachedAt, unconfirmedSince);
    const hasStalled = !isShutterEnabled && stalledMs >= FALLBACK.stallTimeoutMs;
    return wasOffered || isFaceLost || hasStalled ? 'offered' : 'none';
  }

  // A detector that always loses the face before `FALLBACK.minYawDeg` must not block the step.
  const hasTimedOut = now - unconfirmedSince >= FALLBACK.stepTimeoutMs;
  const wasTurned = lastYawDeg * noseDirection(angle) >= FALLBACK.minYawAfterTimeoutDeg;
  if (hasTimedOut && wasTurned && (wasOffered || isFaceLost)) return 'offered';

  return faceMissingMs >= FALLBACK.repeatTurnTimeoutMs ? 'repeatTurn' : 'none';
}
