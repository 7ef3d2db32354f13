import type { Knex } from 'knex';
import { HttpError } from '../http/HttpError';
import { activePractitioners } from './practitioners';

export interface AccountWrite {
  trx: Knex.Transaction;
  practitionerId: string;
}

/**
 * Runs `work` in a transaction that holds the account's lock. One practitioner's writes thus take
 * turns across all server processes: what a guard finds stays true until the commit, and a write
 * that was in flight during a deletion sees that deletion.
 */
export function writeAsAccount<Result>(
  db: Knex,
  practitionerId: string,
  work: (write: AccountWrite) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async trx => {
    const account = await activePractitioners(trx)
      .where({ id: practitionerId })
      .forNoKeyUpdate()
      .first('id');
    if (!account) throw new HttpError('account_deleted');
    return work({ trx, practitionerId });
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
