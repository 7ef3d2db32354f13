import { createSlice } from '@reduxjs/toolkit';
import { rowsOf, rowsOfPatient, tableReducers, type Table } from '../table';
import type { Address } from './keys';

/**
 * The keys of drafts and queued changes that this launch could not read, because of an I/O error
 * or a newer format version. Their values stay in storage for a later launch.
 */
export const unreadRecordsSlice = createSlice({
  name: 'unreadRecords',
  initialState: {} as Table<Address>,
  reducers: tableReducers<Address>(),
  selectors: {
    selectHasUnreadDraft: (records): boolean =>
      rowsOf(records).some(record => record.subject === 'drafts'),
    selectHasUnreadChange: (records, patientId: string): boolean =>
      rowsOfPatient(records, patientId).some(record => record.subject === 'queue'),
  },
});

export const { put: putUnreadRecords, drop: dropUnreadRecords } = unreadRecordsSlice.actions;
export const { selectHasUnreadDraft, selectHasUnreadChange } = unreadRecordsSlice.selectors;
