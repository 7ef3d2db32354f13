import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { compare } from '../../config/compare';
import { colors, radius, size, space } from '../../config/theme';
import { Icon, Text, Touchable, type IconName } from '../kit';

interface ActionTileProps {
  icon: IconName;
  label: string;
  detail?: string;
  busy: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ActionTile({
  icon,
  label,
  detail,
  busy,
  disabled,
  onPress,
}: ActionTileProps): ReactElement {
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : () => onPress()}
      style={styles.tile}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      ) : (
        <Icon name={icon} />
      )}
      <Text variant="label" centered>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textFaint" centered>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: compare.actionTileMinWidth,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  spinner: { height: size.icon },
});
