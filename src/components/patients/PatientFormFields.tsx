import { SEXES, type PatientFields } from '@semblante/domain';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PatientView } from '../../types/patient';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { TextField } from '../form/TextField';
import { Callout } from '../kit';
import { ImageConsentField } from './ImageConsentField';

interface PatientFormFieldsProps {
  control: Control<PatientFields>;
  /** Null for a new patient. */
  patient: PatientView | null;
}

export function PatientFormFields({ control, patient }: PatientFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  // While `details` is not loaded, editing its fields would overwrite the server's values.
  const areDetailsMissing = patient?.details === null;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('patients.form.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <DateField control={control} name="birthDate" label={t('patients.form.birthDate')} />
      <ImageConsentField control={control} savedConsentAt={patient?.imageConsentAt ?? null} />
      {areDetailsMissing ? (
        <Callout message={t('patients.detailsUnavailable')} />
      ) : (
        <>
          <ChoiceField
            optional
            control={control}
            name="sex"
            label={t('patients.form.sex')}
            options={SEXES.map(value => ({ value, label: t(`patients.sexes.${value}`) }))}
          />
          <TextField
            control={control}
            name="phone"
            label={t('patients.form.phone')}
            inputMode="tel"
            autoComplete="off"
          />
          <TextField multiline control={control} name="notes" label={t('patients.form.notes')} />
        </>
      )}
    </>
  );
}
