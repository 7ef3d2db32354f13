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
import { TouchSurface } from './TouchSurface';
import { Veil } from './Veil';

export interface SliderHandle {
  /** Zooms to a zone's outline and puts the divider through it. Null is the whole face. */
  show(outline: readonly Point[] | null): void;
}

export interface ComparisonSliderProps {
  ref?: Ref<SliderHandle>;
  comparison: Comparison;
  /** The frontal capture, which frames both pictures. */
  photo: FacePhoto;
  before: PictureSource;
  /** Null while there is no simulation to show. */
  after: PictureSource | null;
  /** Lies over the photo until both pictures are decoded. */
  waiting?: ReactNode;
  /** Leaves vertical drags to the page. */
  inScrollView?: boolean;
  /** The height of the controls that float over its top. */
  topClearance?: number;
}

/** Before on the left, after on the right. Fills its parent as far as the head allows. */
export function ComparisonSlider({
  ref,
  comparison,
  photo,
  before,
  after,
  waiting = <Spinner />,
  inScrollView = false,
  topClearance = 0,
}: ComparisonSliderProps): ReactElement {
  const { t } = useTranslation();
  const [room, onLayout] = useMeasuredSize();
  const fit = useMemo(() => room && fitPhoto(photo, room), [photo, room]);
  const pair = useDecodedPair(before, after);
  const ready = pair.status === 'ready';

  useEffect(() => {
    const unrevealed = ready && comparison.resting.get() === null;
    if (unrevealed) glideDivider(comparison, MIDDLE, compare.revealMs);
  }, [ready, comparison]);

  useImperativeHandle(ref, () => ({
    show(outline) {
      if (!fit || !ready) return;
      const view = outline
        ? viewOfZone(fit, boundsOf(outline))
        : { zoom: settleZoom(fit, NO_ZOOM), divider: MIDDLE };
      glideZoom(comparison, fit, view.zoom);
      glideDivider(comparison, view.divider);
    },
  }));

  const stage = (): ReactNode => {
    if (!room || !fit) return null;
    const { width, height } = fit.viewport;
    const plane = { pixels: photo, fit, zoom: comparison.zoom };
    const top = Math.max(space.lg, topClearance - (room.height - height) / 2);
    return (
      <View style={[styles.viewport, fit.viewport]}>
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.pictures]}>
          <PhotoPlane {...plane} layers={pair.before} />
          <AfterOverlay comparison={comparison} width={width} visible={ready}>
            <PhotoPlane {...plane} layers={pair.after} />
          </AfterOverlay>
        </View>
        {ready && (
          <>
            <SideLabel side="before" comparison={comparison} width={width} top={top} />
            <SideLabel side="after" comparison={comparison} width={width} top={top} />
            <SimulationLabel photo={photo} fit={fit} comparison={comparison} />
            <TouchSurface comparison={comparison} fit={fit} inScrollView={inScrollView} />
            <PeekButton peeking={comparison.peeking} />
          </>
        )}
      </View>
    );
  };

  return (
    <View testID="comparison" style={[layout.fill, layout.center, styles.room]} onLayout={onLayout}>
      {stage()}
      {pair.status === 'loading' && <Veil>{waiting}</Veil>}
      {pair.status === 'failed' && (
        <Veil>
          <StateView icon="image-broken-variant" tone="caution" title={t('compare.loadFailed')}>
            <Button variant="secondary" label={t('common.retry')} onPress={pair.retry} />
          </StateView>
        </Veil>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { overflow: 'hidden', backgroundColor: colors.photoGround },
  viewport: { position: 'absolute', overflow: 'hidden' },
  pictures: { pointerEvents: 'none' },
});
