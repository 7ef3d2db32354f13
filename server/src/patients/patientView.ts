import type { Patient, PatientRow } from '@semblante/domain';
import type { Knex } from 'knex';
import type { StoredPatient } from '../database/tables';
import { HttpError } from '../http/HttpError';

/** All that a list reads. Notes can be long, and no list shows them. */
export const LISTED_COLUMNS = [
  'id',
  'name',
  'name_normalized',
  'birth_date',
  'image_consent_at',
  'last_session_at',
] as const;
export type ListedPatient = Pick<StoredPatient, (typeof LISTED_COLUMNS)[number]>;

export const toPatientRow = (stored: ListedPatient): PatientRow => ({
  id: stored.id,
  name: stored.name,
  birthDate: stored.birth_date,
  imageConsentAt: stored.image_consent_at?.toISOString() ?? null,
  lastSessionAt: stored.last_session_at?.toISOString() ?? null,
});

export const toPatient = (stored: StoredPatient): Patient => ({
  ...toPatientRow(stored),
  sex: stored.sex,
  phone: stored.phone,
  notes: stored.notes,
  createdAt: stored.created_at.toISOString(),
  updatedAt: stored.updated_at.toISOString(),
});

export async function readPatient(db: Knex, practitionerId: string, id: string): Promise<Patient> {
  const stored = await db('patients').where({ id, practitioner_id: practitionerId }).first();
  if (!stored) throw new HttpError('not_found');
  return toPatient(stored);
}
