import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../config/theme';
import { AccentGradient } from './AccentGradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { ink: 'onAccent', fill: colors.accent },
  secondary: { ink: 'text', fill: colors.surfaceStrong },
  quiet: { ink: 'accent', fill: 'transparent' },
  danger: { ink: 'danger', fill: colors.dangerWash },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress(): void;
  /** A screen has one primary button: its main action. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows progress and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { ink, fill } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.pill, { backgroundColor: fill }, style]}
    >
      {variant === 'primary' && <AccentGradient />}
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} color={ink} />}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.side,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
});
