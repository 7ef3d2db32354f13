import type { Angle } from '@semblante/domain';
import type { CaptureView } from '../../types/session';
import { usePatientSessions } from '../usePatientSessions';

/** Returns the capture of `angle` from the patient's newest saved or queued session. */
export function useLastVisitCapture(patientId: string, angle: Angle): CaptureView | null {
  const { sessions } = usePatientSessions(patientId);
  const lastSession = sessions.find(
    session => (session.place === 'saved' || session.place === 'queued') && session.captures[angle],
  );
  return lastSession?.captures[angle] ?? null;
}
