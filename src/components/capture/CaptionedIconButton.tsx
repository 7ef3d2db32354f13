import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { captureTheme } from '../../config/captureTheme';
import { space } from '../../config/theme';
import { Icon, layout, Text, Touchable, type IconName, type TouchableProps } from '../kit';

interface CaptionedIconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  caption: string;
  highlighted?: boolean;
}

export function CaptionedIconButton({
  icon,
  caption,
  highlighted = false,
  ...touchableProps
}: CaptionedIconButtonProps): ReactElement {
  const color = highlighted ? 'accent' : 'textSoft';
  return (
    <Touchable {...touchableProps} style={[layout.center, styles.button]}>
      <Icon name={icon} color={color} />
      <Text
        variant="label"
        color={color}
        centered
        maxFontSizeMultiplier={captureTheme.maxFontScale}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, gap: space.xxs },
});
