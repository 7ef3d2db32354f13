import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Footer, Screen, StateView, TopBar } from '../kit';

interface SessionNotFoundProps {
  onBack(): void;
}

/** Shown when the open session is deleted on another device. */
export function SessionNotFound({ onBack }: SessionNotFoundProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar onBack={onBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <StateView
          icon="image-off-outline"
          title={t('zones.gone.title')}
          message={t('zones.gone.message')}
        />
        <Footer />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
