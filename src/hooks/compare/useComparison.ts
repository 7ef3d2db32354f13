import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { NO_ZOOM, type Zoom } from './zoom';

/** How a comparison is being looked at. It lives on the UI thread, so changing it renders nothing. */
export interface Comparison {
  divider: SharedValue<number>;
  /** Where the divider last came to rest, or is gliding to. Null until the reveal. */
  resting: SharedValue<number | null>;
  zoom: SharedValue<Zoom>;
  /** The whole "before" shows, wherever the divider is. */
  peeking: SharedValue<boolean>;
}

export function useComparison(): Comparison {
  const divider = useSharedValue(1);
  const resting = useSharedValue<number | null>(null);
  const zoom = useSharedValue(NO_ZOOM);
  const peeking = useSharedValue(false);
  return useMemo(() => ({ divider, resting, zoom, peeking }), [divider, resting, zoom, peeking]);
}
