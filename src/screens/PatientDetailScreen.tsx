import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Footer, RoundButton, Screen, TopBar } from '../components/kit';
import { PatientNotFound } from '../components/patients/PatientNotFound';
import { PatientRecord } from '../components/patients/PatientRecord';
import { useSessionListActions } from '../hooks/patients/useSessionListActions';
import { usePatient } from '../hooks/usePatient';
import type { ScreenProps } from '../types/navigation';

export function PatientDetailScreen(props: ScreenProps<'PatientDetail'>): ReactElement {
  const { t } = useTranslation();
  const { navigation, route } = props;
  const { patient, status } = usePatient(route.params.patientId);
  const { startSession, openSession, discardDraft } = useSessionListActions(props);
  const editPatient = (): void => navigation.navigate('PatientForm', route.params);
  if (!patient) return <PatientNotFound onClose={navigation.popToTop} />;

  return (
    <Screen>
      <TopBar onBack={navigation.goBack}>
        <RoundButton icon="pencil-outline" label={t('patients.form.edit')} onPress={editPatient} />
      </TopBar>
      <PatientRecord
        patient={patient}
        areDetailsMissing={!patient.details && status !== 'loading'}
        onOpen={openSession}
        onDiscard={discardDraft}
      />
      {patient.imageConsentAt ? (
        <Footer>
          <Button icon="camera-outline" label={t('patients.sessions.new')} onPress={startSession} />
        </Footer>
      ) : (
        <Footer>
          <Callout tone="caution" message={t('patients.consent.needed')} />
          <Button label={t('patients.consent.record')} onPress={editPatient} />
        </Footer>
      )}
    </Screen>
  );
}
