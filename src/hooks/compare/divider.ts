import type { Box, Size } from '@semblante/domain';
import { clamp } from 'react-native-reanimated';
import { compare } from '../../config/compare';

// The divider is a fraction of the viewport's width: the share that shows the "before".
export const MIDDLE = 0.5;

/** A phone's case keeps a finger from the last points of the screen. */
const END_REACH = 12;
const FLICK_POINTS_PER_SECOND = 900;
const FLICK_CARRY_SECONDS = 0.12;
const HANDLE_MARGIN = compare.backSwipeStrip + compare.handle / 2;

/** The handle's centre: on the divider, but never in the strips where back swipes start. */
export function handleX(divider: number, width: number): number {
  'worklet';
  const margin = Math.min(HANDLE_MARGIN, width / 2);
  return clamp(divider * width, margin, width - margin);
}

/** A finger that lands on the handle carries it from there; any other calls the divider to it. */
export function gripOffset(fingerX: number, divider: number, width: number): number {
  'worklet';
  const offset = handleX(divider, width) - fingerX;
  return Math.abs(offset) <= compare.handle / 2 ? offset : 0;
}

export function dividerUnder(fingerX: number, offset: number, width: number): number {
  'worklet';
  if (fingerX <= END_REACH) return 0;
  if (fingerX >= width - END_REACH) return 1;
  return clamp((fingerX + offset) / width, 0, 1);
}

/** Where the divider rests once let go: a fast finger lifts before it reaches the edge. */
export function restingDivider(divider: number, velocityX: number, width: number): number {
  'worklet';
  if (Math.abs(velocityX) < FLICK_POINTS_PER_SECOND) return divider;
  const carried = divider + (velocityX * FLICK_CARRY_SECONDS) / width;
  return carried > 0 && carried < 1 ? divider : clamp(carried, 0, 1);
}

/** Whether a move arrives at an end, or arrives at or passes the middle. */
export function meetsLandmark(from: number, to: number): boolean {
  'worklet';
  if (from === to) return false;
  return to === 0 || to === 1 || to === MIDDLE || (from - MIDDLE) * (to - MIDDLE) < 0;
}

export function labelOpacity(share: number, width: number): number {
  'worklet';
  const { gone, whole } = compare.labelFade;
  const shortfall = Math.min(whole, width / 2) - share * width;
  return clamp(1 - shortfall / (whole - gone), 0, 1);
}

/** Whether some of the "after" shows while its own watermark, placed at `mark`, cannot be read. */
export function needsSimulationLabel(mark: Box, divider: number, viewport: Size): boolean {
  'worklet';
  const readable =
    mark.height >= compare.legibleMark &&
    mark.x >= divider * viewport.width &&
    mark.y >= 0 &&
    mark.x + mark.width <= viewport.width &&
    mark.y + mark.height <= viewport.height;
  return divider < 1 && !readable;
}
