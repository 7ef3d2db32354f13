import type { Knex } from 'knex';

/** A moment by the database's clock, the one that all server processes share. */
export const fromNow = (db: Knex, interval: string): Knex.Raw =>
  db.raw('now() + ?::interval', [interval]);
