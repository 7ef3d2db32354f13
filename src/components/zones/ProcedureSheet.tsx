import { isPaired } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { Sheet } from '../kit';
import { ProcedureList, type ProcedureListProps } from './ProcedureList';
import { SelectionSheetFooter, type SelectionSheetFooterProps } from './SelectionSheetFooter';

interface ProcedureSheetProps extends ProcedureListProps, SelectionSheetFooterProps {
  visible: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

export function ProcedureSheet({
  visible,
  errorCode,
  onLayout,
  onClose,
  ...listProps
}: ProcedureSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t(`catalog.regions.${listProps.region}`)}
      subtitle={isPaired(listProps.region) ? t('zones.bothSides') : undefined}
      hasScrim={false}
      onLayout={onLayout}
      onClose={onClose}
      footer={<SelectionSheetFooter errorCode={errorCode} onClose={onClose} />}
    >
      <ProcedureList {...listProps} />
    </Sheet>
  );
}
