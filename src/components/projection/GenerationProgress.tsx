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
import { colors, radius, space } from '../../config/theme';
import { StatusMessage } from './StatusMessage';

/** The server reports no progress, so the bar is time-based and completes at the timeout. */
export function GenerationProgress(): ReactElement {
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: LIMITS.generationMs,
        easing: Easing.out(Easing.exp),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);

  return (
    <StatusMessage
      icon="face-woman-shimmer-outline"
      tone="accent"
      title={t('projection.generating')}
      message={t('projection.generatingNote')}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('projection.generating')}
        style={styles.track}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.bar, progressStyle]} />
      </View>
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  bar: { transformOrigin: 'left', backgroundColor: colors.accent },
});
