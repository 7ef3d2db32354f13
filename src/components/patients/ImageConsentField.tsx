import type { PatientFields } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConsentBox } from '../form/ConsentBox';
import { Callout, Card, Section, Text } from '../kit';

interface ImageConsentFieldProps {
  control: Control<PatientFields>;
  /** The saved `imageConsentAt`. Unchecking and rechecking the box restores this timestamp. */
  savedConsentAt: string | null;
}

export function ImageConsentField({
  control,
  savedConsentAt,
}: ImageConsentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'imageConsentAt' });
  return (
    <Section title={t('patients.consent.title')}>
      <Card>
        <ConsentBox
          label={t('patients.consent.box')}
          checked={field.value !== null}
          onChange={checked =>
            field.onChange(checked ? (savedConsentAt ?? new Date().toISOString()) : null)
          }
        />
      </Card>
      <Text variant="caption" color="textFaint">
        {t('patients.consent.terms')}
      </Text>
      {savedConsentAt !== null && field.value === null && (
        <Callout alert tone="caution" message={t('patients.consent.withdrawing')} />
      )}
    </Section>
  );
}
