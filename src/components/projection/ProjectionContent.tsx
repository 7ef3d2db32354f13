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
import { PresentButton } from '../compare/PresentButton';
import { SessionComparison } from '../compare/SessionComparison';
import { ZoneChips } from '../compare/ZoneChips';
import { Button, Callout, Footer, layout, Screen, TopBar } from '../kit';
import { BlockerMessage } from './BlockerMessage';
import { CollapsiblePanel } from './CollapsiblePanel';
import { GenerationProgress } from './GenerationProgress';
import { ProfileNote } from './ProfileNote';
import { SimulationActions } from './SimulationActions';

interface ProjectionContentProps {
  session: SessionView;
  frontal: CaptureView;
  onBack(): void;
}

export function ProjectionContent({
  session,
  frontal,
  onBack,
}: ProjectionContentProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasConsent, blocker, generateProjection } = useProjection(session);
  const { saveSession, isSaving } = useSaveSession(session.id);
  const [isPresenting, setIsPresenting] = useState(false);
  const sliderRef = useRef<SliderHandle>(null);

  const { selections } = session;
  const projection = hasConsent ? session.projection : null;
  const isGenerating = session.status === 'generating';
  const title = t(projection?.generative ? 'projection.titleGenerative' : 'projection.title');
  // After a failed Regenerate, the previous projection remains and Save stays the primary action.
  const recoveryButton = projection ? null : blocker?.button;

  return (
    <Screen ground="photoGround">
      <TopBar floating onBack={onBack}>
        {projection && <PresentButton onPress={() => setIsPresenting(true)} />}
      </TopBar>
      <View style={[layout.fill, { paddingTop: insets.top }]}>
        <SessionComparison
          ref={sliderRef}
          frontal={frontal}
          projection={projection}
          topInset={size.touch + space.lg}
          presenting={isPresenting}
          onExitPresentation={() => setIsPresenting(false)}
        />
      </View>
      <View style={styles.panel}>
        {projection && (
          <CollapsiblePanel title={isGenerating ? t('projection.generating') : title}>
            <ZoneChips selections={selections} sliderRef={sliderRef} />
            <SimulationActions
              session={session}
              projection={projection}
              onRegenerate={generateProjection}
            />
            <ProfileNote selections={selections} />
          </CollapsiblePanel>
        )}
        {!projection && (blocker ? <BlockerMessage blocker={blocker} /> : <GenerationProgress />)}
        <Footer>
          {projection && blocker && <Callout tone="caution" message={blocker.title} />}
          {recoveryButton && <Button {...recoveryButton} />}
          <Button
            variant={recoveryButton ? 'secondary' : 'primary'}
            label={t('projection.save')}
            busy={isSaving}
            disabled={isGenerating || !hasConsent}
            onPress={saveSession}
          />
        </Footer>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: compare.panelMaxHeight, backgroundColor: colors.ground },
});
