import type { ReactElement } from 'react';
import { ProjectionContent } from '../components/projection/ProjectionContent';
import { SessionGone } from '../components/review/SessionGone';
import { useSession } from '../hooks/useSession';
import type { ScreenProps } from '../types/navigation';

/** Zones always lies beneath this screen, and is of no use either once the session is gone. */
const CONSULTATION_SCREENS = 2;

export function ProjectionScreen({ navigation, route }: ScreenProps<'Projection'>): ReactElement {
  const session = useSession(route.params.sessionId);
  const frontal = session?.captures.frontal;
  if (!frontal) return <SessionGone onLeave={() => navigation.pop(CONSULTATION_SCREENS)} />;
  return <ProjectionContent session={session} frontal={frontal} onBack={navigation.goBack} />;
}
