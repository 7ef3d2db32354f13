import { readdir } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import type { Stack } from '../../dev/stack';

const PATIENCE_MS = 45_000;

/** Repeats a check until it passes, for what a background job brings about. */
export async function eventually<Result>(check: () => Promise<Result> | Result) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (failure) {
      if (Date.now() > deadline) throw failure;
      await delay(20);
    }
  }
}

/** Every row of every table, the job queue's included, as `table: json`. */
export async function everyRow({ db }: Stack): Promise<string[]> {
  const tables = await db('pg_tables').whereIn('schemaname', ['public', 'graphile_worker']);
  const selects = tables.map(({ schemaname, tablename }) =>
    db.raw(`select ? || to_jsonb(t)::text as line from ?? t`, [
      `${tablename}: `,
      `${schemaname}.${tablename}`,
    ]),
  );
  const rows = await db.unionAll(selects);
  return rows.map(({ line }) => line).sort();
}

export async function storedFiles({ mediaFolder }: Stack) {
  const entries = await readdir(mediaFolder, { recursive: true, withFileTypes: true });
  return entries.flatMap(entry => (entry.isFile() ? entry.name : [])).sort();
}

/** Waits until the folder holds exactly the files that captures and projections name. */
export const expectNoOrphans = (stack: Stack) =>
  eventually(async () => {
    const { rows } = await stack.db.raw(`
      select unnest(array[photo_key, thumbnail_key]) as key from captures union all
      select unnest(array[image_key, comparison_key]) from projections where status = 'ok'`);
    expect(await stack.db('loose_files')).toEqual([]);
    expect(await storedFiles(stack)).toEqual(rows.map(({ key }) => key).sort());
  });

/** Stops every write to a table, so that a test can act while a request or job is half done. */
export async function blockWrites({ db }: Stack, table: string) {
  const trx = await db.transaction();
  await trx.raw('lock table ?? in share mode', [table]);
  return {
    /** Resolves once so many transactions wait, for this lock or behind one that does. */
    reachedBy: (count: number) =>
      eventually(async () => {
        const waiting = await db('pg_stat_activity')
          .whereRaw('datname = current_database()')
          .where({ wait_event_type: 'Lock' });
        expect(waiting.length).toBeGreaterThanOrEqual(count);
      }),
    release: () => trx.commit(),
  };
}
