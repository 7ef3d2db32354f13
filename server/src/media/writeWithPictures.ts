import { randomUUID } from 'node:crypto';
import { writeAsAccount, type AccountWrite } from '../accounts/accountWrite';
import { fromNow } from '../database/fromNow';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { mediaOutage } from './mediaOutage';
import { removeFiles } from './removeFiles';

const TIME_TO_KEEP = '2 minutes';

/**
 * An account write that may store pictures: `keep` writes one and returns the key for its row.
 *
 * Each key is committed as a loose file before any byte is written, and stops being one in the
 * transaction that records it. So whenever this fails or dies, the database knows what to remove.
 */
export async function writeWithPictures<Name extends string, Result>(
  deps: Dependencies,
  practitionerId: string,
  pictures: Record<Name, Uint8Array>,
  work: (write: AccountWrite, keep: (name: Name) => Promise<string>) => Promise<Result>,
): Promise<Result> {
  const { db, media, logger } = deps;
  const stem = randomUUID();
  const keyOf = (name: string): string => `${stem}.${name}.jpg`;
  const keys = Object.keys(pictures).map(keyOf);
  const reservation = { practitioner_id: practitionerId, remove_after: fromNow(db, TIME_TO_KEEP) };
  await db('loose_files').insert(keys.map(key => ({ key, ...reservation })));

  try {
    return await writeAsAccount(db, practitionerId, write =>
      work(write, async name => {
        const key = keyOf(name);
        const stillReserved = await write.trx('loose_files').where({ key }).delete();
        if (!stillReserved) throw new HttpError('unavailable');
        await media.write(key, pictures[name]).catch(mediaOutage);
        return key;
      }),
    );
  } finally {
    await removeFiles(deps, files => files.whereIn('key', keys)).catch(err =>
      logger.warn({ err }, 'An unused picture is left for the next sweep'),
    );
  }
}
