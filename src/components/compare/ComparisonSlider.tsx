import { boundsOf, type FacePhoto, type Point } from '@semblante/domain';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { compare } from '../../config/compare';
import { colors, space } from '../../config/theme';
import { MIDDLE } from '../../hooks/compare/divider';
import { fitPhoto } from '../../hooks/compare/fit';
import { glideDivider, glideZoom } from '../../hooks/compare/glide';
import { getHandleTop } from '../../hooks/compare/handlePosition';
import type { Comparison } from '../../hooks/compare/useComparison';
import { useDecodedPair, type PictureSource } from '../../hooks/compare/useDecodedPair';
import { NO_ZOOM, settleZoom, viewOfZone } from '../../hooks/compare/zoom';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { Button, layout, Spinner, StateView } from '../kit';
import { AfterOverlay } from './AfterOverlay';
import { PeekButton } from './PeekButton';
import { PhotoPlane } from './PhotoPlane';
import { SideLabel } from './SideLabel';
import { SimulationLabel } from './SimulationLabel';
import { StatusOverlay } from './StatusOverlay';
import { TouchSurface } from './TouchSurface';

export interface SliderHandle {
  /** Zooms to `polygon` and centers the divider on it. */
  zoomToZone(polygon: readonly Point[]): void;
  resetView(): void;
}

export interface ComparisonSliderProps {
  ref?: Ref<SliderHandle>;
  comparison: Comparison;
  /** The frontal capture, which determines the framing of both images. */
  photo: FacePhoto;
  before: PictureSource;
  /** When null, only `before` is shown. */
  after: PictureSource | null;
  /** Lets the enclosing scroll view handle vertical drags. */
  inScrollView?: boolean;
  /** Height of the controls that overlap the top of the slider. */
  topInset?: number;
}

/** Before on the left, after on the right. Fills its parent unless that would crop the head. */
export function ComparisonSlider({
  ref,
  comparison,
  photo,
  before,
  after,
  inScrollView = false,
  topInset = 0,
}: ComparisonSliderProps): ReactElement {
  const { t } = useTranslation();
  const [containerSize, onLayout] = useMeasuredSize();
  const fit = useMemo(
    () => containerSize && fitPhoto(photo, containerSize),
    [photo, containerSize],
  );
  const images = useDecodedPair(before, after);
  const isReady = images.status === 'ready';
  const isDownloading = before.status === 'loading' || after?.status === 'loading';

  useEffect(() => {
    const shouldReveal = isReady && comparison.resting.get() === null;
    if (shouldReveal) glideDivider(comparison, MIDDLE, compare.revealMs);
  }, [isReady, comparison]);

  useImperativeHandle(ref, () => ({
    zoomToZone(polygon) {
      if (!fit || !isReady) return;
      const { zoom, divider } = viewOfZone(fit, boundsOf(polygon));
      glideZoom(comparison, fit, zoom);
      glideDivider(comparison, divider);
    },
    resetView() {
      if (!fit || !isReady) return;
      glideZoom(comparison, fit, settleZoom(fit, NO_ZOOM));
      glideDivider(comparison, MIDDLE);
    },
  }));

  const renderViewport = (): ReactNode => {
    if (!containerSize || !fit) return null;
    const { width, height } = fit.viewport;
    const planeProps = { pixels: photo, fit, zoom: comparison.zoom };
    const labelTop = Math.max(space.lg, topInset - (containerSize.height - height) / 2);
    return (
      <View style={[styles.viewport, fit.viewport]}>
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.images]}>
          <PhotoPlane {...planeProps} layers={images.before} />
          <AfterOverlay
            comparison={comparison}
            width={width}
            handleTop={getHandleTop(photo, fit, labelTop)}
            visible={isReady}
          >
            <PhotoPlane {...planeProps} layers={images.after} />
          </AfterOverlay>
        </View>
        {isReady && (
          <>
            <SideLabel side="before" comparison={comparison} width={width} top={labelTop} />
            <SideLabel side="after" comparison={comparison} width={width} top={labelTop} />
            <SimulationLabel photo={photo} fit={fit} comparison={comparison} />
            <TouchSurface comparison={comparison} fit={fit} inScrollView={inScrollView} />
            <PeekButton peeking={comparison.peeking} />
          </>
        )}
      </View>
    );
  };

  return (
    <View
      testID="comparison"
      style={[layout.fill, layout.center, styles.container]}
      onLayout={onLayout}
    >
      {renderViewport()}
      {images.status === 'loading' && isDownloading && (
        <StatusOverlay>
          <Spinner />
        </StatusOverlay>
      )}
      {images.status === 'failed' && (
        <StatusOverlay>
          <StateView icon="image-broken-variant" tone="caution" title={t('compare.loadFailed')}>
            <Button variant="secondary" label={t('common.retry')} onPress={images.retry} />
          </StateView>
        </StatusOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: colors.photoGround },
  viewport: { position: 'absolute', overflow: 'hidden' },
  images: { pointerEvents: 'none' },
});
