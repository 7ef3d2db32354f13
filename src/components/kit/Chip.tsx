import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** The look only: give the `role` and the `aria-` state that fit the chip's job. */
  selected?: boolean;
}

export function Chip({ label, icon, selected = false, style, ...rest }: ChipProps): ReactElement {
  const ink = selected ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} color={ink} size={size.iconSmall} />}
      <Text variant="note" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  label: { flexShrink: 1 },
});
