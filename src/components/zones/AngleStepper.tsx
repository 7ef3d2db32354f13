import type { Angle } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { colors, radius, size, space } from '../../config/theme';
import { zoneSize } from '../../config/zones';
import { layout, RoundButton, Text } from '../kit';

interface AngleStepperProps {
  angles: readonly Angle[];
  activeIndex: number;
  onStep(offset: number): void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Labels the active angle, and changes it by button or screen reader instead of by drag. */
export function AngleStepper({ angles, activeIndex, onStep }: AngleStepperProps): ReactElement {
  const { t } = useTranslation();
  const angleName = t(`catalog.angles.${angles[activeIndex]}`);

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    if (nativeEvent.actionName === 'increment') onStep(1);
    if (nativeEvent.actionName === 'decrement') onStep(-1);
  };

  return (
    <View style={styles.container}>
      <RoundButton
        icon="chevron-left"
        label={t('zones.rotate.previous')}
        disabled={activeIndex === 0}
        onPress={() => onStep(-1)}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('zones.rotate.label')}
        aria-valuemin={1}
        aria-valuemax={angles.length}
        aria-valuenow={activeIndex + 1}
        aria-valuetext={angleName}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[layout.center, styles.label]}
      >
        <Text variant="label" centered>
          {angleName}
        </Text>
        <View style={styles.dots}>
          {angles.map((angle, index) => (
            <View key={angle} style={[styles.dot, index === activeIndex && styles.activeDot]} />
          ))}
        </View>
      </View>
      <RoundButton
        icon="chevron-right"
        label={t('zones.rotate.next')}
        disabled={activeIndex === angles.length - 1}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  label: {
    flexShrink: 1,
    width: zoneSize.angleLabel,
    minHeight: size.touch,
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.glass,
  },
  dots: { flexDirection: 'row', gap: space.xs },
  dot: {
    width: zoneSize.angleDot,
    height: zoneSize.angleDot,
    borderRadius: radius.pill,
    backgroundColor: colors.lineStrong,
  },
  activeDot: { width: 3 * zoneSize.angleDot, backgroundColor: colors.accent },
});
