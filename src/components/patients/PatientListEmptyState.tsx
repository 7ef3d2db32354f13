import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useSync';
import type { LoadStatus } from '../../types/failure';
import { Button, Spinner, StateView } from '../kit';

interface PatientListEmptyStateProps {
  status: LoadStatus;
  isSearching: boolean;
  onAdd(): void;
  onRetry(): void;
}

const ICON_BY_REASON = {
  offline: 'cloud-off-outline',
  failed: 'alert-circle-outline',
  noMatch: 'magnify',
  empty: 'account-plus-outline',
} as const;

export function PatientListEmptyState({
  status,
  isSearching,
  onAdd,
  onRetry,
}: PatientListEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const { online } = useSync();
  if (status === 'loading') return <Spinner />;

  let reason: keyof typeof ICON_BY_REASON = isSearching ? 'noMatch' : 'empty';
  if (status === 'failed') reason = 'failed';
  if (!online) reason = 'offline';
  return (
    <StateView
      icon={ICON_BY_REASON[reason]}
      title={t(`patients.${reason}.title`)}
      message={t(`patients.${reason}.message`)}
    >
      {reason === 'failed' ? (
        <Button label={t('common.retry')} onPress={onRetry} />
      ) : (
        <Button icon="plus" label={t('patients.add')} onPress={onAdd} />
      )}
    </StateView>
  );
}
