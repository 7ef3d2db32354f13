import type { Changes } from '@semblante/domain';
import type { Knex } from 'knex';
import type { TombstoneRow } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { toPatient } from '../patients/patientView';

export const PATIENTS_PER_REPLY = 500;

/** The cursor is the account's revision. Without one, there is nothing to report yet. */
export async function listChanges(
  db: Knex,
  practitionerId: string,
  since: number | undefined,
): Promise<Changes> {
  // Read first: whatever commits from here on has a higher revision, and is in the next reply.
  const account = await db('practitioners').where({ id: practitionerId }).first('revision');
  if (!account) throw new HttpError('account_deleted');
  const from = (since ?? account.revision) + 1;

  const patients = await db('patients')
    .where({ practitioner_id: practitionerId })
    .whereBetween('revision', [from, account.revision])
    .orderBy('revision')
    .limit(PATIENTS_PER_REPLY);
  const upTo = patients[PATIENTS_PER_REPLY - 1]?.revision ?? account.revision;
  const tombstones = await db('tombstones')
    .where({ practitioner_id: practitionerId })
    .whereBetween('revision', [from, upTo]);
  const deletedFrom = (table: TombstoneRow['table_name']): string[] =>
    tombstones.filter(({ table_name }) => table_name === table).map(({ id }) => id);

  return {
    patients: patients.map(toPatient),
    deletedPatientIds: deletedFrom('patients'),
    deletedSessionIds: deletedFrom('sessions'),
    cursor: String(upTo),
  };
}
