import { createGuide, type Aim, type Guide } from '@semblante/domain';
import { useSyncExternalStore } from 'react';

/**
 * Holds the guidance state outside React. Readings arrive up to 30 times a second, and only the
 * components whose selected value changed re-render.
 */
export interface GuideStore {
  getState(): Guide;
  updateState(reducer: (guide: Guide, now: number) => Guide): void;
  subscribe(listener: () => void): () => void;
}

export function createGuideStore(aim: Aim): GuideStore {
  let guide = createGuide(aim, Date.now());
  const listeners = new Set<() => void>();
  return {
    getState: () => guide,
    updateState(reducer) {
      guide = reducer(guide, Date.now());
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** `selector` must return a primitive, because its results are compared by identity. */
export function useGuideSelector<Value extends string | number | boolean | null>(
  guideStore: GuideStore,
  selector: (guide: Guide) => Value,
): Value {
  return useSyncExternalStore(guideStore.subscribe, () => selector(guideStore.getState()));
}
