import type { Point } from '@semblante/domain';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { GestureStateManager, usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { compare } from '../../config/compare';
import { useServices } from '../useServices';
import { dividerUnder, gripOffset, meetsLandmark, restingDivider } from './divider';
import type { Fit } from './fit';
import { glideDivider, glideZoom } from './glide';
import {
  doubleTapZoom,
  followsClosely,
  intentOf,
  pinchedZoom,
  startPinch,
  type Moment,
  type Pinch,
} from './touches';
import type { Comparison } from './useComparison';

type Hold =
  | { kind: 'undecided'; start: Moment }
  | { kind: 'drag'; start: Moment; offset: number }
  | { kind: 'pinch'; pinch: Pinch }
  | { kind: 'over' };

/** A pinch's two fingers never land together; the first may slide for this long. */
const SECOND_FINGER_MS = 250;

// Android's back gesture takes its touches before the app sees them. The one on iOS competes.
const HIT_SLOP = Platform.select({ ios: { left: -compare.backSwipeStrip } });

/**
 * One pan that reads its own touches. Separate pinch, pan and tap gestures would compete for the
 * same fingers: a pinch would drag the divider, and two quick pinches would make a double tap.
 */
export function useComparisonGesture(
  comparison: Comparison,
  fit: Fit,
  yieldsToScroll: boolean,
): PanGesture {
  const { divider, resting, zoom } = comparison;
  const { width } = fit.viewport;
  const { haptics } = useServices();
  const tick = useCallback(() => haptics.play('light'), [haptics]);
  const hold = useSharedValue<Hold>({ kind: 'over' });
  const lastTap = useSharedValue<Moment | null>(null);

  const pinchWith = ([a, b]: Point[]): void => {
    'worklet';
    hold.set(b ? { kind: 'pinch', pinch: startPinch(fit, zoom.get(), a, b) } : { kind: 'over' });
  };

  const dragTo = (finger: Point, offset: number): void => {
    'worklet';
    const next = dividerUnder(finger.x, offset, width);
    if (meetsLandmark(divider.get(), next)) scheduleOnRN(tick);
    divider.set(next);
  };

  const tap = (landing: Moment, lift: Moment): void => {
    'worklet';
    if (!followsClosely(landing, lift)) return;
    const earlier = lastTap.get();
    const double = earlier !== null && followsClosely(earlier, landing);
    lastTap.set(double ? null : lift);
    if (double) glideZoom(comparison, fit, doubleTapZoom(fit, zoom.get(), lift));
  };

  return usePanGesture({
    testID: 'comparison',
    manualActivation: true,
    hitSlop: HIT_SLOP,

    onTouchesDown: ({ allTouches, handlerTag }) => {
      'worklet';
      const [{ x, y }] = allTouches;
      if (allTouches.length === 1) {
        hold.set({ kind: 'undecided', start: { x, y, time: Date.now() } });
        return;
      }
      const held = hold.get();
      if (held.kind === 'drag' && Date.now() - held.start.time < SECOND_FINGER_MS) {
        divider.set(resting.get() ?? divider.get());
      }
      pinchWith(allTouches);
      GestureStateManager.activate(handlerTag);
    },

    onTouchesMove: ({ allTouches: [first, second], handlerTag }) => {
      'worklet';
      const held = hold.get();
      if (held.kind === 'drag') dragTo(first, held.offset);
      if (held.kind === 'pinch' && second) zoom.set(pinchedZoom(fit, held.pinch, first, second));
      if (held.kind !== 'undecided') return;

      const intent = intentOf(held.start, first, yieldsToScroll);
      if (intent === 'scroll') GestureStateManager.fail(handlerTag);
      if (intent === 'drag') {
        const offset = gripOffset(held.start.x, divider.get(), width);
        hold.set({ kind: 'drag', start: held.start, offset });
        GestureStateManager.activate(handlerTag);
        dragTo(first, offset);
      }
    },

    // On every platform, `allTouches` still lists the fingers that are lifting.
    onTouchesUp: ({ allTouches, changedTouches }) => {
      'worklet';
      const held = hold.get();
      const [{ x, y }] = changedTouches;
      if (held.kind === 'undecided') tap(held.start, { x, y, time: Date.now() });
      if (held.kind === 'drag') dragTo({ x, y }, held.offset);
      if (held.kind === 'pinch') {
        pinchWith(allTouches.filter(({ id }) => changedTouches.every(lifted => lifted.id !== id)));
      }
    },

    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      const thrown = hold.get().kind === 'drag' && !canceled;
      const rest = restingDivider(divider.get(), thrown ? velocityX : 0, width);
      if (rest !== divider.get()) scheduleOnRN(tick);
      glideDivider(comparison, rest);
      lastTap.set(null);
    },
  });
}
