import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../useAttempt';
import { useSessionActions } from '../useSessionActions';
import { useToast } from '../useToast';

interface SessionDeletion {
  /** Shows a confirmation dialog, then deletes the session and navigates back. */
  confirmDeletion(): void;
  /** Stays true during the screen's exit transition. */
  isDeleting: boolean;
}

export function useDeleteSession(sessionId: string): SessionDeletion {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionActions = useSessionActions();
  const runAction = useAttempt();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteSession = async (): Promise<void> => {
    setIsDeleting(true);
    try {
      await sessionActions.remove(sessionId);
    } catch (error) {
      setIsDeleting(false);
      throw error;
    }
    showToast(t('projection.review.deleted'));
    navigation.goBack();
  };

  const confirmDeletion = (): void =>
    void runAction(deleteSession, {
      title: t('projection.review.deleteTitle'),
      message: t('projection.review.deleteMessage'),
      note: t('common.recordsReminder'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });

  return { confirmDeletion, isDeleting };
}
