import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useNotices } from '../../hooks/useNotices';
import { Callout, IconButton } from '../kit';

interface SyncNoticesProps {
  /** Filters the notices to one patient, so that their screen shows no other patient's name. */
  patientId?: string;
}

/** Lists the queued changes that the server rejected, each until it is dismissed. */
export function SyncNotices({ patientId }: SyncNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const { notices, dismiss } = useNotices();
  const visibleNotices = notices.filter(notice => !patientId || notice.patientId === patientId);
  if (visibleNotices.length === 0) return null;

  return (
    <View style={styles.notices}>
      {visibleNotices.map(({ id, change, patientName, code }) => {
        const description = t(`sync.dropped.${change}`, { reason: t(`errors.${code}`) });
        return (
          <Callout
            key={id}
            alert
            tone="danger"
            message={patientName ? `${patientName}: ${description}` : description}
          >
            <IconButton icon="close" label={t('sync.dismiss')} onPress={() => dismiss(id)} />
          </Callout>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm },
});
