import { createSlice } from '@reduxjs/toolkit';
import type { Session } from '@semblante/domain';
import { tableReducers, type Table } from '../table';

/** A session that the server holds. */
export interface SessionRecord {
  id: string;
  patientId: string;
  /** Null while it rests in storage: years of contours are too much to parse at every launch. */
  session: Session | null;
}

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: {} as Table<SessionRecord>,
  reducers: tableReducers<SessionRecord>(),
});

export const { put: putSessions, drop: dropSessions } = sessionsSlice.actions;
