import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SyncState {
  online: boolean;
  /** How far the server's list of changes has been read. */
  cursor: string | null;
  /** Counts the occasions on which what is on screen should be fetched again. */
  round: number;
}

const initialState: SyncState = { online: true, cursor: null, round: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    putOnline(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    putCursor(state, { payload }: PayloadAction<string | null>) {
      state.cursor = payload;
    },
    nextRound(state) {
      state.round += 1;
    },
  },
});

export const { putOnline, putCursor, nextRound } = syncSlice.actions;
