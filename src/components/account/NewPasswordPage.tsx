import { resetConfirmationSchema } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/form/useSchemaForm';
import { useAccountActions } from '../../hooks/useAccountActions';
import { PasswordField } from '../form/PasswordField';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Button, PageScreen } from '../kit';

interface NewPasswordPageProps {
  email: string;
  onBack(): void;
}

export function NewPasswordPage({ email, onBack }: NewPasswordPageProps): ReactElement {
  const { t } = useTranslation();
  const { confirmReset } = useAccountActions();
  const { form, submission } = useSchemaForm(
    resetConfirmationSchema,
    { email, code: '', password: '' },
    confirmReset,
  );

  return (
    <PageScreen
      title={t('account.reset.title')}
      intro={t('account.reset.sent', { email })}
      onBack={onBack}
      footer={<SubmitButton label={t('account.reset.confirm')} submission={submission} />}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('account.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('account.reset.newPassword')}
        onSubmitEditing={submission.submit}
      />
      <Button variant="quiet" label={t('account.reset.again')} onPress={onBack} />
    </PageScreen>
  );
}
