import type { Angle, Choice } from '@semblante/domain';
import { useState } from 'react';
import { failureCodeOf } from '../../services/api/ApiError';
import type { FailureCode } from '../../types/failure';
import type { ScreenProps } from '../../types/navigation';
import type { SessionView } from '../../types/session';
import { useSaveSession } from '../projection/useSaveSession';
import { usePatient } from '../usePatient';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useSessionActions } from '../useSessionActions';

export interface ZonePlan {
  session: SessionView;
  patientName: string | undefined;
  isConsentWithdrawn: boolean;
  canSave: boolean;
  canGenerate: boolean;
  /** True when a projection for the current selections exists or is being generated. */
  hasProjection: boolean;
  isSaving: boolean;
  toggleErrorCode: FailureCode | null;
  toggleSelection(choice: Choice): void;
  retakePhoto(angle: Angle): void;
  openProjection(): void;
  saveSession(): void;
}

/** Returns null when the session does not exist, for example after deletion on another device. */
export function useZonePlan(
  sessionId: string,
  navigation: ScreenProps<'Zones'>['navigation'],
): ZonePlan | null {
  const session = useSession(sessionId);
  const { patient } = usePatient(session?.patientId);
  const { toggleChoice, generate } = useSessionActions();
  const { saveSession, isSaving } = useSaveSession(sessionId);
  const { haptics } = useServices();
  const [toggleErrorCode, setToggleErrorCode] = useState<FailureCode | null>(null);
  if (!session) return null;

  const isDraft = session.place === 'draft';
  const isGenerating = session.status === 'generating';
  const hasProjection = session.projection !== null || isGenerating;

  return {
    session,
    patientName: patient?.name,
    isConsentWithdrawn: patient?.imageConsentAt === null,
    // Saving makes the session read-only, which would discard the projection being generated.
    canSave: isDraft && !isGenerating,
    canGenerate: isDraft && !isSaving && session.selections.length > 0,
    hasProjection,
    isSaving,
    toggleErrorCode,
    saveSession,
    toggleSelection(choice) {
      haptics.play('light');
      setToggleErrorCode(null);
      toggleChoice(sessionId, choice).catch(error => setToggleErrorCode(failureCodeOf(error)));
    },
    retakePhoto: angle => navigation.navigate('Capture', { sessionId, angle }),
    openProjection() {
      if (!hasProjection) void generate(sessionId);
      navigation.navigate('Projection', { sessionId });
    },
  };
}
