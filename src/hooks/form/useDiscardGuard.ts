import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../useConfirm';

/** Asks before leaving a screen with unsaved typing. Call what it returns to leave unasked. */
export function useDiscardGuard(dirty: boolean): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const released = useRef(false);

  const askToDiscard = (): Promise<boolean> =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    });

  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
  };
}
