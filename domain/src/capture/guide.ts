import type { DetectedFace } from '../face';
import type { Aim } from './aim';
import { isInWindow, isProfile } from './angles';
import { escapeFor, followTurn, type Escape, type FarTurn } from './escape';
import { extendHold, holdProgress, type Hold } from './hold';
import { instructionFor, settleCaption, showCaption, type Caption } from './instruction';
import { TIMING } from './thresholds';

/** All that the guidance knows. Times are milliseconds on any one clock. */
export interface Guide {
  aim: Aim;
  /** When this step began, or may be tried again. */
  startsAt: number;
  /** The face in the latest reading, if that is fresh and has exactly one. */
  face: DetectedFace | null;
  faceSeenAt: number;
  shutterOpenAt: number;
  caption: Caption;
  hold: Hold | null;
  farTurn: FarTurn | null;
  escape: Escape;
}

export const startGuide = (aim: Aim, now: number): Guide => ({
  aim,
  startsAt: now,
  face: null,
  faceSeenAt: now,
  shutterOpenAt: now,
  caption: showCaption('starting', now),
  hold: null,
  farTurn: null,
  escape: 'none',
});

export const isShutterOpen = ({ aim, face }: Guide): boolean =>
  face !== null && isInWindow(aim.angle, face.yawDeg);

/** From 0 to 1, at which auto-capture takes the photo. */
export const autoCaptureProgress = ({ hold, startsAt }: Guide): number =>
  hold ? holdProgress(hold, startsAt) : 0;

export const isAutoCaptureDue = (guide: Guide): boolean =>
  isShutterOpen(guide) && autoCaptureProgress(guide) === 1;

function conclude(guide: Guide, now: number): Guide {
  const { aim, face, caption, farTurn, startsAt } = guide;
  const evidence = {
    angle: aim.angle,
    farTurn,
    closedSince: Math.max(guide.shutterOpenAt, startsAt),
    missingMs: face ? 0 : now - Math.max(guide.faceSeenAt, startsAt),
  };
  return {
    ...guide,
    caption: settleCaption(caption, instructionFor(aim, face, caption.instruction), now),
    escape: escapeFor(guide.escape, evidence, now),
  };
}

/** The detector has analysed a frame. */
export function withReading(guide: Guide, faces: readonly DetectedFace[], now: number): Guide {
  const { aim, hold } = guide;
  if (faces.length !== 1) {
    const blinked = hold !== null && now - hold.lastAt <= TIMING.blinkMs;
    return conclude({ ...guide, face: null, hold: blinked ? hold : null }, now);
  }
  const [face] = faces;
  const open = isInWindow(aim.angle, face.yawDeg);
  const flawless = instructionFor(aim, face, guide.caption.instruction) === 'hold';
  return conclude(
    {
      ...guide,
      face,
      faceSeenAt: now,
      shutterOpenAt: open ? now : guide.shutterOpenAt,
      hold: open ? extendHold(hold, { angle: aim.angle, face, flawless }, now) : null,
      farTurn: followTurn(guide.farTurn, face.yawDeg, now),
    },
    now,
  );
}

/** Time has passed with no reading. */
export function withTime(guide: Guide, now: number): Guide {
  if (guide.caption.instruction === 'starting') return guide;
  const age = now - guide.faceSeenAt;
  const face = age > TIMING.staleMs ? null : guide.face;
  return conclude({ ...guide, face, hold: age > TIMING.gapMs ? null : guide.hold }, now);
}

/**
 * A step begins. What was seen of the head carries over, because patients start turning while the
 * last photo is still being saved.
 */
export function withAim(guide: Guide, aim: Aim, now: number): Guide {
  if (guide.caption.instruction === 'starting') return startGuide(aim, now);
  const caption = showCaption(instructionFor(aim, guide.face, 'starting'), now + TIMING.readMs);
  return { ...guide, aim, startsAt: now, caption, hold: null, escape: 'none' };
}

/** The photo did not bear out the live reading. On a profile that may never change. */
export function withRejectedStill(guide: Guide, now: number): Guide {
  const startsAt = now + TIMING.retryMs;
  const escape = isProfile(guide.aim.angle) ? 'offered' : 'none';
  const caption = showCaption('again', startsAt);
  return conclude({ ...guide, startsAt, caption, hold: null, escape }, now);
}
