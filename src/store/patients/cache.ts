import { normalizeName, type Patient, type PatientRow } from '@semblante/domain';
import isEqual from 'lodash-es/isEqual';
import { dropDrafts } from '../drafts/slice';
import { isMissing, isRefusal } from '../failures';
import type { Plan } from '../plan';
import { cancelUploadsWithoutConsent, giveUp, isDeletion } from '../queue/plans';
import { ACCOUNT_LANE, dropChanges } from '../queue/slice';
import { dropSessions } from '../sessions/slice';
import type { IsFresh } from '../sync/freshness';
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
  (rows: PatientRow[], isFresh: IsFresh): Plan =>
  ({ patients }) =>
    keep(rows.filter(({ id }) => isFresh(id)).map(row => recordOf(row, patients[row.id])));

/** Takes in whole records, unless a later version or the deletion is known already. */
export const receivePatients =
  ({ freshness }: Scope, received: Patient[]): Plan =>
  ({ patients }) => {
    const latest = received.filter(
      ({ id, updatedAt }) =>
        !freshness.isDeleted(id) && updatedAt >= (patients[id]?.updatedAt ?? ''),
    );
    idsOf(latest).forEach(freshness.learnt);
    return keep(
      latest.map(({ sex, phone, notes, updatedAt, ...row }) => ({
        ...recordOf(row, patients[row.id]),
        details: { sex, phone, notes },
        updatedAt,
      })),
    );
  };

function theirs<Row extends { patientId: string }>(table: Table<Row>, ids: string[]): Row[] {
  const patientIds = new Set(ids);
  return rowsOf(table).filter(({ patientId }) => patientIds.has(patientId));
}

/** Removes the sessions, drafts and queued changes of patients, and so their pictures. */
export const dropBelongings =
  (ids: string[]): Plan =>
  ({ sessions, drafts, queue }) => [
    dropSessions(idsOf(theirs(sessions, ids))),
    dropDrafts(idsOf(theirs(drafts, ids))),
    dropChanges(idsOf(theirs(queue, ids))),
  ];

/** The server no longer has these patients. */
export const forgetPatients =
  ({ freshness }: Scope, ids: string[]): Plan =>
  ({ queue }) => {
    ids.forEach(freshness.deleted);
    const thwarted = theirs(queue, ids).filter(change => !isDeletion(change));
    return [giveUp(thwarted, 'gone'), dropBelongings(ids), dropPatients(ids)];
  };

/** Asks the server how a patient stands, and gives what that means for the device. */
export async function lookUpPatient(scope: Scope, id: string): Promise<Plan> {
  if (id === ACCOUNT_LANE || selectIsUnsent(scope.journal.state(), id)) return [];
  try {
    return receivePatients(scope, [await scope.api.getPatient(id)]);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return isMissing(error) ? forgetPatients(scope, [id]) : [];
  }
}
