import { ANGLES, firstMissingAngle, FRAME_ASPECT, type Angle } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { captureTheme } from '../../config/captureTheme';
import { colors, space } from '../../config/theme';
import type { CaptureView, SessionView } from '../../types/session';
import { Touchable } from '../kit';
import { FramedPhoto } from '../photo/FramedPhoto';
import { getHeadTransform, HEAD_PATHS } from './headPaths';
import { OverlaySvg } from './OverlaySvg';

const { thumbnail } = captureTheme;

interface ThumbnailStripProps {
  captures: SessionView['captures'];
  currentAngle: Angle;
  onSelect(angle: Angle): void;
}

function getLabelKey(capture: CaptureView | undefined): 'pending' | 'retake' | 'retakeUnverified' {
  if (!capture) return 'pending';
  return capture.yawDeg === null ? 'retakeUnverified' : 'retake';
}

/** One button per angle, showing its capture or, until there is one, its outline. */
export function ThumbnailStrip({
  captures,
  currentAngle,
  onSelect,
}: ThumbnailStripProps): ReactElement {
  const { t } = useTranslation();
  const nextAngle = firstMissingAngle(captures);
  return (
    <View style={styles.strip}>
      {ANGLES.map(angle => {
        const capture = captures[angle];
        const isCurrent = angle === currentAngle;
        const { silhouette, details } = HEAD_PATHS[angle];
        return (
          <Touchable
            key={angle}
            aria-label={t(`capture.thumbnails.${getLabelKey(capture)}`, {
              angle: t(`catalog.angles.${angle}`),
            })}
            disabled={!capture && angle !== nextAngle && !isCurrent}
            style={[styles.button, isCurrent && styles.currentButton]}
            onPress={() => onSelect(angle)}
          >
            <View aria-hidden style={styles.thumbnail}>
              {capture ? (
                <FramedPhoto capture={capture} variant="thumbnail" />
              ) : (
                <OverlaySvg>
                  <Path
                    d={`${silhouette} ${details}`}
                    transform={getHeadTransform(angle)}
                    fill="none"
                    stroke={isCurrent ? colors.accent : colors.text}
                    strokeWidth={thumbnail.strokeWidth}
                    strokeLinejoin="round"
                  />
                </OverlaySvg>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'center', gap: space.xxs },
  button: {
    padding: space.xxs,
    borderWidth: thumbnail.borderWidth,
    borderRadius: thumbnail.radius + thumbnail.borderWidth + space.xxs,
    borderColor: 'transparent',
  },
  currentButton: { borderColor: colors.accent },
  thumbnail: {
    width: thumbnail.width,
    aspectRatio: FRAME_ASPECT,
    borderRadius: thumbnail.radius,
    overflow: 'hidden',
    backgroundColor: colors.surfaceStrong,
  },
});
