import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../types/navigation';
import type { SessionView } from '../../types/session';
import { useAttempt } from '../useAttempt';
import { useSessionActions } from '../useSessionActions';

interface SessionListActions {
  startSession(): void;
  openSession(session: SessionView): void;
  discardDraft(session: SessionView): void;
}

export function useSessionListActions({
  navigation,
  route,
}: ScreenProps<'PatientDetail'>): SessionListActions {
  const { t } = useTranslation();
  const runAction = useAttempt();
  const actions = useSessionActions();

  return {
    startSession: () =>
      runAction(async () => {
        navigation.navigate('Capture', { sessionId: await actions.start(route.params.patientId) });
      }),
    openSession({ id: sessionId, place, status }) {
      // The second tap of a double tap would push Zones and Projection again.
      if (!navigation.isFocused()) return;
      if (place !== 'draft') return navigation.navigate('SessionReview', { sessionId });
      if (status === 'draft') return navigation.navigate('Capture', { sessionId });
      // Zones is pushed first, so that navigating back from Projection opens the selections.
      navigation.navigate('Zones', { sessionId });
      if (status !== 'captured' && status !== 'zoned') {
        navigation.navigate('Projection', { sessionId });
      }
    },
    discardDraft: ({ id }) =>
      runAction(() => actions.remove(id), {
        title: t('patients.sessions.discard.title'),
        message: t('patients.sessions.discard.message'),
        note: t('common.recordsReminder'),
        confirmLabel: t('common.delete'),
        destructive: true,
      }),
  };
}
