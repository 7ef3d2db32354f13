import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { usePatientSessions } from '../../hooks/usePatientSessions';
import { useSync } from '../../hooks/useSync';
import type { PatientView } from '../../types/patient';
import type { SessionView } from '../../types/session';
import { Badge, Callout, IconButton, layout, Section, Spinner, StateView, Text } from '../kit';
import { SyncNotices } from '../sync/SyncNotices';
import { PatientSummary } from './PatientSummary';
import { SessionRow } from './SessionRow';

interface PatientRecordProps {
  patient: PatientView;
  areDetailsMissing: boolean;
  onOpen(session: SessionView): void;
  onDiscard(session: SessionView): void;
}

/** Lists the sessions of `patient`, newest first, under the patient's summary. */
export function PatientRecord({
  patient,
  areDetailsMissing,
  ...rowActions
}: PatientRecordProps): ReactElement {
  const { t } = useTranslation();
  const { online } = useSync();
  const { sessions, status, reload } = usePatientSessions(patient.id);

  return (
    <FlatList
      tabIndex={0}
      data={sessions}
      renderItem={({ item }) => <SessionRow session={item} {...rowActions} />}
      contentContainerStyle={[layout.column, styles.content]}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text role="heading" variant="title">
            {patient.name}
          </Text>
          {patient.waiting && (
            <Badge tone="caution" icon="clock-outline" label={t('sync.rowWaiting')} />
          )}
          <SyncNotices patientId={patient.id} />
          <PatientSummary patient={patient} />
          {areDetailsMissing && <Callout message={t('patients.detailsUnavailable')} />}
          <Section title={t('patients.sessions.title')}>
            {status === 'failed' && !online && (
              <Callout icon="cloud-off-outline" message={t('patients.sessions.offline')} />
            )}
            {status === 'failed' && online && (
              <Callout alert tone="caution" message={t('patients.sessions.failed')}>
                <IconButton icon="refresh" label={t('common.retry')} onPress={reload} />
              </Callout>
            )}
          </Section>
        </View>
      }
      ListEmptyComponent={
        <View style={layout.fill}>
          {status === 'loading' && <Spinner />}
          {status === 'ready' && (
            <StateView
              icon="camera-outline"
              title={t('patients.noSessions')}
              message={t('patients.sessions.empty')}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: space.lg, paddingTop: space.sm },
});
