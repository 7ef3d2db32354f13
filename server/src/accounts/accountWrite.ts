import type { Knex } from 'knex';
import { HttpError } from '../http/HttpError';
import { activePractitioners } from './practitioners';

export interface AccountWrite {
  trx: Knex.Transaction;
  practitionerId: string;
}

const IDLE_TRANSACTION_TIMEOUT_MS = 20_000;

/**
 * Runs `operation` in a transaction that locks the practitioner's row. This serializes the account's
 * writes across processes: a guard's result stays valid until commit, and a write that was in
 * flight during a deletion observes that deletion.
 */
export function writeAsAccount<Result>(
  db: Knex,
  practitionerId: string,
  operation: (write: AccountWrite) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async trx => {
    // If this process or its disk hangs, PostgreSQL releases the lock. Otherwise the account's
    // retries would wait for it and exhaust the connection pool of every process.
    await trx.raw(`set local idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`);
    const account = await activePractitioners(trx)
      .where({ id: practitionerId })
      .forNoKeyUpdate()
      .first('id');
    if (!account) throw new HttpError('account_deleted');
    return operation({ trx, practitionerId });
  });
}

/** Drawn under the account's lock, revisions become visible in order, and none is skipped over. */
export async function nextRevision({ trx, practitionerId }: AccountWrite): Promise<number> {
  const [{ revision }] = await trx('practitioners')
    .where({ id: practitionerId })
    .increment('revision')
    .returning('revision');
  return revision;
}
