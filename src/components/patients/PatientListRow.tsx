import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { PatientView } from '../../types/patient';
import { Avatar, Badge, ListRow } from '../kit';

interface PatientListRowProps {
  patient: PatientView;
  onOpen(patientId: string): void;
}

export const PatientListRow = memo(function PatientListRow({
  patient: { id, name, birthDate, lastSessionAt, waiting },
  onOpen,
}: PatientListRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const detailLines = [
    ...(birthDate ? [t('patients.born', { date: format.calendarDate(birthDate) })] : []),
    lastSessionAt
      ? t('patients.lastSession', { date: format.day(lastSessionAt) })
      : t('patients.noSessions'),
  ];
  return (
    <ListRow
      testID="patient-row"
      leading={<Avatar name={name} />}
      title={name}
      detail={detailLines.join('\n')}
      onPress={() => onOpen(id)}
    >
      {waiting && <Badge tone="caution" icon="clock-outline" label={t('sync.rowWaiting')} />}
    </ListRow>
  );
});
