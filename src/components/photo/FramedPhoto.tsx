import { FRAME_ASPECT, standardFraming, type Box } from '@semblante/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type ImageStyle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../config/theme';
import { usePicture } from '../../hooks/usePicture';
import type { CaptureView } from '../../types/session';
import { Spinner } from '../kit';
import { PhotoLoadError } from './PhotoLoadError';
import { UnverifiedBadge } from './UnverifiedBadge';

interface FramedPhotoProps {
  capture: CaptureView;
  variant: 'photo' | 'thumbnail';
  /** An `aspectRatio` wider than the default 3:4 crops the top and the bottom. */
  style?: StyleProp<ViewStyle>;
  /** Rendered over the image once it is available. */
  children?: ReactNode;
}

function getImageStyle(framing: Box): ImageStyle {
  return {
    position: 'absolute',
    left: `${(-100 * framing.x) / framing.width}%`,
    top: `${(-100 * framing.y) / framing.height}%`,
    width: `${100 / framing.width}%`,
    height: `${100 / framing.height}%`,
  };
}

/** Crops `capture` to the standard framing, so that head size and position match across photos. */
export function FramedPhoto({ capture, variant, style, children }: FramedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { uri, status, retry } = usePicture(capture[variant]);
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const hasFailed = status === 'failed' || (uri !== null && uri === unreadableUri);
  const compact = variant === 'thumbnail';

  const retryLoad = (): void => {
    setUnreadableUri(null);
    void retry();
  };

  return (
    <View style={[styles.viewport, style]}>
      <View style={styles.frame}>
        {uri !== null && !hasFailed && (
          <>
            <Image
              accessible={!compact}
              accessibilityIgnoresInvertColors
              aria-label={t(`catalog.angles.${capture.angle}`)}
              source={{ uri }}
              resizeMode="stretch"
              fadeDuration={0}
              onError={() => setUnreadableUri(uri)}
              style={getImageStyle(standardFraming(capture))}
            />
            {children}
          </>
        )}
        {status === 'loading' && (compact ? <View style={styles.placeholder} /> : <Spinner />)}
        {hasFailed && <PhotoLoadError compact={compact} onRetry={retryLoad} />}
      </View>
      {capture.yawDeg === null && <UnverifiedBadge compact={compact} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    aspectRatio: FRAME_ASPECT,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.photoGround,
  },
  frame: { width: '100%', aspectRatio: FRAME_ASPECT },
  placeholder: { flex: 1, backgroundColor: colors.surfaceStrong },
});
