import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../components/form/SubmitButton';
import { Button, PageScreen } from '../components/kit';
import { PatientFormFields } from '../components/patients/PatientFormFields';
import { PatientNotFound } from '../components/patients/PatientNotFound';
import { usePatientForm } from '../hooks/patients/usePatientForm';
import { usePatient } from '../hooks/usePatient';
import type { ScreenProps } from '../types/navigation';

export function PatientFormScreen({ navigation, route }: ScreenProps<'PatientForm'>): ReactElement {
  const { t } = useTranslation();
  const editedPatientId = route.params.patientId;
  const { patient } = usePatient(editedPatientId);
  const { form, submission, deletePatient } = usePatientForm(patient, {
    onSaved(patientId) {
      if (editedPatientId) navigation.goBack();
      else navigation.replace('PatientDetail', { patientId });
    },
    onDeleted: navigation.popToTop,
  });
  if (editedPatientId && !patient) return <PatientNotFound onClose={navigation.popToTop} />;

  return (
    <PageScreen
      title={t(patient ? 'patients.form.edit' : 'patients.form.new')}
      onBack={navigation.goBack}
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      <PatientFormFields control={form.control} patient={patient} />
      {patient && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('patients.deletion.action')}
          onPress={() => deletePatient(patient)}
        />
      )}
    </PageScreen>
  );
}
