import type { Knex } from 'knex';
import { writeAsAccount } from '../accounts/accountWrite';
import { activePractitioners } from '../accounts/practitioners';
import { failOverdue, overdueProjections } from './ledger';

/** Ends the generations that a killed server left pending, and that no one has asked about since. */
export async function expireProjections(db: Knex): Promise<void> {
  const active = activePractitioners(db).select('id');
  for (const row of await overdueProjections(db).whereIn('practitioner_id', active)) {
    await writeAsAccount(db, row.practitioner_id, ({ trx }) => failOverdue(trx, row.session_id));
  }
}
