import { patientFieldsSchema, type PatientFields } from '@semblante/domain';
import pickBy from 'lodash-es/pickBy';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { PatientView } from '../../types/patient';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { useSchemaForm, type SchemaForm } from '../form/useSchemaForm';
import { useAttempt } from '../useAttempt';
import { usePatientActions } from '../usePatientActions';
import { useToast } from '../useToast';

interface PatientForm extends SchemaForm<PatientFields> {
  deletePatient(patient: PatientView): Promise<void>;
}

interface PatientFormCallbacks {
  onSaved(patientId: string): void;
  onDeleted(): void;
}

function getFormValues(patient: PatientView | null): PatientFields {
  return {
    name: patient?.name ?? '',
    birthDate: patient?.birthDate ?? null,
    imageConsentAt: patient?.imageConsentAt ?? null,
    ...(patient?.details ?? { sex: null, phone: null, notes: null }),
  };
}

export function usePatientForm(
  patient: PatientView | null,
  { onSaved, onDeleted }: PatientFormCallbacks,
): PatientForm {
  const { t } = useTranslation();
  const runAction = useAttempt();
  const showToast = useToast();
  const actions = usePatientActions();

  async function savePatient(values: PatientFields): Promise<string> {
    if (!patient) return actions.create(values);
    const changes = pickBy(values, (_, name) => dirtyFields[name as keyof PatientFields]);
    if (Object.keys(changes).length > 0) await actions.update(patient.id, changes);
    return patient.id;
  }

  const { form, submission } = useSchemaForm(
    patientFieldsSchema,
    getFormValues(patient),
    async values => {
      const patientId = await savePatient(values);
      allowLeaving();
      onSaved(patientId);
    },
  );
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  // `patient` can change while the form is open. `keepDirtyValues` preserves the edited fields.
  const { reset } = form;
  useEffect(() => {
    if (patient) reset(getFormValues(patient), { keepDirtyValues: true, keepErrors: true });
  }, [patient, reset]);

  const deletePatient = ({ id, name }: PatientView): Promise<void> =>
    runAction(
      async () => {
        await actions.remove(id);
        allowLeaving();
        showToast(t('patients.deletion.done'));
        onDeleted();
      },
      {
        title: t('patients.deletion.title', { name }),
        message: t('patients.deletion.message'),
        note: t('common.recordsReminder'),
        confirmLabel: t('common.delete'),
        destructive: true,
      },
    );

  return { form, submission, deletePatient };
}
