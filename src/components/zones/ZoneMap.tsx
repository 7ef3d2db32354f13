import {
  boundsOf,
  standardFraming,
  zoneAt,
  ZONES,
  zonesOfRegion,
  type Choice,
  type Point,
  type Region,
  type Size,
  type ZonePolygons,
} from '@semblante/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { duration, size } from '../../config/theme';
import type { CaptureView } from '../../types/session';
import { FramedPhoto } from '../photo/FramedPhoto';
import { getScrollOffset, getZoneMapFrame } from './photoLayout';
import { ZoneOverlay } from './ZoneOverlay';

interface ZoneMapProps {
  frontal: CaptureView;
  polygons: ZonePolygons | null;
  selections: readonly Choice[];
  activeRegion: Region | null;
  viewport: Size;
  /** The height of `viewport` that the procedure sheet covers. `activeRegion` scrolls above it. */
  bottomInset: number;
  onPressRegion(region: Region): void;
}

const HIT_SLOP = size.touch / 2;
/** The default of 500 ms would ignore a slow press. */
const MAX_TAP_DURATION_MS = 5000;

/** The frontal photo, zoomed to the face, with tappable zones. */
export function ZoneMap({
  frontal,
  polygons,
  selections,
  activeRegion,
  viewport,
  bottomInset,
  onPressRegion,
}: ZoneMapProps): ReactElement {
  const frame = getZoneMapFrame(viewport);
  const framing = standardFraming(frontal);
  const imageSize = { width: frame.width / framing.width, height: frame.height / framing.height };

  const handleTap = (framePoint: Point): void => {
    if (!polygons) return;
    const normalizedPoint = {
      x: framing.x + framePoint.x / imageSize.width,
      y: framing.y + framePoint.y / imageSize.height,
    };
    const zoneCode = zoneAt(polygons, normalizedPoint, imageSize, HIT_SLOP);
    if (zoneCode) onPressRegion(ZONES[zoneCode].region);
  };
  const tapGesture = useTapGesture({
    testID: 'zone-tap',
    runOnJS: true,
    maxDuration: MAX_TAP_DURATION_MS,
    maxDistance: HIT_SLOP,
    onActivate: handleTap,
  });

  const getActiveRegionOffset = (): number => {
    if (!polygons || !activeRegion) return 0;
    const normalizedPoints = zonesOfRegion(activeRegion).flatMap(zone => polygons[zone.code]);
    const viewportPoints = normalizedPoints.map(({ x, y }) => ({
      x: frame.x + (x - framing.x) * imageSize.width,
      y: frame.y + (y - framing.y) * imageSize.height,
    }));
    return getScrollOffset(boundsOf(viewportPoints), viewport, bottomInset);
  };
  const scrollOffset = getActiveRegionOffset();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-scrollOffset, { duration: duration.calm }) }],
  }));

  return (
    <View style={[viewport, styles.container]}>
      <Animated.View style={[{ left: frame.x, top: frame.y, width: frame.width }, scrollStyle]}>
        <FramedPhoto capture={frontal} variant="photo">
          {/* A child of FramedPhoto, so that it never intercepts the retry button's press. */}
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} style={{ width: frame.width, height: frame.height }}>
              {polygons && (
                <ZoneOverlay
                  photo={frontal}
                  polygons={polygons}
                  selections={selections}
                  activeRegion={activeRegion}
                />
              )}
            </View>
          </GestureDetector>
        </FramedPhoto>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
