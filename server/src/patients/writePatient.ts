import {
  normalizeName,
  type NewPatient,
  type Patient,
  type PatientChanges,
} from '@semblante/domain';
import { nextRevision, type AccountWrite } from '../accounts/accountWrite';
import { bury, findWritable, lookUp } from '../changes/tombstones';
import type { StoredPatient } from '../database/tables';
import { requirePatient } from './guards';
import { readPatient } from './patientView';

// Knex leaves out what is undefined, so a field that was not sent is not touched.
function toColumns(fields: PatientChanges): Partial<StoredPatient> {
  const { name, birthDate, sex, phone, notes, imageConsentAt: consent } = fields;
  return {
    name,
    name_normalized: name && normalizeName(name),
    birth_date: birthDate,
    sex,
    phone,
    notes,
    image_consent_at: typeof consent === 'string' ? new Date(consent) : consent,
  };
}

async function revise(
  write: AccountWrite,
  id: string,
  columns: Partial<StoredPatient>,
): Promise<void> {
  const { trx } = write;
  // Of two copies the app keeps the one updated later, so this always moves forward.
  const updatedAt = trx.raw(`greatest(clock_timestamp(), updated_at + interval '1 millisecond')`);
  const revision = await nextRevision(write);
  await trx('patients')
    .where({ id })
    .update({ ...columns, revision, updated_at: updatedAt });
}

/** The patient's row holds today's consent; these events prove what it was on any earlier day. */
async function recordConsent(write: AccountWrite, id: string, given: string | null): Promise<void> {
  await write.trx('consent_events').insert({ patient_id: id, image_consent_at: given });
}

/** A repeat changes nothing, so that it cannot undo an edit made since the first one. */
export async function createPatient(write: AccountWrite, patient: NewPatient): Promise<Patient> {
  const { trx, practitionerId } = write;
  const { id, imageConsentAt } = patient;
  if (!(await findWritable(write, 'patients', id))) {
    await trx('patients').insert({
      ...toColumns(patient),
      id,
      practitioner_id: practitionerId,
      revision: await nextRevision(write),
    });
    if (imageConsentAt) await recordConsent(write, id, imageConsentAt);
  }
  return readPatient(trx, practitionerId, id);
}

/** Timestamps in the future are ignored, so that a wrong device clock cannot block a renewal. */
async function hasConsentSince(
  { trx }: AccountWrite,
  patientId: string,
  timestamp: string,
): Promise<boolean> {
  const event = await trx('consent_events')
    .where({ patient_id: patientId })
    .whereBetween('image_consent_at', [new Date(timestamp), new Date()])
    .first('id');
  return event !== undefined;
}

export async function updatePatient(
  write: AccountWrite,
  id: string,
  changes: PatientChanges,
): Promise<Patient> {
  const { trx, practitionerId } = write;
  const storedPatient = await requirePatient(write, id);
  const storedConsentAt = storedPatient.image_consent_at?.toISOString() ?? null;
  let { imageConsentAt = storedConsentAt } = changes;
  // After a withdrawal, a grant that is no newer than the withdrawn one is a stale request.
  if (!storedConsentAt && imageConsentAt && (await hasConsentSince(write, id, imageConsentAt))) {
    imageConsentAt = null;
  }

  await revise(write, id, toColumns({ ...changes, imageConsentAt }));
  if (imageConsentAt !== storedConsentAt) await recordConsent(write, id, imageConsentAt);
  return readPatient(trx, practitionerId, id);
}

/** An unknown id is buried too: its creation may still be on its way. */
export async function deletePatient(write: AccountWrite, id: string): Promise<void> {
  const { deleted } = await lookUp(write, 'patients', id);
  if (deleted) return;
  await bury(write, 'sessions', await write.trx('sessions').where({ patient_id: id }).pluck('id'));
  await bury(write, 'patients', [id]);
  await write.trx('patients').where({ id }).delete();
}

export async function refreshLastSession(write: AccountWrite, id: string): Promise<void> {
  const { trx } = write;
  const latest = await trx('sessions')
    .where({ patient_id: id, status: 'saved' })
    .orderBy('created_at', 'desc')
    .first('created_at');
  await revise(write, id, { last_session_at: latest?.created_at ?? null });
}
