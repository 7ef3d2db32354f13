import { createSlice } from '@reduxjs/toolkit';
import type { Projection, Selection } from '@semblante/domain';
import type { FailureCode } from '../../types/failure';
import type { Shot, ShotFiles } from '../../types/session';
import { tableReducers, type Table } from '../table';

export interface KeptShot extends Shot {
  files: ShotFiles;
}

/** A session that is not saved yet. */
export interface Draft {
  id: string;
  patientId: string;
  createdAt: string;
  /** At most one an angle. */
  shots: KeptShot[];
  selections: Selection[];
  /** The last good picture, and the frontal photo and selections that it was made from. */
  generated: { basis: string; projection: Projection } | null;
  /** The generation whose outcome is not known. With no `errorCode`, it is running. */
  requestId: string | null;
  errorCode: FailureCode | null;
  generationsLeft: number;
  /** The server may hold some of it, so deleting it has to reach the server too. */
  sent: boolean;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Table<Draft>,
  reducers: tableReducers<Draft>(),
});

export const { put: putDrafts, drop: dropDrafts } = draftsSlice.actions;
