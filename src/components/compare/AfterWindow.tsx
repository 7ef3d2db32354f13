import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { compare } from '../../config/compare';
import { colors, radius, size, space } from '../../config/theme';
import { handleX } from '../../hooks/compare/divider';
import type { Comparison } from '../../hooks/compare/useComparison';
import { Icon, layout } from '../kit';
import { ownLayer } from './layers';

interface AfterWindowProps {
  comparison: Comparison;
  width: number;
  /** Closed, it keeps its picture mounted, so that the picture can decode. */
  open: boolean;
  children: ReactNode;
}

/**
 * Everything right of the divider. A clipping box slides one way and its picture slides back, so a
 * drag changes two transforms and lays nothing out.
 */
export function AfterWindow({ comparison, width, open, children }: AfterWindowProps): ReactElement {
  const { divider, peeking } = comparison;
  const density = PixelRatio.get();
  // On a whole pixel, the two slides cancel exactly and the picture is never resampled.
  const edge = useDerivedValue(() => Math.round(divider.get() * width * density) / density);
  const handleShift = useDerivedValue(() => handleX(divider.get(), width) - divider.get() * width);

  const visibility = useAnimatedStyle(() => ({ opacity: open && !peeking.get() ? 1 : 0 }));
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: edge.get() }] }));
  const slideBack = useAnimatedStyle(() => ({ transform: [{ translateX: -edge.get() }] }));
  const keepInReach = useAnimatedStyle(() => ({ transform: [{ translateX: handleShift.get() }] }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, visibility]}>
      <Animated.View style={[StyleSheet.absoluteFill, ownLayer, slide]}>
        <View style={[StyleSheet.absoluteFill, styles.clip]}>
          <Animated.View style={[StyleSheet.absoluteFill, ownLayer, slideBack]}>
            {children}
          </Animated.View>
        </View>
        <View testID="comparison-divider" style={styles.line} />
        <Animated.View
          testID="comparison-handle"
          style={[layout.center, styles.handle, ownLayer, keepInReach]}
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
  },
  // Low, where it covers the neck and not the face, and just above the corner controls.
  handle: {
    position: 'absolute',
    left: -compare.handle / 2,
    bottom: size.touch + space.lg,
    width: compare.handle,
    height: compare.handle,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.scrim,
    backgroundColor: colors.text,
  },
});
