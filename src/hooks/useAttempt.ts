import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCodeOf } from '../services/api/ApiError';
import { useConfirm, type Question } from './useConfirm';
import { useToast } from './useToast';

type Attempt = (action: () => Promise<unknown>, askFirst?: Question) => Promise<void>;

/** Runs an action, after a question when there is one, and says why if it fails. */
export function useAttempt(): Attempt {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  return useCallback<Attempt>(
    async (action, askFirst) => {
      if (askFirst && !(await confirm(askFirst))) return;
      await action().catch(error => toast(t(`errors.${failureCodeOf(error)}`), 'danger'));
    },
    [confirm, t, toast],
  );
}
