import type { FailureCode } from '../../types/failure';
import { reissueDraft } from '../drafts/plans';
import { forgetPatients, lookUpPatient } from '../patients/cache';
import { selectIsUnsent, selectPatientRecord } from '../patients/selectors';
import { putPatients } from '../patients/slice';
import type { Plan } from '../plan';
import { forgetSessions } from '../sessions/cache';
import { rowsOfPatient } from '../table';
import type { Scope } from '../Workspace';
import { giveUp } from './plans';
import { selectLane } from './selectors';
import type { Change } from './slice';

// The server will never take a save under this session's id.
const SPENT_ID: FailureCode[] = ['gone', 'not_found', 'session_saved', 'conflict'];

/** All that was queued for a patient falls with their creation. Their drafts keep them listed. */
const refuseCreation =
  (change: Change, code: FailureCode): Plan =>
  state => {
    const { patientId } = change;
    if (!selectIsUnsent(state, patientId)) return giveUp([change], code);
    const patient = selectPatientRecord(state, patientId);
    const hasDrafts = rowsOfPatient(state.drafts, patientId).length > 0;
    return [
      giveUp(selectLane(state, patientId), code),
      patient && hasDrafts
        ? putPatients([{ ...patient, lastSessionAt: null, localOnly: true }])
        : [],
    ];
  };

function refuse(scope: Scope, change: Change, code: FailureCode): Plan {
  const missing = code === 'gone' || code === 'not_found';
  switch (change.kind) {
    case 'createPatient':
      return code === 'gone'
        ? forgetPatients(scope, [change.patientId])
        : refuseCreation(change, code);
    case 'deletePatient':
      return missing ? forgetPatients(scope, [change.patientId]) : giveUp([change], code);
    case 'deleteSession':
      return missing ? forgetSessions(scope, [change.sessionId]) : giveUp([change], code);
    case 'saveSession':
      return [
        giveUp([change], code),
        SPENT_ID.includes(code) ? reissueDraft(scope, change.sessionId) : [],
      ];
    default:
      return giveUp([change], code);
  }
}

/** What it means for the device that a change will never be accepted. */
export async function afterRefusal(scope: Scope, change: Change, code: FailureCode): Promise<Plan> {
  // The cause is often news from another device: the patient was deleted, or withdrew consent.
  const news = await lookUpPatient(scope, change.patientId);
  return [state => (state.queue[change.id] ? refuse(scope, change, code) : []), news];
}
