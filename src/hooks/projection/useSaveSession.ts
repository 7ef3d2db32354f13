import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '../../types/navigation';
import { useAttempt } from '../useAttempt';
import { useExclusiveAction } from '../useExclusiveAction';
import { useServices } from '../useServices';
import { useSessionActions } from '../useSessionActions';

/** Saves the draft `sessionId`, then replaces Zones and Projection with SessionReview. */
export function useSaveSession(sessionId: string): { saveSession(): void; isSaving: boolean } {
  const navigation = useNavigation<ScreenProps<'Zones' | 'Projection'>['navigation']>();
  const sessionActions = useSessionActions();
  const { haptics } = useServices();
  const runAction = useAttempt();

  const [saveSession, isSaving] = useExclusiveAction(async () => {
    await sessionActions.save(sessionId);
    haptics.play('success');
    const retainedRoutes = navigation
      .getState()
      .routes.filter(({ name }) => name !== 'Zones' && name !== 'Projection')
      .map(({ key, name, params }) => ({ key, name, params }));
    navigation.reset({
      index: retainedRoutes.length,
      routes: [...retainedRoutes, { name: 'SessionReview', params: { sessionId } }],
    });
  });

  return { saveSession: () => void runAction(saveSession), isSaving };
}
