import type { Store } from '@reduxjs/toolkit';
import { ApiError } from '../../services/api/ApiError';
import type { Services } from '../../services/Services';
import { storageFailed } from '../failures';
import { workOut, type Plan } from '../plan';
import { together, type RootState } from '../state';
import { rowsNotIn, type Table } from '../table';
import { takeTurns } from '../turns';
import type { Journal } from '../Workspace';
import { encode, REMOVED } from './format';
import { keyOf, TABLES, type Row, type Subject } from './keys';

type Entries = Record<string, string>;

function entriesBetween(accountId: string, before: RootState, after: RootState): Entries {
  const entries: Entries = {};
  const note = (subject: Subject, value: unknown, row?: Row): void => {
    entries[keyOf(accountId, subject, row)] = value === null ? REMOVED : encode(value);
  };
  for (const table of TABLES) {
    const was: Table<Row> = before[table];
    const is: Table<Row> = after[table];
    for (const row of rowsNotIn(was, is)) note(table, null, row);
    for (const row of rowsNotIn(is, was)) note(table, row, row);
  }
  const { practitioner } = after.account;
  if (practitioner !== before.account.practitioner) note('profile', practitioner);
  if (after.sync.cursor !== before.sync.cursor) note('cursor', after.sync.cursor);
  return entries;
}

export function openJournal(
  accountId: string,
  store: Pick<Store<RootState>, 'dispatch' | 'getState'>,
  { storage, crashReports }: Services,
): Journal {
  const inTurn = takeTurns();
  const listeners: Parameters<Journal['watch']>[0][] = [];
  let open = true;
  let unwritten: Entries = {};

  function state(): RootState {
    if (!open) throw new ApiError('cancelled');
    return store.getState();
  }

  async function write(entries: Entries): Promise<void> {
    const batch = { ...unwritten, ...entries };
    const keys = Object.keys(batch);
    if (keys.length === 0) return;
    await storage.setMany(batch);
    unwritten = {};
    const removed = keys.filter(key => batch[key] === REMOVED);
    // The change is stored by now. Should this fail, the next launch clears the empty keys.
    if (removed.length > 0) await storage.removeMany(removed).catch(crashReports.report);
  }

  function prepare(plan: Plan): { entries(): Entries; apply(): void } {
    const before = state();
    const { actions, state: after } = workOut(plan, before);
    return {
      entries: () => entriesBetween(accountId, before, after),
      apply() {
        if (!open || after === before) return;
        store.dispatch(together(actions));
        for (const listener of listeners) listener(before, store.getState());
      },
    };
  }

  return {
    state,
    commit: plan =>
      inTurn(async () => {
        const change = prepare(plan);
        await write(change.entries()).catch(storageFailed);
        change.apply();
      }),
    absorb: plan =>
      inTurn(async () => {
        const change = prepare(plan);
        Object.assign(unwritten, change.entries());
        change.apply();
        await write({}).catch(crashReports.report);
      }),
    recall: read => inTurn(async () => prepare(await read()).apply()),
    watch: listener => void listeners.push(listener),
    isOpen: () => open,
    close() {
      open = false;
      return inTurn(async () => {});
    },
  };
}
