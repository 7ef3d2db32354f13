import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../kit';

interface PresentButtonProps {
  onPress(): void;
}

export function PresentButton({ onPress }: PresentButtonProps): ReactElement {
  const { t } = useTranslation();
  return <RoundButton icon="fullscreen" label={t('compare.present')} onPress={onPress} />;
}
