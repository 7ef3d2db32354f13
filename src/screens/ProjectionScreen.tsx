import type { ReactElement } from 'react';
import { ProjectionContent } from '../components/projection/ProjectionContent';
import { SessionNotFound } from '../components/review/SessionNotFound';
import { useSession } from '../hooks/useSession';
import type { ScreenProps } from '../types/navigation';

/** Projection and Zones, which is always below it and shows the same deleted session. */
const SESSION_SCREEN_COUNT = 2;

export function ProjectionScreen({ navigation, route }: ScreenProps<'Projection'>): ReactElement {
  const session = useSession(route.params.sessionId);
  const frontal = session?.captures.frontal;
  if (!frontal) return <SessionNotFound onBack={() => navigation.pop(SESSION_SCREEN_COUNT)} />;
  return <ProjectionContent session={session} frontal={frontal} onBack={navigation.goBack} />;
}
