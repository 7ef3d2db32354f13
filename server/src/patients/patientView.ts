import type { Patient, PatientRow } from '@semblante/domain';
import type { Knex } from 'knex';
import type { StoredPatient } from '../database/tables';
import { HttpError } from '../http/HttpError';

const ROW_COLUMNS = `id, name, name_normalized, image_consent_at, last_session_at,
  to_char(birth_date, 'YYYY-MM-DD') as birth_date`;

export const rowColumns = (db: Knex): Knex.Raw => db.raw(ROW_COLUMNS);

export const patientColumns = (db: Knex): Knex.Raw =>
  db.raw(`${ROW_COLUMNS}, sex, phone, notes, revision, created_at, updated_at`);

export const toPatientRow = (stored: StoredPatient): PatientRow => ({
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
  const [stored] = await db('patients')
    .where({ id, practitioner_id: practitionerId })
    .select<StoredPatient[]>(patientColumns(db));
  if (!stored) throw new HttpError('not_found');
  return toPatient(stored);
}
