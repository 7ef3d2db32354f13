import { LIMITS } from '@semblante/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { compare } from '../../config/compare';
import { colors, radius, space } from '../../config/theme';
import { StateView } from '../kit';

/** The server reports no progress, so the bar follows the clock and fills at the time limit. */
export function GenerationProgress(): ReactElement {
  const { t } = useTranslation();
  const filled = useSharedValue(0);
  const growth = useAnimatedStyle(() => ({ transform: [{ scaleX: filled.get() }] }));

  useEffect(() => {
    filled.set(
      withTiming(1, {
        duration: LIMITS.generationMs,
        easing: Easing.out(Easing.exp),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [filled]);

  return (
    <StateView
      icon="face-woman-shimmer-outline"
      title={t('projection.generating')}
      message={t('projection.generatingNote')}
    >
      <View role="progressbar" aria-label={t('projection.generating')} style={styles.track}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.bar, growth]} />
      </View>
    </StateView>
  );
}

const styles = StyleSheet.create({
  track: {
    width: compare.progressBar,
    height: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  bar: { transformOrigin: 'left', backgroundColor: colors.accent },
});
