import { ANGLES, type Angle } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../config/theme';
import { zoneSize } from '../../config/zones';
import { useFormat } from '../../hooks/useFormat';
import type { CaptureView, SessionView } from '../../types/session';
import { Icon, ListRow, Sheet } from '../kit';
import { FramedPhoto } from '../photo/FramedPhoto';

interface RetakeSheetProps {
  visible: boolean;
  captures: SessionView['captures'];
  onRetake(angle: Angle): void;
  onClose(): void;
}

export function RetakeSheet({
  visible,
  captures,
  onRetake,
  onClose,
}: RetakeSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const formatYaw = ({ yawDeg }: CaptureView): string =>
    yawDeg === null ? t('zones.photo.unverified') : format.degrees(Math.abs(yawDeg));

  return (
    <Sheet
      visible={visible}
      title={t('zones.retake.title')}
      subtitle={t('zones.retake.note')}
      onClose={onClose}
    >
      <View>
        {ANGLES.map(angle => {
          const capture = captures[angle];
          return (
            <ListRow
              key={angle}
              title={t(`catalog.angles.${angle}`)}
              detail={capture && formatYaw(capture)}
              leading={
                capture && (
                  <View aria-hidden>
                    <FramedPhoto capture={capture} variant="thumbnail" style={styles.thumbnail} />
                  </View>
                )
              }
              trailing={<Icon name="camera-retake-outline" color="textFaint" />}
              onPress={() => onRetake(angle)}
              style={styles.row}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  thumbnail: { width: zoneSize.thumbnail, borderRadius: radius.sm },
});
