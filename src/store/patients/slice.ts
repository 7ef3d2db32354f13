import { createSlice } from '@reduxjs/toolkit';
import type { PatientView } from '../../types/patient';
import { tableReducers, type Table } from '../table';

/** A patient as the server last told of them. */
export interface PatientRecord extends Omit<PatientView, 'waiting'> {
  nameNormalized: string;
  /** The version of the last whole record seen. A list's rows carry none. */
  updatedAt: string | null;
  /** The server refused to create them, and they are kept here for the sake of their drafts. */
  localOnly: boolean;
}

export const patientsSlice = createSlice({
  name: 'patients',
  initialState: {} as Table<PatientRecord>,
  reducers: tableReducers<PatientRecord>(),
});

export const { put: putPatients, drop: dropPatients } = patientsSlice.actions;
