import { FRAME_ASPECT, GUIDE_FRAMING, type Size } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { captureTheme } from '../../config/captureTheme';
import { colors, space } from '../../config/theme';
import type { CaptureController } from '../../hooks/capture/useCapture';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { usePicture } from '../../hooks/usePicture';
import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import { layout, RoundButton } from '../kit';
import { FramedPhoto } from '../photo/FramedPhoto';
import { GuideOutline } from './GuideOutline';
import { HEAD_REGION } from './headPaths';
import { ShutterFlash } from './ShutterFlash';
import { Vignette } from './Vignette';

interface CameraPreviewProps {
  controller: CaptureController;
  hidden: boolean;
}

/** Fits `HEAD_REGION` inside `container`. The rest of the frame overflows it. */
function getFrameStyle(container: Size): ViewStyle {
  const height = Math.min(
    container.height / HEAD_REGION.height,
    container.width / HEAD_REGION.width / FRAME_ASPECT,
    captureTheme.maxFrameHeight,
  );
  const width = height * FRAME_ASPECT;
  return {
    width,
    height,
    left: (container.width - width) / 2,
    top: container.height / 2 - height * HEAD_REGION.centerY,
  };
}

export function CameraPreview({ controller, hidden }: CameraPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().camera;
  const [containerSize, onLayout] = useMeasuredSize();
  const [isGhostEnabled, setGhostEnabled] = usePreference('ghost');
  const { viewfinderProps, lastVisitCapture, guideStore, aim, shutter } = controller;
  // Until its file is on the device, `FramedPhoto` would draw a spinner or an error over the camera.
  const { uri: ghostUri } = usePicture(lastVisitCapture?.photo ?? null);
  const ghostCapture = ghostUri ? lastVisitCapture : null;

  return (
    <View aria-hidden={hidden} style={hidden ? styles.hidden : layout.fill} onLayout={onLayout}>
      <View aria-hidden style={[styles.frame, containerSize && getFrameStyle(containerSize)]}>
        <Viewfinder {...viewfinderProps} />
        {ghostCapture && isGhostEnabled && (
          <FramedPhoto capture={ghostCapture} variant="photo" style={styles.ghost} />
        )}
        <Vignette />
        <View style={styles.edgeMask} />
        <GuideOutline guideStore={guideStore} angle={aim.angle} />
        <ShutterFlash isCapturing={shutter.isCapturing} />
      </View>
      {ghostCapture && (
        <RoundButton
          role="switch"
          aria-checked={isGhostEnabled}
          icon="layers-outline"
          label={t('capture.ghost')}
          highlighted={isGhostEnabled}
          style={styles.ghostSwitch}
          onPress={() => setGhostEnabled(!isGhostEnabled)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps a non-zero size, so that the native preview keeps its surface.
  hidden: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
  frame: { position: 'absolute', pointerEvents: 'none' },
  // Covers the row of camera pixels that pixel rounding leaves outside the vignette.
  edgeMask: {
    ...StyleSheet.absoluteFill,
    margin: -1,
    borderWidth: 2,
    borderColor: colors.photoGround,
  },
  ghost: {
    position: 'absolute',
    left: `${GUIDE_FRAMING.x * 100}%`,
    top: `${GUIDE_FRAMING.y * 100}%`,
    width: `${GUIDE_FRAMING.width * 100}%`,
    height: `${GUIDE_FRAMING.height * 100}%`,
    opacity: captureTheme.ghostOpacity,
    // Android applies `opacity` per draw call, so a background would darken the camera.
    backgroundColor: 'transparent',
  },
  ghostSwitch: { position: 'absolute', top: 0, right: space.lg },
});
