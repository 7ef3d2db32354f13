import { FRAME_ASPECT, ROTATION_ORDER, type Choice, type Size } from '@semblante/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors } from '../../config/theme';
import { useRotation } from '../../hooks/zones/useRotation';
import { useZonePolygons } from '../../hooks/zones/useZonePolygons';
import type { SessionView } from '../../types/session';
import { FramedPhoto } from '../photo/FramedPhoto';
import { AngleStepper } from './AngleStepper';
import { getRotatePhotoStyle } from './photoLayout';
import { RotateLayer } from './RotateLayer';
import { ZoneOverlay } from './ZoneOverlay';

interface RotateViewProps {
  captures: SessionView['captures'];
  selections: readonly Choice[];
  /** The size to fill. Defaults to the parent's width at a 3:4 ratio. */
  viewport?: Size;
  style?: StyleProp<ViewStyle>;
}

/** A simulated 3D view: a horizontal drag cross-fades through the captured angles. */
export function RotateView({
  captures,
  selections,
  viewport,
  style,
}: RotateViewProps): ReactElement {
  const photos = ROTATION_ORDER.flatMap(angle => captures[angle] ?? []);
  const angles = photos.map(photo => photo.angle);
  const initialIndex = Math.max(0, angles.indexOf('frontal'));
  const { position, activeIndex, gesture, stepAngle } = useRotation(photos.length, initialIndex);
  const polygons = useZonePolygons(captures.frontal);
  const photoStyle = viewport ? getRotatePhotoStyle(viewport) : styles.fullWidth;

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="rotate-view"
        collapsable={false}
        style={[styles.container, viewport ?? styles.fullWidth, style]}
      >
        {photos.map((photo, index) => (
          <RotateLayer
            key={photo.angle}
            index={index}
            position={position}
            isActive={index === activeIndex}
          >
            <FramedPhoto capture={photo} variant="photo" style={photoStyle}>
              {photo.angle === 'frontal' && polygons && (
                <ZoneOverlay photo={photo} polygons={polygons} selections={selections} />
              )}
            </FramedPhoto>
          </RotateLayer>
        ))}
        {photos.length > 1 && (
          <AngleStepper angles={angles} activeIndex={activeIndex} onStep={stepAngle} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: colors.photoGround },
  fullWidth: { width: '100%', aspectRatio: FRAME_ASPECT },
});
