import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FailureCode } from '../../types/failure';
import { Button, Callout } from '../kit';

export interface SelectionSheetFooterProps {
  /** Why the last toggle failed. Rendered here because the sheet's modal would cover a toast. */
  errorCode: FailureCode | null;
  onClose(): void;
}

export function SelectionSheetFooter({
  errorCode,
  onClose,
}: SelectionSheetFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {errorCode && <Callout alert tone="danger" message={t(`errors.${errorCode}`)} />}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}
