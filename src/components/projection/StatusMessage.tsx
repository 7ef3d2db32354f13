import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, size, space, tones, type Tone } from '../../config/theme';
import { Icon, layout, Text, type IconName } from '../kit';

interface StatusMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The bottom panel's content while there is no projection. */
export function StatusMessage({
  icon,
  tone,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  const { ink: iconColor, wash: backgroundColor } = tones[tone];
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[layout.column, styles.content]}
    >
      <View style={layout.row}>
        <View style={[layout.center, styles.icon, { backgroundColor: colors[backgroundColor] }]}>
          <Icon name={icon} color={iconColor} />
        </View>
        <View style={[layout.fill, styles.text]}>
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <Text variant="note" color="textSoft">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingTop: space.side, paddingBottom: space.sm },
  icon: { width: size.avatar, height: size.avatar, borderRadius: radius.pill },
  text: { gap: space.xxs },
});
