import { LIMITS, type Language, type ProjectionRequest } from '@semblante/domain';
import { writeAsAccount } from '../accounts/accountWrite';
import { fromNow } from '../database/fromNow';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { openSession, requirePartOf } from '../sessions/guards';
import { failOverdue, generationsLeft } from './ledger';
import { promptFor } from './prompt';

/** For storing a picture that arrived at the last moment. */
const GRACE_MS = 5000;

export interface Generation extends ProjectionRequest {
  practitionerId: string;
  sessionId: string;
  language: Language;
}

/** Takes one of the session's generations. False when an earlier request with this id did. */
export function claimGeneration(
  { db, model, generationMs }: Dependencies,
  { id, practitionerId, sessionId, patientId, selections }: Generation,
): Promise<boolean> {
  return writeAsAccount(db, practitionerId, async write => {
    const { trx } = write;
    const session = await openSession(write, sessionId, patientId);
    const earlier = await trx('projections').where({ id }).first();
    if (earlier) {
      requirePartOf(session, earlier, 'id');
      return false;
    }
    if (session.status === 'saved') throw new HttpError('session_saved');
    await failOverdue(trx, sessionId);
    if ((await generationsLeft(trx, sessionId)) <= 0) {
      throw new HttpError('generation_limit', { limit: LIMITS.generationsPerSession });
    }

    await trx('projections').insert({
      id,
      practitioner_id: practitionerId,
      session_id: sessionId,
      status: 'pending',
      prompt: promptFor(selections),
      model: model.name,
      generative: model.generative,
      expires_at: fromNow(trx, `${generationMs + GRACE_MS} milliseconds`),
    });
    await trx('sessions')
      .where({ id: sessionId })
      .update({ status: 'generating', error_code: null });
    return true;
  });
}
