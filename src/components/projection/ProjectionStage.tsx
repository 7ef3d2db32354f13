import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { compare } from '../../config/compare';
import { colors, size, space } from '../../config/theme';
import { useProjection } from '../../hooks/projection/useProjection';
import { useSaveSession } from '../../hooks/projection/useSaveSession';
import type { CaptureView, SessionView } from '../../types/session';
import type { SliderHandle } from '../compare/ComparisonSlider';
import { SessionComparison } from '../compare/SessionComparison';
import { ZoneChips } from '../compare/ZoneChips';
import { Button, Callout, Footer, layout, RoundButton, Screen, TopBar } from '../kit';
import { FoldingPanel } from './FoldingPanel';
import { GenerationProgress } from './GenerationProgress';
import { ProfileNote } from './ProfileNote';
import { SetbackView } from './SetbackView';
import { SimulationActions } from './SimulationActions';

interface ProjectionStageProps {
  session: SessionView;
  frontal: CaptureView;
  onBack(): void;
}

export function ProjectionStage({ session, frontal, onBack }: ProjectionStageProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { consented, setback, generate } = useProjection(session);
  const { save, saving } = useSaveSession(session.id);
  const [presenting, setPresenting] = useState(false);
  const slider = useRef<SliderHandle>(null);

  const { selections } = session;
  const projection = consented ? session.projection : null;
  const generating = session.status === 'generating';
  const title = t(projection?.generative ? 'projection.titleGenerative' : 'projection.title');
  const progress = generating ? <GenerationProgress /> : undefined;

  return (
    <Screen ground="photoGround">
      <TopBar floating onBack={onBack}>
        {projection && (
          <RoundButton
            icon="fullscreen"
            label={t('compare.present')}
            onPress={() => setPresenting(true)}
          />
        )}
      </TopBar>
      <View style={[layout.fill, { paddingTop: top }]}>
        <SessionComparison
          ref={slider}
          frontal={frontal}
          projection={projection}
          waiting={setback ? <SetbackView setback={setback} /> : progress}
          topClearance={size.touch + space.lg}
          presenting={presenting}
          onExitPresentation={() => setPresenting(false)}
        />
      </View>
      <View style={styles.panel}>
        {projection && (
          <FoldingPanel title={generating ? t('projection.generating') : title}>
            <ZoneChips selections={selections} slider={slider} />
            <SimulationActions session={session} projection={projection} onRegenerate={generate} />
            <ProfileNote selections={selections} />
          </FoldingPanel>
        )}
        <Footer>
          {projection && setback && <Callout tone="caution" message={setback.title} />}
          <Button
            variant={!projection && setback?.action ? 'secondary' : 'primary'}
            label={t('projection.save')}
            busy={saving}
            disabled={generating || !consented}
            onPress={save}
          />
        </Footer>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: compare.tallestPanel, backgroundColor: colors.ground },
});
