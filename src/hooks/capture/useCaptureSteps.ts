import { useNavigation } from '@react-navigation/native';
import { ANGLES, firstMissingAngle, type Angle } from '@semblante/domain';
import { useEffect, useState } from 'react';
import type { ScreenProps } from '../../types/navigation';
import type { SessionView } from '../../types/session';

const LAST_ANGLE = ANGLES[ANGLES.length - 1];

export interface CaptureSteps {
  angle: Angle;
  isComplete: boolean;
  /** A null `angle` selects the first angle that has no capture. */
  selectAngle(angle: Angle | null): void;
}

/** Tracks the current angle, and navigates to Zones once every angle has a capture. */
export function useCaptureSteps(session: SessionView, retakeAngle?: Angle): CaptureSteps {
  const { id: sessionId, captures } = session;
  const navigation = useNavigation<ScreenProps<'Capture'>['navigation']>();
  const [selectedAngle, selectAngle] = useState(retakeAngle ?? null);
  const pendingAngle = selectedAngle ?? firstMissingAngle(captures);
  const isComplete = pendingAngle === null;

  useEffect(() => {
    // `popTo` returns to Zones after a retake, and otherwise replaces this screen with Zones.
    if (isComplete) navigation.popTo('Zones', { sessionId });
  }, [isComplete, navigation, sessionId]);

  return { angle: pendingAngle ?? retakeAngle ?? LAST_ANGLE, isComplete, selectAngle };
}
