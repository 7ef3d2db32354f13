import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { compare } from '../../config/compare';
import { colors, duration, radius, space } from '../../config/theme';
import { Icon, layout, Text, Touchable } from '../kit';
import { screenReaderPress } from './screenReaderPress';

interface HoldToExitProps {
  onExit(): void;
}

/** A stray tap does nothing, so a patient cannot land among other people's records. */
export function HoldToExit({ onExit }: HoldToExitProps): ReactElement {
  const { t } = useTranslation();
  const held = useSharedValue(0);
  const progress = useAnimatedStyle(() => ({ transform: [{ scaleX: held.get() }] }));
  // The bar tells how long is left, so it runs under reduced motion too.
  const fillTo = (share: number, ms: number): void =>
    held.set(
      withTiming(share, { duration: ms, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );

  return (
    <Touchable
      aria-label={t('compare.holdToExit')}
      delayLongPress={compare.exitHoldMs}
      onPressIn={() => fillTo(1, compare.exitHoldMs)}
      onPressOut={() => fillTo(0, duration.quick)}
      onLongPress={() => onExit()}
      {...screenReaderPress(t('compare.exit'), onExit)}
      style={[layout.row, styles.pill]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.progress, progress]} />
      <Icon name="lock-outline" color="textSoft" />
      <Text variant="label" color="textSoft" style={styles.label}>
        {t('compare.holdToExit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceStrong,
  },
  progress: { transformOrigin: 'left', backgroundColor: colors.lineStrong },
  label: { flexShrink: 1 },
});
