import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Submission } from '../../hooks/form/useSchemaForm';
import { Button, Callout } from '../kit';

interface SubmitButtonProps {
  label: string;
  submission: Submission;
  variant?: 'primary' | 'danger';
  disabled?: boolean;
}

/** A form's main action, under whatever went wrong that belongs to no one field. */
export function SubmitButton({ submission, ...button }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const { submit, busy, failure } = submission;
  return (
    <>
      {failure && <Callout alert tone="danger" message={t(`errors.${failure}`)} />}
      <Button {...button} busy={busy} onPress={submit} />
    </>
  );
}
