import type { PatientChanges } from '@semblante/domain';
import { ApiError } from '../../services/api/ApiError';
import type { PatientView } from '../../types/patient';
import type { Plan } from '../plan';
import { enqueueChange } from '../queue/plans';
import { selectQueued } from '../queue/selectors';
import type { RootState } from '../state';
import { rowsOfPatient } from '../table';
import type { Scope } from '../Workspace';
import { createBlankPatient, selectPatient } from './selectors';
import { putPatients } from './slice';

export function requirePatient(state: RootState, id: string): PatientView {
  const patient = selectPatient(state, id);
  if (!patient) throw new ApiError('not_found');
  return patient;
}

export function requireConsent(state: RootState, id: string): void {
  if (!requirePatient(state, id).imageConsentAt) throw new ApiError('consent_required');
}

/** Offers the server once more, with any corrections, a patient whom it refused to create. */
export const retryCreation =
  (scope: Scope, id: string, corrections: PatientChanges = {}): Plan =>
  state => {
    const refused = state.patients[id];
    if (!refused?.localOnly || !refused.details) return [];
    if (selectQueued(state, id, 'createPatient').length > 0) return [];
    const { name, birthDate, imageConsentAt, details } = refused;
    const fields = { name, birthDate, imageConsentAt, ...details, ...corrections };
    return enqueueChange(scope, id, { kind: 'createPatient', fields });
  };

/** Adds a blank patient if `patientId` has drafts but no record, so that they stay reachable. */
export const recoverOrphanedDrafts =
  (patientId: string): Plan =>
  state => {
    const hasDrafts = rowsOfPatient(state.drafts, patientId).length > 0;
    if (!hasDrafts || selectPatient(state, patientId)) return [];
    return putPatients([createBlankPatient(patientId)]);
  };
