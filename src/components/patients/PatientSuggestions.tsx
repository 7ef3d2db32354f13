import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { useFormat } from '../../hooks/useFormat';
import type { PatientView } from '../../types/patient';
import { Button, Card, layout, ListRow, Section } from '../kit';
import { TabBarSpacer } from '../tabs/TabScreen';

interface PatientSuggestionsProps {
  patients: PatientView[];
  onOpen(patientId: string): void;
  onSeeAll(): void;
}

export function PatientSuggestions({
  patients,
  onOpen,
  onSeeAll,
}: PatientSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.column}>
      <Section title={t('patients.suggestions')}>
        <Card>
          {patients.map(({ id, name, birthDate }) => (
            <ListRow
              key={id}
              testID="patient-suggestion"
              title={name}
              detail={birthDate ? format.calendarDate(birthDate) : undefined}
              onPress={() => onOpen(id)}
              style={styles.compact}
            />
          ))}
        </Card>
        <Button variant="quiet" label={t('patients.allMatches')} onPress={onSeeAll} />
      </Section>
      <TabBarSpacer />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  compact: { paddingVertical: space.xs },
});
