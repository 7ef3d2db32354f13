import { getAutoCaptureProgress, isShutterEnabled } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { captureTheme } from '../../config/captureTheme';
import { colors, radius } from '../../config/theme';
import { useGuideSelector, type GuideStore } from '../../hooks/capture/guideStore';
import { useAnimatedGuideValue } from '../../hooks/capture/useAnimatedGuideValue';
import { layout, Touchable } from '../kit';
import { AccentGradient } from '../kit/AccentGradient';

const { size, ringWidth, discSize, animationMs } = captureTheme.shutter;
const RING_PROPS = {
  cx: size / 2,
  cy: size / 2,
  r: (size - ringWidth) / 2,
  strokeWidth: ringWidth,
  fill: 'none',
};
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ShutterButtonProps {
  guideStore: GuideStore;
  /** Whether the ring shows the auto-capture progress. */
  showsProgress: boolean;
  busy: boolean;
  onPress(): void;
}

export function ShutterButton({
  guideStore,
  showsProgress,
  busy,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useGuideSelector(guideStore, isShutterEnabled);
  const progress = useAnimatedGuideValue(guideStore, getAutoCaptureProgress, animationMs);
  const progressProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_CIRCUMFERENCE * (1 - progress.get()),
  }));

  return (
    <Touchable
      aria-label={t('capture.shutter')}
      aria-busy={busy}
      disabled={!isEnabled}
      style={[layout.center, styles.button]}
      onPress={() => onPress()}
    >
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={size} height={size}>
          <Circle {...RING_PROPS} stroke={colors.lineStrong} />
          {showsProgress && (
            <AnimatedCircle
              {...RING_PROPS}
              stroke={colors.mint}
              strokeDasharray={RING_CIRCUMFERENCE}
              animatedProps={progressProps}
            />
          )}
        </Svg>
      </View>
      <View style={[layout.center, styles.disc]}>
        {isEnabled && <AccentGradient />}
        {busy && <ActivityIndicator aria-hidden color={colors.onAccent} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: size, height: size },
  // An SVG circle's stroke starts at its rightmost point; the rotation moves that to the top.
  ring: { transform: [{ rotate: '-90deg' }] },
  disc: {
    width: discSize,
    height: discSize,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.lineStrong,
  },
});
