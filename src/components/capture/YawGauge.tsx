import { isShutterEnabled, YAW_WINDOWS, type Aim, type Guide } from '@semblante/domain';
import clamp from 'lodash-es/clamp';
import range from 'lodash-es/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { captureTheme } from '../../config/captureTheme';
import { colors, radius, space } from '../../config/theme';
import { useGuideSelector, type GuideStore } from '../../hooks/capture/guideStore';
import { useAnimatedGuideValue } from '../../hooks/capture/useAnimatedGuideValue';
import { useFormat } from '../../hooks/useFormat';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { Text } from '../kit';

const { gauge } = captureTheme;

const MAX_YAW_DEG = 95;
const TICKS_DEG = range(-90, MAX_YAW_DEG, 5);
const MAJOR_TICK_INTERVAL_DEG = 45;

function clampYaw(yawDeg: number): number {
  return clamp(yawDeg, -MAX_YAW_DEG, MAX_YAW_DEG);
}

function selectNeedleYaw({ face }: Guide): number | null {
  return face ? clampYaw(face.yawDeg) : null;
}

function selectReadoutYaw({ face }: Guide): number | null {
  return face ? Math.round(Math.abs(face.yawDeg)) : null;
}

interface YawGaugeProps {
  guideStore: GuideStore;
  aim: Aim;
}

/** A yaw scale that marks the step's window and target. The needle moves with the nose. */
export function YawGauge({ guideStore, aim }: YawGaugeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [measuredSize, onLayout] = useMeasuredSize();
  const width = measuredSize?.width ?? 0;
  const pointsPerDegree = Math.max(width - space.xs, 0) / (2 * MAX_YAW_DEG);
  const getOffsetX = (yawDeg: number): number => width / 2 + clampYaw(yawDeg) * pointsPerDegree;

  const needleYaw = useAnimatedGuideValue(guideStore, selectNeedleYaw, gauge.animationMs);
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: needleYaw.get() * pointsPerDegree }],
  }));

  const { min, max } = YAW_WINDOWS[aim.angle];
  const tickPaths = TICKS_DEG.filter(tickDeg => tickDeg < min || tickDeg > max).map(tickDeg => {
    const isMajor = tickDeg % MAJOR_TICK_INTERVAL_DEG === 0;
    const length = isMajor ? gauge.majorTickLength : gauge.tickLength;
    return `M${getOffsetX(tickDeg)} ${(gauge.height - length) / 2} v${length}`;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('capture.gauge', { target: format.degrees(Math.abs(aim.yawDeg)) })}
      style={styles.gauge}
      onLayout={onLayout}
    >
      <Svg width={width} height={gauge.height} style={styles.scale}>
        <Path d={tickPaths.join(' ')} stroke={colors.lineStrong} strokeLinecap="round" />
        <Rect
          x={getOffsetX(min)}
          y={space.xxs}
          width={getOffsetX(max) - getOffsetX(min)}
          height={gauge.height - space.xs}
          rx={gauge.tickLength}
          fill={colors.mintWash}
          stroke={colors.mint}
        />
        <Circle
          cx={getOffsetX(aim.yawDeg)}
          cy={gauge.height / 2}
          r={gauge.targetRadius}
          fill={colors.mint}
        />
      </Svg>
      <Animated.View style={[styles.needle, needleStyle]}>
        <Needle guideStore={guideStore} />
      </Animated.View>
    </View>
  );
}

function Needle({ guideStore }: Pick<YawGaugeProps, 'guideStore'>): ReactElement | null {
  const format = useFormat();
  const readoutYawDeg = useGuideSelector(guideStore, selectReadoutYaw);
  const isInWindow = useGuideSelector(guideStore, isShutterEnabled);
  if (readoutYawDeg === null) return null;

  const color = isInWindow ? 'mint' : 'amber';
  return (
    <>
      <Text variant="label" color={color} maxFontSizeMultiplier={1}>
        {format.degrees(readoutYawDeg)}
      </Text>
      <View style={[styles.pointer, { backgroundColor: colors[color] }]} />
    </>
  );
}

const styles = StyleSheet.create({
  gauge: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scale: { position: 'absolute', left: 0, bottom: 0 },
  needle: { width: gauge.readoutWidth, alignItems: 'center' },
  pointer: { width: gauge.needleWidth, height: gauge.height, borderRadius: radius.pill },
});
