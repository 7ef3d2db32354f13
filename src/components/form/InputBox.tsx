import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, size, space, typography } from '../../config/theme';
import { MAX_FONT_SCALE } from '../kit/Text';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function InputBox({
  invalid = false,
  leading,
  trailing,
  onBlur,
  ...input
}: InputBoxProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[boxStyles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        keyboardAppearance="dark"
        placeholderTextColor={colors.textFaint}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export const boxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
});

const styles = StyleSheet.create({
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    paddingHorizontal: 0,
    color: colors.text,
    // `lineHeight` is omitted: on iOS it shifts single-line text off the vertical centre.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // `maxHeight` makes long text scroll inside the input, which keeps the caret above the keyboard.
  multiline: {
    minHeight: 2 * size.button,
    maxHeight: 3 * size.button,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
