import {
  standardFraming,
  ZONE_CODES,
  ZONES,
  type Choice,
  type FacePhoto,
  type Point,
  type Region,
  type Size,
  type ZoneCode,
  type ZonePolygons,
} from '@semblante/domain';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { zoneShadow, zoneStyles } from '../../config/zones';

interface ZoneOverlayProps {
  photo: FacePhoto;
  polygons: ZonePolygons;
  selections: readonly Choice[];
  /** The region whose procedure sheet is open. */
  activeRegion?: Region | null;
}

function buildPathData(polygon: readonly Point[], { width, height }: Size): string {
  const points = polygon.map(({ x, y }) => `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`);
  return `M${points.join('L')}Z`;
}

/** Draws the zone polygons. Render it as a child of the frontal `FramedPhoto`. */
export const ZoneOverlay = memo(function ZoneOverlay({
  photo,
  polygons,
  selections,
  activeRegion,
}: ZoneOverlayProps): ReactElement {
  const { width, height } = photo;
  const paths = useMemo(
    () => ZONE_CODES.map(code => buildPathData(polygons[code], { width, height })),
    [polygons, width, height],
  );

  const framing = standardFraming(photo);
  const frameHeight = framing.height * height;
  const viewBox = [framing.x * width, framing.y * height, framing.width * width, frameHeight];

  const getZoneState = (code: ZoneCode): keyof typeof zoneStyles => {
    if (selections.some(({ zoneCode }) => zoneCode === code)) return 'selected';
    return ZONES[code].region === activeRegion ? 'active' : 'default';
  };

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%" viewBox={viewBox.join(' ')}>
        <Path
          d={paths.join('')}
          fill="none"
          stroke={zoneShadow.stroke}
          strokeWidth={zoneShadow.strokeRatio * frameHeight}
          strokeLinejoin="round"
        />
        {ZONE_CODES.map((code, index) => {
          const { fill, stroke, strokeRatio } = zoneStyles[getZoneState(code)];
          return (
            <Path
              key={code}
              testID={`zone-${code}`}
              d={paths[index]}
              fill={fill}
              stroke={stroke}
              strokeWidth={strokeRatio * frameHeight}
              strokeLinejoin="round"
            />
          );
        })}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
