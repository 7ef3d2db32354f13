import type { z } from 'zod';
import type { Services } from '../../services/Services';
import type { KeyValueStore } from '../../services/storage/KeyValueStore';
import { putPractitioner } from '../account/slice';
import { dropDrafts, putDrafts } from '../drafts/slice';
import { storageFailed } from '../failures';
import { notify } from '../notices/plans';
import { putNotices } from '../notices/slice';
import { putPatients } from '../patients/slice';
import { putChanges } from '../queue/slice';
import { putSessions } from '../sessions/slice';
import { putCursor } from '../sync/slice';
import { idsOf, rowsOf, rowsOfPatient } from '../table';
import type { Scope } from '../Workspace';
import { decode } from './format';
import { accountPrefix, addressOf, keyOf, type Address, type Subject } from './keys';
import * as schemas from './schemas';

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

/** Loads an account's records. Gives the ids of the drafts that could not be read this time. */
export async function restoreAccount({ accountId, services, journal }: Scope): Promise<string[]> {
  const prefix = accountPrefix(accountId);
  const keys = await services.storage.getAllKeys().catch(storageFailed);
  const addresses = keys.filter(key => key.startsWith(prefix)).map(addressOf);
  const sessions = addresses.filter(({ subject }) => subject === 'sessions');
  const others = addresses.filter(({ subject }) => subject !== 'sessions');
  const { take, skipped } = await read(services, others);

  await journal.recall(async () => [
    take('profile', schemas.storedProfile).map(profile => putPractitioner(profile)),
    take('cursor', schemas.storedCursor).map(cursor => putCursor(cursor)),
    putPatients(take('patients', schemas.storedPatient)),
    putDrafts(take('drafts', schemas.storedDraft)),
    putChanges(take('queue', schemas.storedChange)),
    putNotices(take('notices', schemas.storedNotice)),
    putSessions(sessions.map(({ id, patientId }) => ({ id, patientId, session: null }))),
  ]);
  await journal.absorb(state => [
    dropDrafts(idsOf(rowsOf(state.drafts).filter(({ shots }) => shots.length === 0))),
    skipped.damaged.filter(isUnsyncedWork).map(at => notify(at, 'unreadable', 'storage_failed')),
  ]);

  if (skipped.damaged.length > 0) services.crashReports.report(new Error('Damaged records'));
  const useless = [...skipped.nothing, ...skipped.damaged].map(({ key }) => key);
  if (useless.length > 0) {
    await services.storage.removeMany(useless).catch(services.crashReports.report);
  }
  return idsOf(skipped.later.filter(({ subject }) => subject === 'drafts'));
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
