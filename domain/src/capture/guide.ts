import type { DetectedFace } from '../face';
import type { Aim } from './aim';
import { isInWindow, isProfile } from './angles';
import { getFallback, updatePeakYaw, type Fallback, type PeakYaw } from './fallback';
import { extendHold, holdProgress, type Hold } from './hold';
import { instructionFor, settleCaption, showCaption, type Caption } from './instruction';
import { TIMING } from './thresholds';

/** The immutable state of the capture guidance. Timestamps are milliseconds from one clock. */
export interface Guide {
  aim: Aim;
  /** The start of the step, or the end of the retry delay after a rejected still. */
  startsAt: number;
  /** Null unless the latest reading has exactly one face and has not expired. */
  face: DetectedFace | null;
  faceSeenAt: number;
  /** The yaw at `faceSeenAt`, or 0 before the first face. */
  lastYawDeg: number;
  /** The last time that the shutter had been enabled for at least `TIMING.holdMs`. */
  confirmedAt: number;
  caption: Caption;
  hold: Hold | null;
  peakYaw: PeakYaw | null;
  fallback: Fallback;
}

export function createGuide(aim: Aim, now: number): Guide {
  return {
    aim,
    startsAt: now,
    face: null,
    faceSeenAt: now,
    lastYawDeg: 0,
    confirmedAt: now,
    caption: showCaption('starting', now),
    hold: null,
    peakYaw: null,
    fallback: 'none',
  };
}

export function isShutterEnabled({ aim, face }: Guide): boolean {
  return face !== null && isInWindow(aim.angle, face.yawDeg);
}

/** Returns a fraction from 0 to 1. Auto-capture fires at 1. */
export function getAutoCaptureProgress({ hold, startsAt }: Guide): number {
  return hold ? holdProgress(hold, startsAt) : 0;
}

export function isAutoCaptureDue(guide: Guide): boolean {
  return isShutterEnabled(guide) && getAutoCaptureProgress(guide) === 1;
}

/** Recomputes `caption` and `fallback` from the other fields. */
function updateDerivedState(guide: Guide, now: number): Guide {
  const { aim, face, caption, peakYaw, startsAt } = guide;
  const fallbackInput = {
    angle: aim.angle,
    peakYaw,
    lastYawDeg: guide.lastYawDeg,
    isShutterEnabled: isShutterEnabled(guide),
    unconfirmedSince: Math.max(guide.confirmedAt, startsAt),
    faceMissingMs: face ? 0 : now - Math.max(guide.faceSeenAt, startsAt),
  };
  return {
    ...guide,
    caption: settleCaption(caption, instructionFor(aim, face, caption.instruction), now),
    fallback: getFallback(guide.fallback, fallbackInput, now),
  };
}

/** Applies the `faces` detected in one camera frame. */
export function applyReading(guide: Guide, faces: readonly DetectedFace[], now: number): Guide {
  if (faces.length !== 1) {
    const isBriefDropout = guide.hold !== null && now - guide.hold.lastAt <= TIMING.blinkMs;
    const hold = isBriefDropout ? guide.hold : null;
    return updateDerivedState({ ...guide, face: null, hold }, now);
  }

  const [face] = faces;
  const { angle } = guide.aim;
  const isPoseCorrect = instructionFor(guide.aim, face, guide.caption.instruction) === 'hold';
  const hold = isInWindow(angle, face.yawDeg)
    ? extendHold(guide.hold, { angle, face, flawless: isPoseCorrect }, now)
    : null;
  const isConfirmed = hold !== null && now - hold.openedAt >= TIMING.holdMs;
  const confirmedAt = isConfirmed ? now : guide.confirmedAt;
  const peakYaw = updatePeakYaw(guide.peakYaw, face.yawDeg, now);
  return updateDerivedState(
    { ...guide, face, faceSeenAt: now, lastYawDeg: face.yawDeg, confirmedAt, hold, peakYaw },
    now,
  );
}

/** Advances the clock without a reading, expiring one that is older than `TIMING.staleMs`. */
export function applyTick(guide: Guide, now: number): Guide {
  if (guide.caption.instruction === 'starting') return guide;
  const readingAgeMs = now - guide.faceSeenAt;
  const face = readingAgeMs > TIMING.staleMs ? null : guide.face;
  const hold = readingAgeMs > TIMING.gapMs ? null : guide.hold;
  return updateDerivedState({ ...guide, face, hold }, now);
}

/** Keeps `face` and `peakYaw`, because patients start turning while the last still is saved. */
export function startStep(guide: Guide, aim: Aim, now: number): Guide {
  if (guide.caption.instruction === 'starting') return createGuide(aim, now);
  const caption = showCaption(instructionFor(aim, guide.face, 'starting'), now + TIMING.readMs);
  return { ...guide, aim, startsAt: now, caption, hold: null, fallback: 'none' };
}

/**
 * Restarts the step after `TIMING.retryMs`, when its still failed validation. A profile step also
 * offers the fallback, because its stills may never pass.
 */
export function retryStep(guide: Guide, stillFaceCount: number, now: number): Guide {
  const startsAt = now + TIMING.retryMs;
  const fallback = isProfile(guide.aim.angle) ? 'offered' : 'none';
  // A still can be wider than the live frame, so it may contain a face that no reading reported.
  const caption = showCaption(stillFaceCount === 1 ? 'again' : 'oneFace', startsAt);
  return updateDerivedState({ ...guide, startsAt, caption, hold: null, fallback }, now);
}
