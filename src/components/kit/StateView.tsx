import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, tones, type Tone } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface StateViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** What a screen shows in place of its content: empty, failed, offline or blocked. */
export function StateView({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: StateViewProps): ReactElement {
  const { ink, wash } = tones[tone];
  return (
    <View style={[layout.column, layout.center, styles.state]}>
      <View style={[layout.center, styles.emblem, { backgroundColor: colors[wash] }]}>
        <Icon name={icon} color={ink} size={size.iconLarge} />
      </View>
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSoft" centered>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, maxWidth: size.dialog, gap: space.sm, paddingVertical: space.side },
  emblem: {
    width: size.emblem,
    height: size.emblem,
    marginBottom: space.sm,
    borderRadius: radius.pill,
  },
  actions: { maxWidth: '100%', gap: space.sm, marginTop: space.md },
});
