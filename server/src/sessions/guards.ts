import type { AccountWrite } from '../accounts/accountWrite';
import { findWritable } from '../changes/tombstones';
import type { SessionRow } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { requireImageConsent } from '../patients/guards';

/**
 * The session that Generate or Save may write to, created if this is the first the server hears of
 * it. Refuses another practitioner's, a deleted one, and a patient without image consent.
 */
export async function openSession(
  write: AccountWrite,
  id: string,
  patientId: string,
): Promise<SessionRow> {
  const existing = await findWritable(write, 'sessions', id);
  await requireImageConsent(write, patientId);
  if (existing && existing.patient_id !== patientId) {
    throw new HttpError('conflict', { fields: { patientId: 'invalid' } });
  }
  if (existing) return existing;
  const [created] = await write
    .trx('sessions')
    .insert({ id, practitioner_id: write.practitionerId, patient_id: patientId })
    .returning('*');
  return created;
}

/** As `openSession`, for a write that cannot create one. */
export async function requireSession(write: AccountWrite, id: string): Promise<SessionRow> {
  const session = await findWritable(write, 'sessions', id);
  if (!session) throw new HttpError('not_found');
  await requireImageConsent(write, session.patient_id);
  return session;
}

/** Refuses a capture or projection, named in `field`, that belongs elsewhere. */
export function requirePartOf(
  session: SessionRow,
  part: { practitioner_id: string; session_id: string },
  field: string,
): void {
  if (part.practitioner_id !== session.practitioner_id) throw new HttpError('forbidden');
  if (part.session_id !== session.id) {
    throw new HttpError('conflict', { fields: { [field]: 'invalid' } });
  }
}
