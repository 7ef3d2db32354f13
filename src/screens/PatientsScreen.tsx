import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { layout, RoundButton } from '../components/kit';
import { PatientList } from '../components/patients/PatientList';
import { PatientSearchBox } from '../components/patients/PatientSearchBox';
import { PatientSuggestions } from '../components/patients/PatientSuggestions';
import { TabScreen } from '../components/tabs/TabScreen';
import { space } from '../config/theme';
import { usePatientSearch } from '../hooks/patients/usePatientSearch';
import type { ScreenProps } from '../types/navigation';

export function PatientsScreen({ navigation }: ScreenProps<'Patients'>): ReactElement {
  const { t } = useTranslation();
  const search = usePatientSearch();
  const addPatient = (): void => navigation.navigate('PatientForm', {});
  const openPatient = useCallback(
    (patientId: string) => {
      Keyboard.dismiss();
      navigation.navigate('PatientDetail', { patientId });
    },
    [navigation],
  );
  const showAllMatches = (): void => {
    Keyboard.dismiss();
    search.submitSearch();
  };

  return (
    <TabScreen
      activeTab="Patients"
      onSwitchTab={() => navigation.navigate('Account')}
      title={t('patients.title')}
      headerAction={
        <RoundButton highlighted icon="plus" label={t('patients.add')} onPress={addPatient} />
      }
    >
      <View style={[layout.column, styles.search]}>
        <PatientSearchBox
          text={search.text}
          onChange={search.setText}
          onSubmit={search.submitSearch}
        />
      </View>
      {search.suggestions.length > 0 ? (
        <PatientSuggestions
          patients={search.suggestions}
          onOpen={openPatient}
          onSeeAll={showAllMatches}
        />
      ) : (
        <PatientList
          key={search.query}
          query={search.query}
          onOpen={openPatient}
          onAdd={addPatient}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: space.md },
});
