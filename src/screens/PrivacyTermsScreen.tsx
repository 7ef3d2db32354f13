import { CONSENT_VERSION } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageScreen, Section, Text } from '../components/kit';
import type { ScreenProps } from '../types/navigation';

export function PrivacyTermsScreen({ navigation }: ScreenProps<'PrivacyTerms'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PageScreen
      title={t('privacy.title')}
      intro={t('privacy.version', { version: CONSENT_VERSION })}
      onBack={navigation.goBack}
    >
      {Object.values(t('privacy.sections', { returnObjects: true })).map(({ title, text }) => (
        <Section key={title} title={title}>
          <Text>{text}</Text>
        </Section>
      ))}
    </PageScreen>
  );
}
