import { LIMITS } from '@semblante/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InputBox } from '../form/InputBox';
import { Icon, IconButton } from '../kit';

interface PatientSearchBoxProps {
  text: string;
  onChange(text: string): void;
  onSubmit(): void;
}

export function PatientSearchBox({
  text,
  onChange,
  onSubmit,
}: PatientSearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={t('patients.search')}
      placeholder={t('patients.search')}
      enterKeyHint="search"
      autoComplete="off"
      autoCorrect={false}
      maxLength={LIMITS.searchLength}
      value={text}
      onChangeText={onChange}
      onSubmitEditing={() => onSubmit()}
      leading={<Icon name="magnify" color="textFaint" />}
      trailing={
        text !== '' && (
          <IconButton icon="close" label={t('patients.clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
