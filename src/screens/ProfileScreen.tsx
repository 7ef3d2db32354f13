import { profileSchema } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../components/account/ProfileFields';
import { SubmitButton } from '../components/form/SubmitButton';
import { PageScreen } from '../components/kit';
import { useDiscardGuard } from '../hooks/form/useDiscardGuard';
import { useSchemaForm } from '../hooks/form/useSchemaForm';
import { useAccount } from '../hooks/useAccount';
import { useAccountActions } from '../hooks/useAccountActions';
import type { ScreenProps } from '../types/navigation';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { name, profession, email } = useAccount().practitioner ?? {};
  const { updateProfile } = useAccountActions();
  const { form, submission } = useSchemaForm(profileSchema, { name, profession }, async profile => {
    await updateProfile(profile);
    allowLeaving();
    navigation.goBack();
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  return (
    <PageScreen
      title={t('account.profile')}
      intro={email}
      onBack={navigation.goBack}
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      <ProfileFields control={form.control} />
    </PageScreen>
  );
}
