import { withTiming } from 'react-native-reanimated';
import { duration } from '../../config/theme';
import type { Fit } from './fit';
import type { Comparison } from './useComparison';
import { settleZoom, type Zoom } from './zoom';

const GLIDE_MS = duration.calm;

// Under the system's reduced motion, `withTiming` jumps to its end.

export function glideDivider({ divider, resting }: Comparison, to: number, ms?: number): void {
  'worklet';
  resting.set(to);
  divider.set(withTiming(to, { duration: ms ?? GLIDE_MS }));
}

export function glideZoom({ zoom }: Comparison, fit: Fit, to: Zoom): void {
  'worklet';
  zoom.set(settleZoom(fit, zoom.get()));
  zoom.set(withTiming(to, { duration: GLIDE_MS }));
}
