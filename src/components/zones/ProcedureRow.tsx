import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../config/theme';
import { Icon, layout, ListRow, Text } from '../kit';

interface ProcedureRowProps {
  name: string;
  caution: string | undefined;
  checked: boolean;
  onToggle(): void;
}

export function ProcedureRow({
  name,
  caution,
  checked,
  onToggle,
}: ProcedureRowProps): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      aria-label={caution ? `${name}. ${caution}` : name}
      title={name}
      trailing={
        <Icon
          name={checked ? 'check-circle' : 'plus-circle-outline'}
          color={checked ? 'accent' : 'textFaint'}
        />
      }
      onPress={() => onToggle()}
      style={[styles.row, checked && styles.checked]}
    >
      {caution !== undefined && (
        <View style={styles.caution}>
          <Icon name="alert-outline" color="amber" size={size.iconSmall} />
          <Text variant="caption" color="amber" style={layout.fill}>
            {caution}
          </Text>
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  caution: { flexDirection: 'row', gap: space.xs },
});
