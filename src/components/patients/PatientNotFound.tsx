import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, StateView } from '../kit';

interface PatientNotFoundProps {
  onClose(): void;
}

/** Replaces an open patient screen after another device deletes that patient. */
export function PatientNotFound({ onClose }: PatientNotFoundProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView icon="account-off-outline" title={t('patients.gone.title')}>
        <Button label={t('patients.gone.action')} onPress={onClose} />
      </StateView>
    </Screen>
  );
}
