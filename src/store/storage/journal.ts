import type { Store } from '@reduxjs/toolkit';
import partition from 'lodash-es/partition';
import { ApiError } from '../../services/api/ApiError';
import type { Services } from '../../services/Services';
import { storageFailed } from '../failures';
import { workOut, type Plan } from '../plan';
import { together, type RootState } from '../state';
import { rowsNotIn, type Table } from '../table';
import { takeTurns } from '../turns';
import type { Journal } from '../Workspace';
import { encode, REMOVED } from './format';
import { addressOf, keyOf, TABLES, type Row, type Subject } from './keys';

type Entries = Record<string, string>;

interface Transaction {
  getEntries(): Entries;
  applyToStore(): void;
}

const isSessionKey = (key: string): boolean => addressOf(key).subject === 'sessions';

/** Returns the storage entries that turn the persisted `before` into `after`. */
function diffEntries(accountId: string, before: RootState, after: RootState): Entries {
  const entries: Entries = {};
  const setEntry = (subject: Subject, value: unknown, row?: Row): void => {
    entries[keyOf(accountId, subject, row)] = value === null ? REMOVED : encode(value);
  };
  for (const tableName of TABLES) {
    const oldTable: Table<Row> = before[tableName];
    const newTable: Table<Row> = after[tableName];
    for (const row of rowsNotIn(oldTable, newTable)) setEntry(tableName, null, row);
    for (const row of rowsNotIn(newTable, oldTable)) setEntry(tableName, row, row);
  }
  for (const { key } of rowsNotIn(before.unreadRecords, after.unreadRecords)) {
    entries[key] = REMOVED;
  }
  const { practitioner } = after.account;
  if (practitioner !== before.account.practitioner) setEntry('profile', practitioner);
  if (after.sync.cursor !== before.sync.cursor) setEntry('cursor', after.sync.cursor);
  return entries;
}

export function openJournal(
  accountId: string,
  store: Pick<Store<RootState>, 'dispatch' | 'getState'>,
  { storage, crashReports }: Services,
): Journal {
  const runSerially = takeTurns();
  const listeners: Parameters<Journal['watch']>[0][] = [];
  let isOpen = true;
  // Applied to the state by `absorb`, but not yet persisted.
  let pendingEntries: Entries = {};

  function getState(): RootState {
    if (!isOpen) throw new ApiError('cancelled');
    return store.getState();
  }

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.removeMany(keys);
  }

  async function writeBatch(entries: Entries): Promise<void> {
    const batch = { ...pendingEntries, ...entries };
    const removedKeys = Object.keys(batch).filter(key => batch[key] === REMOVED);
    // Launch reads only the keys of sessions, so a `REMOVED` value would count as a session and
    // retain its images. They are a cache, so removing them before the batch loses nothing.
    const [sessionKeys, tombstoneKeys] = partition(removedKeys, isSessionKey);
    await removeKeys(sessionKeys);
    for (const key of sessionKeys) delete batch[key];

    if (Object.keys(batch).length > 0) await storage.setMany(batch);
    pendingEntries = {};
    // `batch` is already durable. If this fails, the next launch removes `tombstoneKeys`.
    await removeKeys(tombstoneKeys).catch(crashReports.report);
  }

  /** Skips `setMany` when `entries` only removes keys, so that it succeeds on a full disk. */
  async function persistEntries(entries: Entries): Promise<void> {
    const keys = Object.keys(entries);
    if (keys.some(key => entries[key] !== REMOVED)) return writeBatch(entries);
    await removeKeys(keys);
    for (const key of keys) delete pendingEntries[key];
  }

  function prepareTransaction(plan: Plan): Transaction {
    const before = getState();
    const { actions, state: after } = workOut(plan, before);
    return {
      getEntries: () => diffEntries(accountId, before, after),
      applyToStore() {
        if (!isOpen || after === before) return;
        store.dispatch(together(actions));
        for (const listener of listeners) listener(before, store.getState());
      },
    };
  }

  return {
    state: getState,
    commit: plan =>
      runSerially(async () => {
        const transaction = prepareTransaction(plan);
        await persistEntries(transaction.getEntries()).catch(storageFailed);
        transaction.applyToStore();
      }),
    absorb: plan =>
      runSerially(async () => {
        const transaction = prepareTransaction(plan);
        Object.assign(pendingEntries, transaction.getEntries());
        transaction.applyToStore();
        await writeBatch({}).catch(crashReports.report);
      }),
    recall: readPlan =>
      runSerially(async () => prepareTransaction(await readPlan()).applyToStore()),
    watch(listener) {
      listeners.push(listener);
    },
    isOpen: () => isOpen,
    close() {
      isOpen = false;
      return runSerially(async () => {});
    },
  };
}
