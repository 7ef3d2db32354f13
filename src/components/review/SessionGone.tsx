import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, StateView } from '../kit';

interface SessionGoneProps {
  onLeave(): void;
}

/** For a session that was deleted on another device while open here. */
export function SessionGone({ onLeave }: SessionGoneProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView
        icon="image-off-outline"
        title={t('zones.gone.title')}
        message={t('zones.gone.message')}
      >
        <Button label={t('common.back')} onPress={onLeave} />
      </StateView>
    </Screen>
  );
}
