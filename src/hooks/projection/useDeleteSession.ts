import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../useAttempt';
import { useSessionActions } from '../useSessionActions';
import { useToast } from '../useToast';

/** Asks, deletes, and leaves the screen. `leaving` stays true while the screen slides away. */
export function useDeleteSession(sessionId: string): { askToDelete(): void; leaving: boolean } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessions = useSessionActions();
  const attempt = useAttempt();
  const toast = useToast();
  const [leaving, setLeaving] = useState(false);

  const deleteAndLeave = async (): Promise<void> => {
    setLeaving(true);
    try {
      await sessions.remove(sessionId);
    } catch (error) {
      setLeaving(false);
      throw error;
    }
    toast(t('projection.review.deleted'));
    navigation.goBack();
  };

  const askToDelete = (): void =>
    void attempt(deleteAndLeave, {
      title: t('projection.review.deleteTitle'),
      message: t('projection.review.deleteMessage'),
      note: t('common.recordsReminder'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });

  return { askToDelete, leaving };
}
