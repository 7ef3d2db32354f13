import { isPaired } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../kit';
import { ProcedureList, type ProcedureListProps } from './ProcedureList';

interface ProcedureSheetProps extends ProcedureListProps {
  visible: boolean;
  onClose(): void;
}

export function ProcedureSheet({
  visible,
  onClose,
  ...listProps
}: ProcedureSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t(`catalog.regions.${listProps.region}`)}
      subtitle={isPaired(listProps.region) ? t('zones.bothSides') : undefined}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ProcedureList {...listProps} />
    </Sheet>
  );
}
