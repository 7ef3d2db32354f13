import type { Knex } from 'knex';
import { MIGRATIONS } from '../../migrations';

const migrationSource: Knex.MigrationSource<string> = {
  getMigrations: async () => Object.keys(MIGRATIONS),
  getMigrationName: name => name,
  getMigration: async name => MIGRATIONS[name],
};

export async function migrate(db: Knex): Promise<void> {
  await db.transaction(async trx => {
    // Knex's own lock is a table, which two servers on a new database would both try to create.
    await trx.raw(`select pg_advisory_xact_lock(hashtext('semblante migrations'))`);
    await trx.migrate.latest({ migrationSource });
  });
}
