import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import type { PatientView } from '../../types/patient';
import { Card, Text } from '../kit';

interface PatientSummaryProps {
  patient: PatientView;
}

export function PatientSummary({ patient }: PatientSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { birthDate, imageConsentAt, details } = patient;
  const fields = [
    [t('patients.form.birthDate'), birthDate && format.calendarDate(birthDate)],
    [t('patients.form.sex'), details?.sex && t(`patients.sexes.${details.sex}`)],
    [t('patients.form.phone'), details?.phone],
    [
      t('patients.consent.title'),
      imageConsentAt && t('patients.consent.given', { date: format.day(imageConsentAt) }),
    ],
    [t('patients.form.notes'), details?.notes],
  ].filter(([, value]) => value);
  if (fields.length === 0) return null;

  return (
    <Card style={styles.fields}>
      {fields.map(([label, value]) => (
        <View key={label} style={styles.field}>
          <Text variant="caption" color="textFaint">
            {label}
          </Text>
          <Text variant="note" selectable>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap' },
  field: { minWidth: '50%', maxWidth: '100%', paddingVertical: space.sm, paddingRight: space.sm },
});
