import { credentialsSchema } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../components/form/PasswordField';
import { SubmitButton } from '../components/form/SubmitButton';
import { Callout, PageScreen } from '../components/kit';
import { useSchemaForm } from '../hooks/form/useSchemaForm';
import { useAccountActions } from '../hooks/useAccountActions';
import { useToast } from '../hooks/useToast';
import type { ScreenProps } from '../types/navigation';

const confirmationSchema = credentialsSchema.pick({ password: true });

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { deleteAccount } = useAccountActions();
  const { form, submission } = useSchemaForm(confirmationSchema, { password: '' }, async values => {
    await deleteAccount(values.password);
    showToast(t('account.deletion.done'));
  });

  return (
    <PageScreen
      title={t('account.deletion.title')}
      intro={t('account.deletion.intro')}
      onBack={navigation.goBack}
      footer={
        <SubmitButton
          variant="danger"
          label={t('account.deletion.confirm')}
          submission={submission}
        />
      }
    >
      <Callout tone="caution" message={t('common.recordsReminder')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        hint={t('account.deletion.hint')}
      />
    </PageScreen>
  );
}
