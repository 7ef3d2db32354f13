import { FRAME_ASPECT } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import type { SessionView } from '../../types/session';
import { Icon, IconButton, layout, ListRow } from '../kit';
import { FramedPhoto } from '../photo/FramedPhoto';
import { SessionSyncBadge } from './SessionSyncBadge';

interface SessionRowProps {
  session: SessionView;
  onOpen(session: SessionView): void;
  onDiscard(session: SessionView): void;
}

export function SessionRow({ session, onOpen, onDiscard }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { createdAt, captures } = session;
  const isDraft = session.place === 'draft';

  return (
    <View testID="session-row" style={layout.row}>
      <ListRow
        title={format.day(createdAt)}
        detail={format.time(createdAt)}
        leading={
          <View aria-hidden style={[layout.center, styles.thumbnail]}>
            {captures.frontal ? (
              <FramedPhoto
                capture={captures.frontal}
                variant="thumbnail"
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <Icon name="camera-outline" color="textFaint" />
            )}
          </View>
        }
        trailing={isDraft ? null : undefined}
        onPress={() => onOpen(session)}
        style={layout.fill}
      >
        <SessionSyncBadge session={session} />
      </ListRow>
      {isDraft && (
        <IconButton
          icon="trash-can-outline"
          label={t('patients.sessions.discard.action')}
          onPress={() => onDiscard(session)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: size.emblem,
    aspectRatio: FRAME_ASPECT,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
});
