import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../config/theme';
import { Badge, Icon } from '../kit';

interface UnverifiedBadgeProps {
  compact: boolean;
}

/** Labels a capture whose `yawDeg` is null because the angle check was skipped. */
export function UnverifiedBadge({ compact }: UnverifiedBadgeProps): ReactElement {
  const { t } = useTranslation();
  const label = t('zones.photo.unverified');
  return compact ? (
    <View accessible role="img" aria-label={label} style={[styles.badge, styles.compact]}>
      <Icon name="alert-outline" color="amber" size={size.iconSmall} />
    </View>
  ) : (
    <View style={styles.badge}>
      <Badge label={label} tone="caution" icon="alert-outline" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.panel,
  },
  compact: { top: space.xxs, left: space.xxs, padding: space.xxs },
});
