import { normalizeName, type Patient, type PatientRow } from '@semblante/domain';
import isEqual from 'lodash-es/isEqual';
import { dropDrafts } from '../drafts/slice';
import { isMissing, isRefusal } from '../failures';
import type { Plan } from '../plan';
import { cancelUploadsWithoutConsent, giveUp, isDeletion } from '../queue/plans';
import { selectQueued } from '../queue/selectors';
import { ACCOUNT_LANE, dropChanges } from '../queue/slice';
import { dropSessions } from '../sessions/slice';
import type { RootState } from '../state';
import { dropUnreadRecords, selectHasUnreadChange } from '../storage/unreadRecords';
import type { AcceptRecord } from '../sync/freshness';
import { idsOf, rowsOf, type Table } from '../table';
import type { Scope } from '../Workspace';
import { selectIsUnsent } from './selectors';
import { dropPatients, putPatients, type PatientRecord } from './slice';

function recordOf(row: PatientRow, known: PatientRecord | undefined): PatientRecord {
  const { id, name, birthDate, imageConsentAt, lastSessionAt } = row;
  return {
    id,
    name,
    nameNormalized: known?.name === name ? known.nameNormalized : normalizeName(name),
    birthDate,
    imageConsentAt,
    lastSessionAt,
    details: known?.details ?? null,
    updatedAt: known?.updatedAt ?? null,
    localOnly: false,
  };
}

const keep =
  (records: PatientRecord[]): Plan =>
  ({ patients }) => [
    putPatients(records.filter(record => !isEqual(record, patients[record.id]))),
    cancelUploadsWithoutConsent,
  ];

/** Takes in the rows of a list. They carry no version, so only fresh ones count. */
export const receiveRows =
  (rows: PatientRow[], acceptRecord: AcceptRecord): Plan =>
  ({ patients }) =>
    keep(rows.filter(({ id }) => acceptRecord(id)).map(row => recordOf(row, patients[row.id])));

/** Takes in whole records, unless a later version or the deletion is known already. */
export const receivePatients =
  ({ freshness }: Scope, received: Patient[]): Plan =>
  ({ patients }) => {
    const latest = received.filter(
      ({ id, updatedAt }) =>
        !freshness.isDeleted(id) && updatedAt >= (patients[id]?.updatedAt ?? ''),
    );
    idsOf(latest).forEach(freshness.markUpdated);
    return keep(
      latest.map(({ sex, phone, notes, updatedAt, ...row }) => ({
        ...recordOf(row, patients[row.id]),
        details: { sex, phone, notes },
        updatedAt,
      })),
    );
  };

function filterByPatientIds<Row extends { patientId: string }>(
  table: Table<Row>,
  ids: string[],
): Row[] {
  const patientIds = new Set(ids);
  return rowsOf(table).filter(({ patientId }) => patientIds.has(patientId));
}

/** Removes the sessions, drafts and queued changes of `patientIds`, which deletes their images. */
export const dropDependentRecords =
  (patientIds: string[]): Plan =>
  ({ sessions, drafts, queue, unreadRecords }) => [
    dropSessions(idsOf(filterByPatientIds(sessions, patientIds))),
    dropDrafts(idsOf(filterByPatientIds(drafts, patientIds))),
    dropChanges(idsOf(filterByPatientIds(queue, patientIds))),
    dropUnreadRecords(idsOf(filterByPatientIds(unreadRecords, patientIds))),
  ];

/** The server no longer has these patients. */
export const forgetPatients =
  ({ freshness }: Scope, ids: string[]): Plan =>
  ({ queue }) => {
    ids.forEach(freshness.markDeleted);
    const unsentChanges = filterByPatientIds(queue, ids).filter(change => !isDeletion(change));
    return [giveUp(unsentChanges, 'gone'), dropDependentRecords(ids), dropPatients(ids)];
  };

/** Whether a 404 for `patientId` may mean that the create request has not arrived yet. */
function isCreatePossiblyPending(state: RootState, patientId: string): boolean {
  // A queued delete replaces the queued create, whose request may still be in flight.
  const hasQueuedDelete = selectQueued(state, patientId, 'deletePatient').length > 0;
  return (
    hasQueuedDelete || selectIsUnsent(state, patientId) || selectHasUnreadChange(state, patientId)
  );
}

/** Fetches `patientId`. Returns the plan that caches the response, or removes the patient on 404. */
export async function lookUpPatient(scope: Scope, patientId: string): Promise<Plan> {
  if (patientId === ACCOUNT_LANE) return [];
  if (isCreatePossiblyPending(scope.journal.state(), patientId)) return [];
  try {
    return receivePatients(scope, [await scope.api.getPatient(patientId)]);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return isMissing(error) ? forgetPatients(scope, [patientId]) : [];
  }
}
