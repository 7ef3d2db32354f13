import { FRAME_ASPECT, type Selection, type Size } from '@semblante/domain';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../config/theme';
import type { CaptureView, ProjectionView } from '../../types/session';
import type { SliderHandle } from '../compare/ComparisonSlider';
import { SessionComparison } from '../compare/SessionComparison';
import { ZoneChips } from '../compare/ZoneChips';
import { Text } from '../kit';
import { ProfileNote } from '../projection/ProfileNote';

interface ReviewSimulationProps {
  frontal: CaptureView;
  projection: ProjectionView;
  selections: readonly Selection[];
  scrollViewSize: Size;
  presenting: boolean;
  onExitPresentation(): void;
}

export function ReviewSimulation({
  selections,
  scrollViewSize,
  ...comparisonProps
}: ReviewSimulationProps): ReactElement {
  const { t } = useTranslation();
  const sliderRef = useRef<SliderHandle>(null);
  const width = Math.min(scrollViewSize.width, size.column);
  // The simulation label is at the slider's bottom edge, which must be visible without scrolling.
  const height = Math.min(width / FRAME_ASPECT, scrollViewSize.height - space.xxl);

  return (
    <View style={[styles.container, { width }]}>
      <View style={{ height }}>
        <SessionComparison ref={sliderRef} inScrollView {...comparisonProps} />
      </View>
      <ZoneChips selections={selections} sliderRef={sliderRef} />
      {comparisonProps.projection.generative && (
        <Text variant="label" color="textSoft" centered>
          {t('projection.titleGenerative')}
        </Text>
      )}
      <ProfileNote selections={selections} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', gap: space.md },
});
