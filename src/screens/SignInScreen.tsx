import { credentialsSchema } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSelector } from '../components/account/LanguageSelector';
import { EmailField } from '../components/form/EmailField';
import { PasswordField } from '../components/form/PasswordField';
import { SubmitButton } from '../components/form/SubmitButton';
import { Button, Callout, PageScreen } from '../components/kit';
import { useSchemaForm } from '../hooks/form/useSchemaForm';
import { useAccount } from '../hooks/useAccount';
import { useAccountActions } from '../hooks/useAccountActions';
import type { ScreenProps } from '../types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { signedOutBecause } = useAccount();
  const { signIn } = useAccountActions();
  const { form, submission } = useSchemaForm(
    credentialsSchema,
    { email: '', password: '' },
    signIn,
  );

  return (
    <PageScreen
      title={t('account.signIn')}
      onBack={() => navigation.popTo('Welcome')}
      controls={<LanguageSelector trigger="chip" />}
      footer={<SubmitButton label={t('account.signIn')} submission={submission} />}
    >
      {signedOutBecause && (
        <Callout alert tone="caution" message={t(`errors.${signedOutBecause}`)} />
      )}
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        onSubmitEditing={submission.submit}
      />
      <Button
        variant="quiet"
        label={t('account.reset.link')}
        onPress={() => navigation.navigate('PasswordReset')}
      />
    </PageScreen>
  );
}
