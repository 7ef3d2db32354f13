import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldProps';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, InputBoxProps {
  hint?: string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...input
}: TextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <InputBox
        {...input}
        ref={field.ref}
        aria-label={label}
        invalid={fieldState.invalid}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </FieldFrame>
  );
}
