import { ANGLES, type Angle } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../config/theme';
import { useGuideSelector } from '../../hooks/capture/guideStore';
import type { CaptureController } from '../../hooks/capture/useCapture';
import { usePreference } from '../../hooks/usePreference';
import type { SessionView } from '../../types/session';
import { Button, layout, Text } from '../kit';
import { CaptionedIconButton } from './CaptionedIconButton';
import { InstructionBanner } from './InstructionBanner';
import { selectInstruction } from './instructionStyles';
import { ShutterButton } from './ShutterButton';
import { ThumbnailStrip } from './ThumbnailStrip';
import { YawGauge } from './YawGauge';

interface CaptureControlsProps {
  controller: CaptureController;
  captures: SessionView['captures'];
  stepLabel: string;
}

/** Keeps a constant height, because the camera preview fills the remaining space. */
export function CaptureControls({
  controller,
  captures,
  stepLabel,
}: CaptureControlsProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [isAutoCaptureEnabled, setAutoCaptureEnabled] = usePreference('autoCapture');
  const { guideStore, aim, steps, shutter, viewfinderProps } = controller;
  const fallback = useGuideSelector(guideStore, guide => guide.fallback);
  const hasFace = useGuideSelector(guideStore, guide => selectInstruction(guide) !== 'oneFace');
  const isFallbackOffered = fallback === 'offered';
  const stepIndex = ANGLES.indexOf(aim.angle);

  function selectAngle(angle: Angle): void {
    if (!shutter.isCapturing) steps.selectAngle(angle);
  }

  return (
    <View style={[layout.column, styles.panel, { paddingBottom: Math.max(bottom, space.md) }]}>
      <InstructionBanner
        guideStore={guideStore}
        angle={aim.angle}
        stepLabel={stepLabel}
        isCameraActive={viewfinderProps.active}
      />
      <View style={styles.gauge}>
        {fallback !== 'none' && !hasFace ? (
          <Text variant="caption" color="textSoft" centered maxFontSizeMultiplier={1}>
            {t(`capture.fallback.${fallback}`)}
          </Text>
        ) : (
          <YawGauge guideStore={guideStore} aim={aim} />
        )}
      </View>
      <View>
        <View aria-hidden={isFallbackOffered} style={isFallbackOffered && styles.hidden}>
          <ThumbnailStrip captures={captures} currentAngle={aim.angle} onSelect={selectAngle} />
        </View>
        {isFallbackOffered && (
          <View style={[StyleSheet.absoluteFill, layout.center]}>
            <Button
              variant="secondary"
              icon="camera-outline"
              label={t('capture.fallback.capture')}
              busy={shutter.isCapturing}
              onPress={shutter.captureUnverifiedPhoto}
            />
          </View>
        )}
      </View>
      <View style={layout.row}>
        <CaptionedIconButton
          aria-label={t('capture.previousStep')}
          icon="undo-variant"
          caption={t('capture.previous')}
          disabled={stepIndex === 0}
          onPress={() => selectAngle(ANGLES[stepIndex - 1])}
        />
        <ShutterButton
          guideStore={guideStore}
          showsProgress={isAutoCaptureEnabled}
          busy={shutter.isCapturing}
          onPress={shutter.capturePhoto}
        />
        <CaptionedIconButton
          role="switch"
          aria-label={t('capture.auto.label')}
          aria-checked={isAutoCaptureEnabled}
          icon={isAutoCaptureEnabled ? 'timer-outline' : 'timer-off-outline'}
          caption={t(isAutoCaptureEnabled ? 'capture.auto.on' : 'capture.auto.off')}
          highlighted={isAutoCaptureEnabled}
          onPress={() => setAutoCaptureEnabled(!isAutoCaptureEnabled)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  gauge: { height: size.roundButton, justifyContent: 'center' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
