import type { Guide } from '@semblante/domain';
import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import type { GuideStore } from './guideStore';

/** Animates to each result of `selector` on the UI thread. A null result keeps the last value. */
export function useAnimatedGuideValue(
  guideStore: GuideStore,
  selector: (guide: Guide) => number | null,
  durationMs: number,
): SharedValue<number> {
  const animatedValue = useSharedValue(selector(guideStore.getState()) ?? 0);

  useEffect(() => {
    let previousValue: number | null = null;
    return guideStore.subscribe(() => {
      const value = selector(guideStore.getState());
      if (value === null || value === previousValue) return;
      previousValue = value;
      animatedValue.set(withTiming(value, { duration: durationMs, easing: Easing.linear }));
    });
  }, [guideStore, selector, durationMs, animatedValue]);

  return animatedValue;
}
