import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../kit';
import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  /** The practitioner is choosing this password, not recalling it. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: PasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      hint={isNew ? t('account.passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'account.hideTyping' : 'account.showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
