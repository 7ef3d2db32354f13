import type { Knex } from 'knex';
import type { Dependencies } from '../dependencies';
import { attemptEach } from '../jobs/attemptEach';

/** Removes the loose files that `filter` picks. Each stays on record until it is really gone. */
export async function removeFiles(
  { db, media }: Dependencies,
  filter: Knex.QueryCallback,
): Promise<void> {
  const keys = await db('loose_files').where(filter).pluck('key');
  await attemptEach(keys, key =>
    db.transaction(async trx => {
      // This waits for an upload that is just keeping the file, and then finds nothing.
      const stillLoose = await trx('loose_files').where({ key }).delete();
      if (stillLoose) await media.remove(key);
    }),
  );
}

export const removeDueFiles = (deps: Dependencies): Promise<void> =>
  removeFiles(deps, files => files.where('remove_after', '<=', deps.db.fn.now()));
