import type { ReactElement } from 'react';
import { CaptureErrorView } from '../components/capture/CaptureErrorView';
import { GuidedCapture } from '../components/capture/GuidedCapture';
import { Screen, TopBar } from '../components/kit';
import { useSession } from '../hooks/useSession';
import type { ScreenProps } from '../types/navigation';

export function CaptureScreen({ route, navigation }: ScreenProps<'Capture'>): ReactElement {
  const { sessionId, angle } = route.params;
  const session = useSession(sessionId);
  const closeScreen = (): void => navigation.goBack();

  if (session?.place === 'draft') {
    return <GuidedCapture session={session} retakeAngle={angle} onClose={closeScreen} />;
  }
  return (
    <Screen ground="photoGround">
      <TopBar closes onBack={closeScreen} />
      <CaptureErrorView errorCode="sessionUnavailable" onClose={closeScreen} />
    </Screen>
  );
}
