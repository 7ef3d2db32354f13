import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { compare } from '../../config/compare';
import { colors, radius } from '../../config/theme';
import { handleX } from '../../hooks/compare/divider';
import type { Comparison } from '../../hooks/compare/useComparison';
import { Icon, layout } from '../kit';

interface AfterOverlayProps {
  comparison: Comparison;
  width: number;
  handleTop: number;
  /** When false, `children` stay mounted so that the image can decode. */
  visible: boolean;
  children: ReactNode;
}

/**
 * The divider and everything to its right. The clip view and its content translate in opposite
 * directions, so a drag updates two transforms and triggers no layout.
 */
export function AfterOverlay({
  comparison,
  width,
  handleTop,
  visible,
  children,
}: AfterOverlayProps): ReactElement {
  const { divider, peeking } = comparison;
  const pixelRatio = PixelRatio.get();

  // Rounded to a physical pixel, so that the two translations cancel without resampling the image.
  const getOffsetX = (fraction: number): number => {
    'worklet';
    return Math.round(fraction * width * pixelRatio) / pixelRatio;
  };
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getOffsetX(divider.get()) }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -getOffsetX(divider.get()) }],
  }));

  // Zero except near the edges, so `handleStyle` is not recomputed during most of a drag.
  const handleOffset = useDerivedValue(() => handleX(divider.get(), width) - divider.get() * width);
  const handleStyle = useAnimatedStyle(() => ({ transform: [{ translateX: handleOffset.get() }] }));
  const opacityStyle = useAnimatedStyle(() => ({ opacity: visible && !peeking.get() ? 1 : 0 }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      <Animated.View testID="comparison-clip" style={[StyleSheet.absoluteFill, clipStyle]}>
        <View style={[StyleSheet.absoluteFill, styles.clip]}>
          <Animated.View
            testID="comparison-clip-content"
            style={[StyleSheet.absoluteFill, contentStyle]}
          >
            {children}
          </Animated.View>
        </View>
        <View testID="comparison-divider" style={styles.line} />
        <Animated.View
          testID="comparison-handle"
          style={[layout.center, styles.handle, { top: handleTop }, handleStyle]}
        >
          <Icon name="unfold-more-vertical" color="onAccent" />
        </Animated.View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -compare.line / 2,
    width: compare.line,
    backgroundColor: colors.text,
    // Keeps the line visible against a white wall.
    boxShadow: `0 0 2px ${colors.scrim}`,
  },
  handle: {
    position: 'absolute',
    left: -compare.handle / 2,
    width: compare.handle,
    height: compare.handle,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.scrim,
    backgroundColor: colors.text,
  },
});
