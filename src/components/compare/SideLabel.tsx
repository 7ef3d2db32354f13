import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radius, space } from '../../config/theme';
import { labelOpacity } from '../../hooks/compare/divider';
import type { Comparison } from '../../hooks/compare/useComparison';
import { Text } from '../kit';

interface SideLabelProps {
  side: 'before' | 'after';
  comparison: Comparison;
  width: number;
  top: number;
}

export function SideLabel({ side, comparison, width, top }: SideLabelProps): ReactElement {
  const { t } = useTranslation();
  const { divider, peeking } = comparison;
  const opacityStyle = useAnimatedStyle(() => {
    const beforeFraction = peeking.get() ? 1 : divider.get();
    return {
      opacity: labelOpacity(side === 'before' ? beforeFraction : 1 - beforeFraction, width),
    };
  });

  return (
    <Animated.View
      testID={`comparison-label-${side}`}
      aria-hidden
      style={[styles.label, styles[side], { top }, opacityStyle]}
    >
      <Text variant="label">{t(`compare.${side}`)}</Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.glass,
  },
  before: { left: space.lg },
  after: { right: space.lg },
});
