import type { DetectedFace } from '../face';
import { adviceFor, type Advice } from './advice';
import { turnToward, type Aim, type Turn } from './aim';
import { TIMING } from './thresholds';

export type Instruction = 'starting' | 'oneFace' | Turn | Advice | 'hold' | 'again';

const TURN_DIRECTIONS: Partial<Record<Instruction, number>> = {
  moreLeftCheek: -1,
  lessRightCheek: -1,
  moreRightCheek: 1,
  lessLeftCheek: 1,
} satisfies Record<Turn, number>;

/** Where the nose must go: −1 to the picture's left, 1 to its right, 0 if this is no turn. */
export const turnDirection = (instruction: Instruction): number =>
  TURN_DIRECTIONS[instruction] ?? 0;

/** What this reading calls for. `face` is null unless there is exactly one. */
export function instructionFor(
  aim: Aim,
  face: DetectedFace | null,
  showing: Instruction,
): Instruction {
  if (!face) return 'oneFace';
  const turn = turnToward(aim, face.yawDeg, turnDirection(showing) !== 0);
  return turn ?? adviceFor(aim.angle, face, showing) ?? 'hold';
}

/** The one instruction on screen. */
export interface Caption {
  instruction: Instruction;
  keptUntil: number;
  wrongSince: number | null;
}

export const showCaption = (instruction: Instruction, keptUntil: number): Caption => ({
  instruction,
  keptUntil,
  wrongSince: null,
});

/** Follows `wanted`, but slowly enough to be read and to ignore a stray reading. */
export function settleCaption(caption: Caption, wanted: Instruction, now: number): Caption {
  if (wanted === caption.instruction) return { ...caption, wrongSince: null };
  const wrongSince = caption.wrongSince ?? now;
  const settled = now - wrongSince >= TIMING.settleMs && now >= caption.keptUntil;
  return settled || caption.instruction === 'starting'
    ? showCaption(wanted, now + TIMING.readMs)
    : { ...caption, wrongSince };
}
