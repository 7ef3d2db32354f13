import { readdir } from 'node:fs/promises';
import type { Stack } from '../../dev/stack';
import { waitUntil } from './waitUntil';

export type ServerStorage = Pick<Stack, 'db' | 'mediaDirectory'>;

interface DumpedRow {
  table: string;
  json: string;
}

/** Returns every row of every table, including the job queue's. */
export async function dumpDatabaseRows({ db }: ServerStorage): Promise<DumpedRow[]> {
  const tables = await db('pg_tables').whereIn('schemaname', ['public', 'graphile_worker']);
  const selects = tables.map(({ schemaname, tablename }) =>
    db.raw('select ?::text as "table", to_jsonb(source)::text as json from ?? source', [
      tablename,
      `${schemaname}.${tablename}`,
    ]),
  );
  return db.unionAll(selects);
}

/** Returns the sorted names of all files in the media directory. */
export async function listMediaFiles({ mediaDirectory }: ServerStorage) {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  const files = entries.filter(entry => entry.isFile());
  return files.map(file => file.name).sort();
}

/** Waits until the media directory contains exactly the files that database rows reference. */
export function expectNoOrphanedFiles(storage: ServerStorage) {
  return waitUntil(async () => {
    const { rows } = await storage.db.raw<{ rows: { key: string }[] }>(`
      select unnest(array[photo_key, thumbnail_key]) as key from captures union all
      select unnest(array[image_key, comparison_key]) from projections where status = 'ok'`);
    expect(await storage.db('loose_files')).toEqual([]);
    expect(await listMediaFiles(storage)).toEqual(rows.map(({ key }) => key).sort());
  });
}

/** Blocks all writes to `table`, which suspends a request or job at a known statement. */
export async function lockTable({ db }: ServerStorage, table: string) {
  const transaction = await db.transaction();
  await transaction.raw('lock table ?? in share mode', [table]);

  /** Counts queries blocked by this lock, directly or through another blocked transaction. */
  function waitForBlockedQueries(expectedCount: number) {
    return waitUntil(async () => {
      const blockedQueries = await db('pg_stat_activity')
        .whereRaw('datname = current_database()')
        .where({ wait_event_type: 'Lock' });
      expect(blockedQueries.length).toBeGreaterThanOrEqual(expectedCount);
    });
  }

  return { waitForBlockedQueries, release: () => transaction.commit() };
}
