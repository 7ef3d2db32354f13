import { turnDirection, type Angle } from '@semblante/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { captureTheme } from '../../config/captureTheme';
import { colors, radius, size, space } from '../../config/theme';
import { useGuideSelector, type GuideStore } from '../../hooks/capture/guideStore';
import { Icon, Text } from '../kit';
import { INSTRUCTION_STYLES, selectInstruction } from './instructionStyles';

interface InstructionBannerProps {
  guideStore: GuideStore;
  angle: Angle;
  /** Announced before the first instruction of each step. */
  stepLabel: string;
  /** Nothing is announced while this is false. */
  isCameraActive: boolean;
}

export function InstructionBanner({
  guideStore,
  angle,
  stepLabel,
  isCameraActive,
}: InstructionBannerProps): ReactElement {
  const { t } = useTranslation();
  const instruction = useGuideSelector(guideStore, selectInstruction);
  const fallback = useGuideSelector(guideStore, guide => guide.fallback);
  // The store receives a new `angle` one render after this component does.
  const isStoreCurrent = useGuideSelector(guideStore, guide => guide.aim.angle) === angle;

  const { icon, color } = INSTRUCTION_STYLES[instruction];
  const isTurnToCamera = angle === 'frontal' && turnDirection(instruction) !== 0;
  const text = t(`capture.instructions.${isTurnToCamera ? 'faceCamera' : instruction}`);
  const announcement = fallback === 'none' ? text : `${text}. ${t(`capture.fallback.${fallback}`)}`;

  // The step and the instruction form one announcement, because a second would interrupt the first.
  const announcedStepRef = useRef('');
  useEffect(() => {
    if (!isCameraActive || !isStoreCurrent) return;
    const isNewStep = announcedStepRef.current !== stepLabel;
    announcedStepRef.current = stepLabel;
    AccessibilityInfo.announceForAccessibility(
      isNewStep ? `${stepLabel}. ${announcement}` : announcement,
    );
  }, [isCameraActive, isStoreCurrent, stepLabel, announcement]);

  return (
    <View style={styles.container}>
      <View style={styles.banner}>
        <Icon name={icon} color={color} />
        <Text
          variant="strong"
          maxFontSizeMultiplier={captureTheme.maxFontScale}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A second text line overflows upward, so the instruction never resizes the camera preview.
  container: {
    height: size.touch,
    marginHorizontal: -space.md,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  banner: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.glass,
  },
  text: { flexShrink: 1 },
});
