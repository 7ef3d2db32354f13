import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../../config/theme';

/** Centres itself in the room that it is given. */
export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.room} />
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, padding: space.lg },
});
