import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  // A trusted extension: the database's owner can install it without being a superuser.
  await db.raw('create extension if not exists pg_trgm');
  // Serves `like '%word%'`. With fastupdate on, each search would also scan a pending list.
  await db.raw(`
    create index patients_name_trigram_index on patients
    using gin (name_normalized gin_trgm_ops) with (fastupdate = off)`);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop index patients_name_trigram_index');
}
