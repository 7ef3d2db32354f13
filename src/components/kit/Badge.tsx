import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, tones, type Tone } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A state in a word or two. Not tappable: that is a `Chip`. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { ink, wash } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[wash] }]}>
      {icon && <Icon name={icon} color={ink} size={size.iconSmall} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
