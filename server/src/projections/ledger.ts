import { LIMITS, type ErrorCode, type SessionStatus } from '@semblante/domain';
import type { Knex } from 'knex';
import type { ProjectionRow } from '../database/tables';

// Every `trx` here holds the account's lock, which is what makes the count safe in a race.

type Pending = Pick<ProjectionRow, 'id' | 'session_id'>;

export const overdueProjections = (db: Knex): Knex.QueryBuilder<ProjectionRow, ProjectionRow[]> =>
  db('projections').where({ status: 'pending' }).where('expires_at', '<', db.fn.now()).select('*');

/** Only running and successful generations are counted. */
export async function generationsLeft(trx: Knex.Transaction, sessionId: string): Promise<number> {
  const counted = await trx('projections')
    .where({ session_id: sessionId })
    .whereIn('status', ['pending', 'ok'])
    .pluck('id');
  return LIMITS.generationsPerSession - counted.length;
}

function sessionStatusAfter(failure: ErrorCode | null): SessionStatus {
  if (!failure) return 'projected';
  return failure === 'generation_refused' ? 'refused' : 'failed';
}

/** A generating session takes the outcome of the last of its generations to end. */
export async function settleSession(
  trx: Knex.Transaction,
  sessionId: string,
  failure: ErrorCode | null,
): Promise<void> {
  await trx('sessions')
    .where({ id: sessionId, status: 'generating' })
    .whereNotExists(trx('projections').where({ session_id: sessionId, status: 'pending' }))
    .update({ status: sessionStatusAfter(failure), error_code: failure });
}

export async function recordFailure(
  trx: Knex.Transaction,
  { id, session_id }: Pending,
  failure: ErrorCode,
): Promise<void> {
  await trx('projections')
    .where({ id, status: 'pending' })
    .update({
      status: failure === 'generation_refused' ? 'refused' : 'error',
      error_code: failure,
    });
  await settleSession(trx, session_id, failure);
}

/** Fails the session's generations whose server died before it could record an outcome. */
export async function failOverdue(trx: Knex.Transaction, sessionId: string): Promise<void> {
  for (const row of await overdueProjections(trx).where({ session_id: sessionId })) {
    await recordFailure(trx, row, 'generation_timeout');
  }
}
