/** Every number that the guidance is tuned by. The shutter's yaw windows are in `angles.ts`. */

export const TIMING = {
  /** A reading older than this closes the shutter. */
  staleMs: 600,
  /** An instruction is replaced once it has been wrong for this long… */
  settleMs: 200,
  /** …and has been on screen long enough to be read. */
  readMs: 600,
  /** The steady pose that auto-capture waits for. */
  holdMs: 700,
  /** The most that advice delays the hold. A slow detector's next reading brings it to 2 s. */
  adviceMs: 1600,
  /** A face that is missed for no longer than this keeps its hold. */
  blinkMs: 250,
  /** Two readings further apart than this say nothing of the pose between them. */
  gapMs: 3000,
  /** The pause after a rejected photo, in which the reason is read. */
  retryMs: 1500,
} as const;

export const STEERING = {
  /** How far from the aim a head may be before it is asked to turn. */
  toleranceDeg: 7,
  profileToleranceDeg: 14,
  /** Once asked to turn, it must come this much further in. */
  releaseDeg: 2.5,
  /** An earlier visit's yaw is aimed at from at least this far inside the window. */
  edgeMarginDeg: 3,
} as const;

export const ADVICE = {
  /** As a share of the guide face's height. */
  size: 0.25,
  /** As a share of the picture's height. */
  offCenter: 0.09,
  pitchDeg: 9,
  rollDeg: 5,
  /** Advice that is showing stays until its fault is under this share of the limit. */
  release: 0.8,
} as const;

export const STEADINESS = {
  yawDeg: 4,
  /** Detectors are noisier on a profile. */
  profileYawDeg: 9,
  /** As a share of the picture's height. */
  drift: 0.04,
} as const;

/** Thresholds for offering a profile capture without the angle check. */
export const FALLBACK = {
  /** The yaw that one face must reach, on the step's side, before the fallback is offered. */
  minYawDeg: 45,
  /** A yaw below this cancels the offer. */
  resetYawDeg: 38,
  /** A smaller increase in yaw is treated as detector noise. */
  minIncreaseDeg: 3,
  stallTimeoutMs: 1500,
  faceLostTimeoutMs: 700,
  repeatTurnTimeoutMs: 2500,
  stepTimeoutMs: 6000,
  /** Replaces `minYawDeg` for a lost face once the step has lasted `stepTimeoutMs`. */
  minYawAfterTimeoutDeg: 25,
} as const;
