import type { Size } from '@semblante/domain';
import type { ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Fit } from '../../hooks/compare/fit';
import type { Layer } from '../../hooks/compare/useDecodedPair';
import { placePhoto, type Zoom } from '../../hooks/compare/zoom';

interface PhotoPlaneProps {
  /** The frontal photo's size in pixels. Both sides take it, whatever their own resolution. */
  pixels: Size;
  fit: Fit;
  zoom: SharedValue<Zoom>;
  layers: Layer[];
}

/**
 * Both phones decode a picture no larger than its view, which would blur the zoom. Android is told
 * not to; for iOS the view is laid out at the photo's full size and scaled down by a transform.
 */
export function PhotoPlane({ pixels, fit, zoom, layers }: PhotoPlaneProps): ReactElement {
  const width = Math.ceil(pixels.width / PixelRatio.get());
  const height = Math.ceil(pixels.height / PixelRatio.get());

  const placement = useAnimatedStyle(() => {
    const placed = placePhoto(fit, zoom.get());
    return {
      transform: [
        { translateX: placed.x + (placed.width - width) / 2 },
        { translateY: placed.y + (placed.height - height) / 2 },
        { scaleX: placed.width / width },
        { scaleY: placed.height / height },
      ],
    };
  });

  return (
    <Animated.View style={[styles.corner, { width, height }, placement]}>
      {layers.map(({ uri, shown, onLoad, onError }) => (
        <Image
          key={uri}
          source={{ uri }}
          resizeMode="stretch"
          resizeMethod="none"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          onLoad={onLoad}
          onError={onError}
          style={[styles.corner, { width, height }, !shown && styles.hidden]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, left: 0 },
  hidden: { opacity: 0 },
});
