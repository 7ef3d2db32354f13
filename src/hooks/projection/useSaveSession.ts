import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ScreenProps } from '../../types/navigation';
import { useAttempt } from '../useAttempt';
import { useServices } from '../useServices';
import { useSessionActions } from '../useSessionActions';

/** Saves a draft, then swaps the consultation's screens for its review. */
export function useSaveSession(sessionId: string): { save(): void; saving: boolean } {
  const navigation = useNavigation<ScreenProps<'Zones' | 'Projection'>['navigation']>();
  const sessions = useSessionActions();
  const { haptics } = useServices();
  const attempt = useAttempt();
  const [saving, setSaving] = useState(false);

  const saveAndReview = async (): Promise<void> => {
    setSaving(true);
    await sessions.save(sessionId).finally(() => setSaving(false));
    haptics.play('success');
    const beneath = navigation
      .getState()
      .routes.filter(({ name }) => name !== 'Zones' && name !== 'Projection')
      .map(({ key, name, params }) => ({ key, name, params }));
    navigation.reset({
      index: beneath.length,
      routes: [...beneath, { name: 'SessionReview', params: { sessionId } }],
    });
  };

  return { save: () => void attempt(saveAndReview), saving };
}
