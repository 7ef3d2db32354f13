import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { layout } from '../kit';

interface RotateLayerProps {
  index: number;
  position: SharedValue<number>;
  isActive: boolean;
  children: ReactNode;
}

/** While `position` is within this distance of an index, only that layer is visible. */
const FADE_MARGIN = 0.2;

/** Fades in over the previous layer, which stays opaque so that the background never shows. */
export function RotateLayer({
  index,
  position,
  isActive,
  children,
}: RotateLayerProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const isCovered = position.get() >= index + 1;
    if (isCovered) return { opacity: 0 };
    const fadeRange = [index - 1 + FADE_MARGIN, index - FADE_MARGIN];
    return { opacity: interpolate(position.get(), fadeRange, [0, 1], 'clamp') };
  });
  return (
    <Animated.View
      aria-hidden={!isActive}
      testID="rotate-layer"
      // Otherwise Android fades the photo and its black background separately, darkening the blend.
      needsOffscreenAlphaCompositing
      renderToHardwareTextureAndroid
      style={[StyleSheet.absoluteFill, layout.center, !isActive && styles.inactive, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
});
