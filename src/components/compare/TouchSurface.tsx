import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Fit } from '../../hooks/compare/fit';
import { useAdjustableDivider } from '../../hooks/compare/useAdjustableDivider';
import type { Comparison } from '../../hooks/compare/useComparison';
import { useComparisonGesture } from '../../hooks/compare/useComparisonGesture';

interface TouchSurfaceProps {
  comparison: Comparison;
  fit: Fit;
  inScrollView: boolean;
}

/** What fingers, keys and screen readers work. It never moves, so touches need no conversion. */
export function TouchSurface({ comparison, fit, inScrollView }: TouchSurfaceProps): ReactElement {
  const gesture = useComparisonGesture(comparison, fit, inScrollView);
  const adjustable = useAdjustableDivider(comparison);
  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture} touchAction={inScrollView ? 'pan-y' : 'none'}>
        <Animated.View {...adjustable} style={fit.viewport} />
      </GestureDetector>
    </View>
  );
}
