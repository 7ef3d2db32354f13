import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Footer, Screen, StateView, TopBar } from '../kit';

interface ConsentWithdrawnProps {
  onEditPatient(): void;
  onBack(): void;
}

/** Replaces the whole screen, so that no photo is rendered without consent. */
export function ConsentWithdrawn({ onEditPatient, onBack }: ConsentWithdrawnProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar title={t('zones.title')} onBack={onBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <StateView
          icon="shield-alert-outline"
          tone="caution"
          title={t('zones.noConsent.title')}
          message={t('zones.noConsent.message')}
        >
          <Button label={t('zones.noConsent.action')} onPress={onEditPatient} />
        </StateView>
        <Footer />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
