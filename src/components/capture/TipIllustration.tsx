import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { captureTheme } from '../../config/captureTheme';
import { colors, radius, size, space } from '../../config/theme';
import { Icon, layout } from '../kit';
import type { TipPath } from './tipPaths';

const { strokeWidth, fillOpacity, badgeSize } = captureTheme.tip;
/** The region of the head paths' view box from the crown to the shoulders. */
const CROP = { x: 12, y: 22, width: 276, height: 322 };

interface TipIllustrationProps {
  paths: TipPath[];
  isCorrect: boolean;
}

export function TipIllustration({ paths, isCorrect }: TipIllustrationProps): ReactElement {
  const color = isCorrect ? colors.mint : colors.danger;
  const variantProps: Record<TipPath['variant'], PathProps> = {
    outline: { stroke: colors.textSoft },
    highlight: { stroke: color },
    dashed: { stroke: color, strokeDasharray: [strokeWidth * 2, strokeWidth * 3] },
    fill: { fill: color, fillOpacity },
  };
  return (
    <View aria-hidden style={styles.tile}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${CROP.x} ${CROP.y} ${CROP.width} ${CROP.height}`}
        style={StyleSheet.absoluteFill}
      >
        {paths.map(({ d, variant, transform, scale = 1 }, index) => (
          <Path
            key={index}
            d={d}
            transform={transform}
            fill="none"
            strokeWidth={strokeWidth / scale}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...variantProps[variant]}
          />
        ))}
      </Svg>
      <View style={[layout.center, styles.badge, { backgroundColor: color }]}>
        <Icon name={isCorrect ? 'check' : 'close'} color="onAccent" size={size.iconSmall} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    aspectRatio: CROP.width / CROP.height,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    width: badgeSize,
    height: badgeSize,
    borderRadius: radius.pill,
  },
});
