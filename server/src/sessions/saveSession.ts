import { choiceKey, type Session, type SessionSave } from '@semblante/domain';
import type { AccountWrite } from '../accounts/accountWrite';
import type { SessionRow } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { refreshLastSession } from '../patients/writePatient';
import { openSession, requirePartOf } from './guards';
import { readSession } from './readSessions';
import { readSelections, replaceSelections } from './selections';

const sameMembers = (a: string[], b: string[]): boolean =>
  a.length === b.length && a.every(member => b.includes(member));

async function requireRepeat(
  { trx }: AccountWrite,
  saved: SessionRow,
  save: SessionSave,
): Promise<void> {
  const selections = await readSelections(trx, [saved.id]);
  const isRepeat =
    saved.projection_id === save.projectionId &&
    sameMembers(saved.capture_ids ?? [], save.captureIds) &&
    sameMembers(selections.map(choiceKey), save.selections.map(choiceKey));
  if (!isRepeat) throw new HttpError('session_saved');
}

async function requireOwnParts(
  { trx }: AccountWrite,
  session: SessionRow,
  { captureIds, projectionId }: SessionSave,
): Promise<void> {
  const captures = await trx('captures').whereIn('id', captureIds);
  for (const capture of captures) requirePartOf(session, capture, 'captureIds');
  if (!projectionId) return;
  const projection = await trx('projections').where({ id: projectionId, status: 'ok' }).first();
  if (!projection) throw new HttpError('conflict', { fields: { projectionId: 'invalid' } });
  requirePartOf(session, projection, 'projectionId');
}

/** Marks the session saved once every capture that Save named is stored, and drops the rest. */
export async function finishSave(write: AccountWrite, session: SessionRow): Promise<void> {
  const { trx } = write;
  const { id, capture_ids: captureIds } = session;
  if (!captureIds) return;
  const ofSession = { session_id: id };
  const angles = await trx('captures').where(ofSession).whereIn('id', captureIds).pluck('angle');
  if (new Set(angles).size < angles.length) {
    throw new HttpError('conflict', { fields: { angle: 'invalid' } });
  }
  if (angles.length < captureIds.length) return;

  await trx('captures').where(ofSession).whereNotIn('id', captureIds).delete();
  await trx('projections').where(ofSession).whereNot('id', session.projection_id).delete();
  await trx('sessions')
    .where({ id })
    .update({ status: 'saved', error_code: null, synced_at: trx.fn.now() });
  await refreshLastSession(write, session.patient_id);
}

/** Until its last capture arrives, a Save can be replaced by another. After that, only repeated. */
export async function saveSession(write: AccountWrite, save: SessionSave): Promise<Session> {
  const { trx, practitionerId } = write;
  const session = await openSession(write, save.id, save.patientId);
  if (session.status === 'saved') {
    await requireRepeat(write, session, save);
  } else {
    await requireOwnParts(write, session, save);
    await replaceSelections(trx, save.id, save.selections);
    const [updated] = await trx('sessions')
      .where({ id: save.id })
      .update({
        created_at: new Date(save.createdAt),
        capture_ids: save.captureIds,
        projection_id: save.projectionId,
      })
      .returning('*');
    await finishSave(write, updated);
  }
  return readSession(trx, practitionerId, save.id);
}
