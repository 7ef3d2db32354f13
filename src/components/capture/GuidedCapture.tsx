import { ANGLES, type Angle } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCapture } from '../../hooks/capture/useCapture';
import type { SessionView } from '../../types/session';
import { layout, RoundButton, Screen, Spinner, TopBar } from '../kit';
import { CameraPreview } from './CameraPreview';
import { CaptureControls } from './CaptureControls';
import { CaptureErrorView } from './CaptureErrorView';
import { PreparationSheet } from './PreparationSheet';

interface GuidedCaptureProps {
  session: SessionView;
  retakeAngle: Angle | undefined;
  onClose(): void;
}

export function GuidedCapture({ session, retakeAngle, onClose }: GuidedCaptureProps): ReactElement {
  const { t } = useTranslation();
  const controller = useCapture(session, retakeAngle);
  const { status, patientName, preparation, steps, shutter } = controller;
  const isReady = status === 'ready';
  const angleName = t(`catalog.angles.${steps.angle}`);
  const stepNumber = ANGLES.indexOf(steps.angle) + 1;
  const stepText = t('capture.step', { number: stepNumber, total: ANGLES.length });

  return (
    <Screen ground="photoGround">
      <View style={styles.container}>
        <View style={styles.header}>
          <TopBar
            closes
            title={isReady ? angleName : patientName}
            subtitle={isReady ? `${stepText} · ${patientName}` : undefined}
            onBack={onClose}
          >
            {isReady && (
              <RoundButton
                icon="lightbulb-outline"
                label={t('capture.preparation.open')}
                disabled={shutter.isCapturing}
                onPress={preparation.openSheet}
              />
            )}
          </TopBar>
        </View>
        <View style={layout.fill}>
          {/* An interrupted camera stays mounted, because it reports the end of the interruption. */}
          {(isReady || status === 'interrupted') && (
            <CameraPreview controller={controller} hidden={!isReady} />
          )}
          {isReady && (
            <CaptureControls
              controller={controller}
              captures={session.captures}
              stepLabel={`${stepText}. ${angleName}`}
            />
          )}
          {status === 'loading' && <Spinner />}
          {!isReady && status !== 'loading' && (
            <CaptureErrorView
              errorCode={status}
              onRetry={controller.clearError}
              onClose={onClose}
            />
          )}
        </View>
      </View>
      <PreparationSheet visible={isReady && preparation.isOpen} onClose={preparation.closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  header: { zIndex: 1 },
});
