import { watermarkBox, type Box, type FacePhoto } from '@semblante/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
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

/** Covers the visible part of the unzoomed `watermark`, so that no clipped text shows beside it. */
function getPositionStyle(fit: Fit, watermark: Box): StyleProp<ViewStyle> {
  const { viewport } = fit;
  const { x, y, width, height } = placeBox(fit, NO_ZOOM, watermark);
  if (x >= viewport.width || y >= viewport.height) return styles.defaultPosition;
  const right = Math.max(0, viewport.width - x - width);
  const bottom = Math.max(0, viewport.height - y - height);
  return [
    {
      right,
      bottom,
      minWidth: viewport.width - x - right,
      minHeight: viewport.height - y - bottom,
    },
    right === 0 && styles.atRightEdge,
    bottom === 0 && styles.atBottomEdge,
  ];
}

/** Replaces the image's watermark whenever the divider, the zoom or the viewport clips it. */
export function SimulationLabel({ photo, fit, comparison }: SimulationLabelProps): ReactElement {
  const { t } = useTranslation();
  const { divider, zoom, peeking } = comparison;
  const { viewport } = fit;
  const watermark = useMemo(() => watermarkBox(photo), [photo]);
  const watermarkInViewport = useDerivedValue(() => placeBox(fit, zoom.get(), watermark));
  const opacityStyle = useAnimatedStyle(() => {
    const isRequired = needsSimulationLabel(watermarkInViewport.get(), divider.get(), viewport);
    return { opacity: isRequired && !peeking.get() ? 1 : 0 };
  });

  return (
    <Animated.View
      testID="comparison-label-simulation"
      style={[layout.center, styles.label, getPositionStyle(fit, watermark), opacityStyle]}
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
  defaultPosition: { right: space.lg, bottom: space.lg },
  atRightEdge: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  atBottomEdge: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
