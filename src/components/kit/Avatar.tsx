import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size } from '../../config/theme';
import { layout } from './layout';
import { Text } from './Text';

interface AvatarProps {
  name: string;
}

function isCasedLetter(character: string): boolean {
  return character.toLowerCase() !== character.toUpperCase();
}

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .split(' ')
    .map(word => word.charAt(0))
    .filter(isCasedLetter);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}

/** Shows the initials of `name` instead of a photo, because other patients may see the list. */
export function Avatar({ name }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[layout.center, styles.circle]}>
      <Text variant="strong" color="accent" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: size.avatar,
    height: size.avatar,
    borderRadius: radius.pill,
    backgroundColor: colors.accentWash,
  },
});
