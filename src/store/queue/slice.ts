import { createSlice } from '@reduxjs/toolkit';
import type { AccountChanges, PatientChanges, PatientFields } from '@semblante/domain';
import { tableReducers, type Table } from '../table';

/** Stands where a patient's id would, for the changes to the account itself. */
export const ACCOUNT_LANE = 'account';

interface OfSession {
  sessionId: string;
  /** What the patient's row shows until the server has the change. */
  lastSessionAt: string | null;
}

export type Intent =
  | { kind: 'createPatient'; fields: PatientFields }
  | { kind: 'updatePatient'; fields: PatientChanges }
  | { kind: 'deletePatient' }
  | ({ kind: 'saveSession' } & OfSession)
  | ({ kind: 'deleteSession' } & OfSession)
  | { kind: 'updateAccount'; fields: AccountChanges };

/** A write that the server has not confirmed. Those of one patient form a lane, by `position`. */
export type Change = Intent & { id: string; patientId: string; position: number };

export type ChangeOf<Kind extends Change['kind']> = Extract<Change, { kind: Kind }>;

export const queueSlice = createSlice({
  name: 'queue',
  initialState: {} as Table<Change>,
  reducers: tableReducers<Change>(),
});

export const { put: putChanges, drop: dropChanges } = queueSlice.actions;
