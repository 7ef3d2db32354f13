import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../config/theme';
import { useSync } from '../../hooks/useSync';
import { Chip } from '../kit';

/** Shows the offline state and the queue length. Renders nothing when online with an empty queue. */
export function SyncStatusChip(): ReactElement | null {
  const { t } = useTranslation();
  const { online, waiting, syncNow } = useSync();
  if (online && waiting === 0) return null;

  const label = [!online && t('sync.offline'), waiting > 0 && t('sync.waiting', { count: waiting })]
    .filter(Boolean)
    .join(' · ');
  return (
    <Chip
      icon={online ? 'cloud-upload-outline' : 'cloud-off-outline'}
      label={label}
      accessibilityHint={t('sync.syncNow')}
      onPress={() => syncNow()}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', borderColor: colors.amber, backgroundColor: colors.panel },
});
