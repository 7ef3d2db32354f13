import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { accountSlice, signedOut } from './account/slice';
import { draftsSlice } from './drafts/slice';
import { noticesSlice } from './notices/slice';
import { patientsSlice } from './patients/slice';
import { queueSlice } from './queue/slice';
import { sessionsSlice } from './sessions/slice';
import { settingsSlice } from './settings/slice';
import { unreadRecordsSlice } from './storage/unreadRecords';
import { syncSlice } from './sync/slice';

const slices = combineSlices(
  accountSlice,
  draftsSlice,
  noticesSlice,
  patientsSlice,
  queueSlice,
  sessionsSlice,
  settingsSlice,
  syncSlice,
  unreadRecordsSlice,
);

export type RootState = ReturnType<typeof slices>;

/** Several actions as one, so that no screen sees the state between them. */
export const together = createAction<UnknownAction[]>('together');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && together.match(action)) return action.payload.reduce(rootReducer, state);
  if (state && signedOut.match(action)) {
    const { settings, sync } = state;
    return slices({ settings, sync: { ...sync, cursor: null } }, action);
  }
  return slices(state, action);
}
