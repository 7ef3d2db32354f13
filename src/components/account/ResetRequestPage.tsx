import { resetRequestSchema } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/form/useSchemaForm';
import { useAccountActions } from '../../hooks/useAccountActions';
import { EmailField } from '../form/EmailField';
import { SubmitButton } from '../form/SubmitButton';
import { PageScreen } from '../kit';

interface ResetRequestPageProps {
  email: string;
  onSent(email: string): void;
  onBack(): void;
}

export function ResetRequestPage({ email, onSent, onBack }: ResetRequestPageProps): ReactElement {
  const { t } = useTranslation();
  const { requestReset } = useAccountActions();
  const { form, submission } = useSchemaForm(resetRequestSchema, { email }, async request => {
    await requestReset(request);
    onSent(request.email);
  });

  return (
    <PageScreen
      title={t('account.reset.title')}
      intro={t('account.reset.intro')}
      onBack={onBack}
      footer={<SubmitButton label={t('account.reset.send')} submission={submission} />}
    >
      <EmailField control={form.control} name="email" onSubmitEditing={submission.submit} />
    </PageScreen>
  );
}
