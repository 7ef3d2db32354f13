import { watermarkBox, type FacePhoto } from '@semblante/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { colors, radius, space } from '../../config/theme';
import { needsSimulationLabel } from '../../hooks/compare/divider';
import type { Fit } from '../../hooks/compare/fit';
import type { Comparison } from '../../hooks/compare/useComparison';
import { NO_ZOOM, placeBox } from '../../hooks/compare/zoom';
import { layout, Text } from '../kit';

interface SimulationLabelProps {
  photo: FacePhoto;
  fit: Fit;
  comparison: Comparison;
}

/**
 * Stands in for the picture's own watermark whenever the divider, the zoom or the screen's edge
 * cuts it. It lies on the mark's place, so that half a mark never shows beside it.
 */
export function SimulationLabel({ photo, fit, comparison }: SimulationLabelProps): ReactElement {
  const { t } = useTranslation();
  const { divider, zoom, peeking } = comparison;
  const { viewport } = fit;
  const mark = useMemo(() => watermarkBox(photo), [photo]);
  const placedMark = useDerivedValue(() => placeBox(fit, zoom.get(), mark));
  const visibility = useAnimatedStyle(() => {
    const needed = needsSimulationLabel(placedMark.get(), divider.get(), viewport);
    return { opacity: needed && !peeking.get() ? 1 : 0 };
  });

  const { x, y, width, height } = placeBox(fit, NO_ZOOM, mark);
  const right = Math.max(0, viewport.width - x - width);
  const bottom = Math.max(0, viewport.height - y - height);
  const overMark = {
    right,
    bottom,
    minWidth: viewport.width - x - right,
    minHeight: viewport.height - y - bottom,
  };
  const place = overMark.minWidth > 0 && overMark.minHeight > 0 ? overMark : styles.corner;

  return (
    <Animated.View
      testID="comparison-label-simulation"
      style={[
        layout.center,
        styles.label,
        place,
        place.right === 0 && styles.flushRight,
        place.bottom === 0 && styles.flushBottom,
        visibility,
      ]}
    >
      <Text variant="label">{t('compare.simulation')}</Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    maxWidth: '75%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.ground,
  },
  corner: { right: space.lg, bottom: space.lg },
  flushRight: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  flushBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
