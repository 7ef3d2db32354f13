import type { AccountWrite } from '../accounts/accountWrite';
import { findWritable } from '../changes/tombstones';
import type { StoredPatient } from '../database/tables';
import { HttpError } from '../http/HttpError';

export async function requirePatient(write: AccountWrite, id: string): Promise<StoredPatient> {
  const patient = await findWritable(write, 'patients', id);
  if (!patient) throw new HttpError('not_found');
  return patient;
}

export async function requireImageConsent(write: AccountWrite, id: string): Promise<void> {
  const patient = await requirePatient(write, id);
  if (!patient.image_consent_at) throw new HttpError('consent_required');
}
