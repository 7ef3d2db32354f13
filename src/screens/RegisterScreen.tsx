import { newAccountSchema } from '@semblante/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSelector } from '../components/account/LanguageSelector';
import { ProfileFields } from '../components/account/ProfileFields';
import { ConsentBox } from '../components/form/ConsentBox';
import { EmailField } from '../components/form/EmailField';
import { PasswordField } from '../components/form/PasswordField';
import { SubmitButton } from '../components/form/SubmitButton';
import { Button, Card, PageScreen } from '../components/kit';
import { useDiscardGuard } from '../hooks/form/useDiscardGuard';
import { useSchemaForm } from '../hooks/form/useSchemaForm';
import { useAccountActions } from '../hooks/useAccountActions';
import type { ScreenProps } from '../types/navigation';

const DEFAULT_VALUES = { name: '', email: '', password: '' };

export function RegisterScreen({ navigation }: ScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation();
  const { register } = useAccountActions();
  const { form, submission } = useSchemaForm(newAccountSchema, DEFAULT_VALUES, register);
  const [hasConsented, setHasConsented] = useState(false);
  useDiscardGuard(form.formState.isDirty);

  return (
    <PageScreen
      title={t('account.createAccount')}
      intro={t('account.registerIntro')}
      onBack={navigation.goBack}
      controls={<LanguageSelector trigger="chip" />}
      footer={
        <SubmitButton
          label={t('account.createAccount')}
          submission={submission}
          disabled={!hasConsented}
        />
      }
    >
      <EmailField control={form.control} name="email" />
      <PasswordField isNew control={form.control} name="password" label={t('account.password')} />
      {/* Last, because an invalid profession takes no focus and so is not scrolled into view. */}
      <ProfileFields control={form.control} />
      <Card>
        <ConsentBox
          label={t('account.consent')}
          checked={hasConsented}
          onChange={setHasConsented}
        />
        <Button
          variant="quiet"
          label={t('account.readTerms')}
          onPress={() => navigation.navigate('PrivacyTerms')}
        />
      </Card>
    </PageScreen>
  );
}
