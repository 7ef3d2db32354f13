import clamp from 'lodash-es/clamp';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';
import { useAnimatedProps, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useFormat } from '../useFormat';
import { MIDDLE } from './divider';
import { glideDivider } from './glide';
import type { Comparison } from './useComparison';

interface KeyEvent {
  nativeEvent: { key: string };
  preventDefault(): void;
}

interface Adjustable extends ViewProps {
  animatedProps: Partial<ViewProps>;
  onKeyDown(event: KeyEvent): void;
}

/** In percent, by screen-reader action or by key. */
const STEPS: Partial<Record<string, number>> = {
  increment: 10,
  decrement: -10,
  ArrowRight: 5,
  ArrowUp: 5,
  ArrowLeft: -5,
  ArrowDown: -5,
  End: 100,
  Home: -100,
};

const toPercent = (divider: number | null): number => Math.round((divider ?? MIDDLE) * 100);

// Animated props go straight to the platform's view, so each must be given in its own words.
const valueProps = (now: number, text: string): object =>
  Platform.OS === 'web'
    ? { 'aria-valuenow': String(now), 'aria-valuetext': text }
    : { accessibilityValue: { min: 0, max: 100, now, text } };

/** The props that let screen readers and keyboards work the divider, without a render. */
export function useAdjustableDivider(comparison: Comparison): Adjustable {
  const { resting } = comparison;
  const { t } = useTranslation();
  const format = useFormat();

  const describe = useCallback(
    (percent: number) =>
      t('compare.position', {
        before: format.percent(percent / 100),
        after: format.percent(1 - percent / 100),
      }),
    [t, format],
  );
  const value = useSharedValue(valueProps(toPercent(null), describe(toPercent(null))));
  const publish = useCallback(
    (divider: number | null) =>
      value.set(valueProps(toPercent(divider), describe(toPercent(divider)))),
    [value, describe],
  );
  useAnimatedReaction(
    () => resting.get(),
    divider => scheduleOnRN(publish, divider),
  );

  const moveBy = (step: number): number => {
    const percent = clamp(toPercent(resting.get()) + step, 0, 100);
    glideDivider(comparison, percent / 100);
    return percent;
  };

  return {
    accessible: true,
    focusable: true,
    // `role="slider"` does not give iOS the adjustable trait.
    accessibilityRole: 'adjustable',
    'aria-label': t('compare.slider'),
    animatedProps: useAnimatedProps<ViewProps>(() => value.get()),
    accessibilityActions: [
      { name: 'increment', label: t('compare.moreBefore') },
      { name: 'decrement', label: t('compare.moreAfter') },
    ],
    onAccessibilityAction: ({ nativeEvent }) => {
      const step = STEPS[nativeEvent.actionName];
      // VoiceOver reads the value before this has changed it, so the new one is announced.
      if (step) AccessibilityInfo.announceForAccessibility(describe(moveBy(step)));
    },
    onKeyDown: event => {
      const step = STEPS[event.nativeEvent.key];
      if (!step) return;
      event.preventDefault();
      moveBy(step);
    },
  };
}
