import {
  FRAME_ASPECT,
  FRAMED_FACE,
  standardFraming,
  zoneAt,
  ZONES,
  type Box,
  type Choice,
  type Point,
  type Region,
  type Size,
} from '@semblante/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { size } from '../../config/theme';
import { useZonePolygons } from '../../hooks/zones/useZonePolygons';
import type { CaptureView } from '../../types/session';
import { FramedPhoto } from '../photo/FramedPhoto';
import { ZoneOverlay } from './ZoneOverlay';

interface ZoneMapProps {
  frontal: CaptureView;
  selections: readonly Choice[];
  activeRegion: Region | null;
  viewport: Size;
  onPressRegion(region: Region): void;
}

/** The minimum visible fraction of the standard frame. The rest is cropped to enlarge the zones. */
const MIN_VISIBLE = { width: 0.72, height: 0.68 };
const HIT_SLOP = size.touch / 2;
/** The default of 500 ms would ignore a slow press. */
const MAX_TAP_DURATION_MS = 5000;

/** Returns the bounds of the standard frame in `viewport` coordinates, centered on the face. */
function getFrameBounds(viewport: Size): Box {
  const width = Math.min(
    viewport.width / MIN_VISIBLE.width,
    (viewport.height / MIN_VISIBLE.height) * FRAME_ASPECT,
  );
  const height = width / FRAME_ASPECT;
  return {
    x: (viewport.width - width) / 2,
    y: viewport.height / 2 - height * FRAMED_FACE.centerY,
    width,
    height,
  };
}

/** The frontal photo, zoomed to the face, with tappable zones. */
export function ZoneMap({
  frontal,
  selections,
  activeRegion,
  viewport,
  onPressRegion,
}: ZoneMapProps): ReactElement {
  const polygons = useZonePolygons(frontal);
  const frame = getFrameBounds(viewport);

  const handleTap = (tap: Point): void => {
    if (!polygons) return;
    const framing = standardFraming(frontal);
    const imageSize = { width: frame.width / framing.width, height: frame.height / framing.height };
    const normalizedPoint = {
      x: framing.x + (tap.x - frame.x) / imageSize.width,
      y: framing.y + (tap.y - frame.y) / imageSize.height,
    };
    const zoneCode = zoneAt(polygons, normalizedPoint, imageSize, HIT_SLOP);
    if (zoneCode) onPressRegion(ZONES[zoneCode].region);
  };

  const tapGesture = useTapGesture({
    enabled: polygons !== null,
    runOnJS: true,
    maxDuration: MAX_TAP_DURATION_MS,
    maxDistance: HIT_SLOP,
    onActivate: handleTap,
  });

  return (
    <GestureDetector gesture={tapGesture}>
      <View collapsable={false} style={[viewport, styles.container]}>
        <FramedPhoto
          capture={frontal}
          variant="photo"
          style={{ position: 'absolute', left: frame.x, top: frame.y, width: frame.width }}
        >
          <ZoneOverlay photo={frontal} selections={selections} activeRegion={activeRegion} />
        </FramedPhoto>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
