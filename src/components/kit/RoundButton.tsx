import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

interface RoundButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  highlighted?: boolean;
}

/** A translucent disc that stays legible over a photo. */
export function RoundButton({
  icon,
  label,
  highlighted = false,
  style,
  ...rest
}: RoundButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...rest} style={[layout.center, style]}>
      <View style={[layout.center, styles.disc, highlighted && styles.highlighted]}>
        <Icon name={icon} color={highlighted ? 'onAccent' : 'text'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.roundButton,
    height: size.roundButton,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.glass,
  },
  highlighted: { backgroundColor: colors.accent },
});
