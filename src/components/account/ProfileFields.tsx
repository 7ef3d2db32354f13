import { PROFESSIONS, type Profile } from '@semblante/domain';
import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';

interface ProfileFieldsProps<Values extends Profile> {
  control: Control<Values>;
}

export function ProfileFields<Values extends Profile>({
  control,
}: ProfileFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name={'name' as Path<Values>}
        label={t('account.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name={'profession' as Path<Values>}
        label={t('account.profession')}
        options={PROFESSIONS.map(value => ({ value, label: t(`account.professions.${value}`) }))}
      />
    </>
  );
}
