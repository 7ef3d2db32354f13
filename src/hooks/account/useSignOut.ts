import { useTranslation } from 'react-i18next';
import { useAccountActions } from '../useAccountActions';
import { useAttempt } from '../useAttempt';
import { useUnsyncedWork } from '../useUnsyncedWork';

/** Returns a sign-out action whose confirmation counts the unsynced drafts and changes. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const runAction = useAttempt();
  const { signOut } = useAccountActions();
  const unsyncedCounts = useUnsyncedWork();
  const dataLossWarnings = (['drafts', 'changes'] as const)
    .filter(kind => unsyncedCounts[kind] > 0)
    .map(kind => t(`account.signOut.${kind}`, { count: unsyncedCounts[kind] }));

  return () =>
    runAction(signOut, {
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      note: dataLossWarnings.join(' ') || undefined,
      confirmLabel: t('account.signOut.action'),
      destructive: dataLossWarnings.length > 0,
    });
}
