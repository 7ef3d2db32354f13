import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, size, space, typography } from '../../config/theme';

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
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.tall]}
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
    // No line height: on iOS it pushes a single line off centre.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 2 * size.button, paddingVertical: space.md, textAlignVertical: 'top' },
});
