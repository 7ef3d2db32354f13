import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface CalloutProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** For news, such as a failure: screen readers speak it as it appears. */
  alert?: boolean;
  /** A control at the right end. */
  children?: ReactNode;
}

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  good: 'check-circle-outline',
  caution: 'alert-outline',
  danger: 'alert-circle-outline',
};

export function Callout({
  message,
  tone = 'neutral',
  icon = ICONS[tone],
  alert = false,
  children,
}: CalloutProps): ReactElement {
  const { ink, wash } = tones[tone];
  useAnnouncement(alert ? message : null);
  return (
    <View style={[layout.row, styles.callout, { backgroundColor: colors[wash] }]}>
      <Icon name={icon} color={ink} />
      <Text role={alert ? 'alert' : undefined} variant="note" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { padding: space.md, borderRadius: radius.sm },
  message: { flexGrow: 1, flexShrink: 1 },
});
