import partition from 'lodash-es/partition';
import type { z } from 'zod';
import type { Services } from '../../services/Services';
import type { KeyValueStore } from '../../services/storage/KeyValueStore';
import { putPractitioner } from '../account/slice';
import { dropDrafts, putDrafts } from '../drafts/slice';
import { storageFailed } from '../failures';
import { notify } from '../notices/plans';
import { putNotices } from '../notices/slice';
import { recoverOrphanedDrafts } from '../patients/plans';
import { putPatients } from '../patients/slice';
import { putChanges } from '../queue/slice';
import { putSessions } from '../sessions/slice';
import { putCursor } from '../sync/slice';
import { idsOf, rowsOf, rowsOfPatient } from '../table';
import type { Scope } from '../Workspace';
import { decode } from './format';
import { accountPrefix, addressOf, keyOf, type Address, type Subject } from './keys';
import * as schemas from './schemas';
import { putUnreadRecords } from './unreadRecords';

type Texts = Partial<Record<string, string | null>>;

/** One value that storage cannot read fails its whole batch, so this closes in on it by halves. */
async function readTexts(storage: KeyValueStore, keys: string[]): Promise<Texts> {
  if (keys.length === 0) return {};
  try {
    return await storage.getMany(keys);
  } catch {
    if (keys.length === 1) return {};
    const middle = Math.floor(keys.length / 2);
    const firstHalf = await readTexts(storage, keys.slice(0, middle));
    return { ...firstHalf, ...(await readTexts(storage, keys.slice(middle))) };
  }
}

interface Reading {
  take<Value>(subject: Subject, schema: z.ZodType<Value>): Value[];
  /** What `take` has passed over. `later` may well be readable at another launch. */
  skipped: Record<'nothing' | 'damaged' | 'later', Address[]>;
}

async function read({ storage }: Services, addresses: Address[]): Promise<Reading> {
  const texts = await readTexts(
    storage,
    addresses.map(({ key }) => key),
  );
  const skipped: Reading['skipped'] = { nothing: [], damaged: [], later: [] };
  return {
    skipped,
    take<Value>(subject: Subject, schema: z.ZodType<Value>) {
      const values: Value[] = [];
      for (const address of addresses) {
        if (address.subject !== subject) continue;
        const text = texts[address.key];
        const decoded = text === undefined ? ({ found: 'later' } as const) : decode(text, schema);
        if (decoded.found === 'whole') values.push(decoded.value);
        else skipped[decoded.found].push(address);
      }
      return values;
    },
  };
}

/** The server can replace any other record. The loss of these has to be told. */
const isUnsyncedWork = ({ subject }: Address): boolean => ['drafts', 'queue'].includes(subject);

/** Loads the account's records into the state. Saved sessions are indexed by key, not parsed. */
export async function restoreAccount({ accountId, services, journal }: Scope): Promise<void> {
  const { storage, crashReports } = services;
  const keyPrefix = accountPrefix(accountId);
  const keys = await storage.getAllKeys().catch(storageFailed);
  const parsedKeys = keys.filter(key => key.startsWith(keyPrefix)).map(addressOf);
  const [sessionKeys, otherKeys] = partition(parsedKeys, key => key.subject === 'sessions');
  const { take: decodeRecords, skipped } = await read(services, otherKeys);

  await journal.recall(async () => [
    decodeRecords('profile', schemas.storedProfile).map(profile => putPractitioner(profile)),
    decodeRecords('cursor', schemas.storedCursor).map(cursor => putCursor(cursor)),
    putPatients(decodeRecords('patients', schemas.storedPatient)),
    putDrafts(decodeRecords('drafts', schemas.storedDraft)),
    putChanges(decodeRecords('queue', schemas.storedChange)),
    putNotices(decodeRecords('notices', schemas.storedNotice)),
    putSessions(sessionKeys.map(({ id, patientId }) => ({ id, patientId, session: null }))),
  ]);
  await journal.absorb(state => [
    putUnreadRecords(skipped.later.filter(isUnsyncedWork)),
    dropDrafts(idsOf(rowsOf(state.drafts).filter(({ shots }) => shots.length === 0))),
    skipped.damaged
      .filter(isUnsyncedWork)
      .map(key => [
        recoverOrphanedDrafts(key.patientId),
        notify(key, 'unreadable', 'storage_failed'),
      ]),
  ]);

  const corruptCount = skipped.damaged.length;
  if (corruptCount > 0) {
    crashReports.report(new Error(`restoreAccount: ${corruptCount} records failed to decode`));
  }
  const obsoleteKeys = [...skipped.nothing, ...skipped.damaged].map(({ key }) => key);
  if (obsoleteKeys.length > 0) await storage.removeMany(obsoleteKeys).catch(crashReports.report);
}

/** Loads those of a patient's sessions that still rest in storage. */
export function restoreSessions(scope: Scope, patientId: string): Promise<void> {
  const { accountId, services, journal } = scope;
  return journal.recall(async () => {
    const resting = rowsOfPatient(journal.state().sessions, patientId).filter(row => !row.session);
    const addresses = resting.map(row => addressOf(keyOf(accountId, 'sessions', row)));
    const { take } = await read(services, addresses);
    // One that cannot be read stays at rest, with its pictures, until the server replaces it.
    return putSessions(take('sessions', schemas.storedSession));
  });
}
