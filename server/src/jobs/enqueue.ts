import type { Knex } from 'knex';

export type JobName =
  'remove_files' | 'purge_accounts' | 'mail_reset_codes' | 'expire_projections' | 'expire_rows';

/**
 * Given a transaction, the job follows its commit or rollback. A job carries no payload: it reads
 * what is left to do from the tables, so the queue holds nothing personal and a rerun is harmless.
 */
export async function enqueue(db: Knex, job: JobName): Promise<void> {
  await db.raw('select graphile_worker.add_job(?)', [job]);
}
