import { FRAME_ASPECT } from '@semblante/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../config/theme';
import type { SessionView } from '../../types/session';
import type { SliderHandle } from '../compare/ComparisonSlider';
import { SessionComparison } from '../compare/SessionComparison';
import { ZoneChips } from '../compare/ZoneChips';
import { Button, layout, Text } from '../kit';
import { ProfileNote } from '../projection/ProfileNote';

interface ReviewSimulationProps {
  session: SessionView;
}

export function ReviewSimulation({ session }: ReviewSimulationProps): ReactElement {
  const { t } = useTranslation();
  const [presenting, setPresenting] = useState(false);
  const slider = useRef<SliderHandle>(null);
  const { captures, projection, selections } = session;

  if (!projection || !captures.frontal) {
    return (
      <Text variant="note" color="textSoft" style={layout.column}>
        {t('projection.review.noSimulation')}
      </Text>
    );
  }

  return (
    <View style={styles.block}>
      <View style={styles.frame}>
        <SessionComparison
          ref={slider}
          inScrollView
          frontal={captures.frontal}
          projection={projection}
          presenting={presenting}
          onExitPresentation={() => setPresenting(false)}
        />
      </View>
      <ZoneChips selections={selections} slider={slider} />
      {projection.generative && (
        <Text variant="label" color="textSoft" centered>
          {t('projection.titleGenerative')}
        </Text>
      )}
      <ProfileNote selections={selections} />
      <View style={layout.column}>
        <Button
          variant="secondary"
          icon="fullscreen"
          label={t('compare.present')}
          onPress={() => setPresenting(true)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { width: '100%', maxWidth: size.column, alignSelf: 'center', gap: space.md },
  frame: { width: '100%', aspectRatio: FRAME_ASPECT },
});
