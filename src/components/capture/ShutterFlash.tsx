import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { captureTheme } from '../../config/captureTheme';
import { colors, duration } from '../../config/theme';

interface ShutterFlashProps {
  isCapturing: boolean;
}

/** Briefly dims the preview when `isCapturing` becomes true. */
export function ShutterFlash({ isCapturing }: ShutterFlashProps): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => {
    if (!isCapturing) return;
    opacity.set(captureTheme.flashOpacity);
    opacity.set(withTiming(0, { duration: duration.calm }));
  }, [isCapturing, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.overlay, animatedStyle]} />;
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.photoGround },
});
