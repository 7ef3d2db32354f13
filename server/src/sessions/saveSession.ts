import { choiceKey, type Session, type SessionSave } from '@semblante/domain';
import type { AccountWrite } from '../accounts/accountWrite';
import type { CaptureRow, SessionRow } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { refreshLastSession } from '../patients/writePatient';
import { openSession, requirePartOf } from './guards';
import { readSession } from './readSessions';
import { readSelections, replaceSelections } from './selections';

const sameMembers = (a: string[], b: string[]): boolean =>
  a.length === b.length && a.every(member => b.includes(member));

const createProjectionConflict = (): HttpError =>
  new HttpError('conflict', { fields: { projectionId: 'invalid' } });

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

async function validateReferences(
  { trx }: AccountWrite,
  session: SessionRow,
  { captureIds, projectionId, selections }: SessionSave,
): Promise<void> {
  const captures = await trx('captures').whereIn('id', captureIds);
  for (const capture of captures) requirePartOf(session, capture, 'captureIds');
  if (!projectionId) return;
  const projection = await trx('projections').where({ id: projectionId, status: 'ok' }).first();
  if (!projection) throw createProjectionConflict();
  requirePartOf(session, projection, 'projectionId');
  if (!sameMembers(projection.choice_keys, selections.map(choiceKey))) {
    throw createProjectionConflict();
  }
}

/** Throws unless the projection `projectionId` was generated from the photo of `frontalCapture`. */
async function requireProjectionPhoto(
  { trx }: AccountWrite,
  projectionId: string,
  frontalCapture: CaptureRow | undefined,
): Promise<void> {
  const [projection] = await trx('projections').where({ id: projectionId });
  if (projection.photo_hash !== frontalCapture?.photo_hash) throw createProjectionConflict();
}

/**
 * Marks `session` as saved if every capture in its `capture_ids` is stored, and deletes its
 * unreferenced captures and projections.
 */
export async function finishSave(write: AccountWrite, session: SessionRow): Promise<void> {
  const { trx } = write;
  const { id, capture_ids: captureIds, projection_id: projectionId } = session;
  if (!captureIds) return;
  const captures = await trx('captures').where({ session_id: id }).whereIn('id', captureIds);
  const capturesByAngle = new Map(captures.map(capture => [capture.angle, capture]));
  if (capturesByAngle.size < captures.length) {
    throw new HttpError('conflict', { fields: { angle: 'invalid' } });
  }
  if (captures.length < captureIds.length) return;
  if (projectionId)
    await requireProjectionPhoto(write, projectionId, capturesByAngle.get('frontal'));

  await trx('captures').where({ session_id: id }).whereNotIn('id', captureIds).delete();
  await trx('projections').where({ session_id: id }).whereNot('id', projectionId).delete();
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
    await validateReferences(write, session, save);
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
