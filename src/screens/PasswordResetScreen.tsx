import { useState, type ReactElement } from 'react';
import { NewPasswordPage } from '../components/account/NewPasswordPage';
import { ResetRequestPage } from '../components/account/ResetRequestPage';
import type { ScreenProps } from '../types/navigation';

export function PasswordResetScreen({ navigation }: ScreenProps<'PasswordReset'>): ReactElement {
  const [{ email, isCodeSent }, setRequest] = useState({ email: '', isCodeSent: false });
  return isCodeSent ? (
    <NewPasswordPage email={email} onBack={() => setRequest({ email, isCodeSent: false })} />
  ) : (
    <ResetRequestPage
      email={email}
      onSent={recipient => setRequest({ email: recipient, isCodeSent: true })}
      onBack={navigation.goBack}
    />
  );
}
