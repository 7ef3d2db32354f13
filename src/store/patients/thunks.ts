import {
  PAGE_SIZE,
  patientChangesSchema,
  patientFieldsSchema,
  type PatientChanges,
  type PatientFields,
} from '@semblante/domain';
import { checked } from '../failures';
import { dropNotices } from '../notices/slice';
import { cancelUploadsWithoutConsent, enqueueChange } from '../queue/plans';
import { beginServerRead } from '../sync/beginServerRead';
import { idsOf, rowsOfPatient } from '../table';
import { workspaceThunk } from '../thunk';
import { dropDependentRecords, lookUpPatient, receiveRows } from './cache';
import { requirePatient, retryCreation } from './plans';

export const createPatient = workspaceThunk(async (workspace, input: PatientFields) => {
  const id = workspace.services.newId();
  const fields = checked(patientFieldsSchema, input);
  await workspace.journal.commit(enqueueChange(workspace, id, { kind: 'createPatient', fields }));
  return id;
});

export const updatePatient = workspaceThunk(
  async (workspace, id: string, changes: PatientChanges) => {
    const fields = checked(patientChangesSchema, changes);
    await workspace.journal.commit(state => {
      requirePatient(state, id);
      if (Object.keys(fields).length === 0) return [];
      return [
        retryCreation(workspace, id, fields),
        enqueueChange(workspace, id, { kind: 'updatePatient', fields }),
        cancelUploadsWithoutConsent,
      ];
    });
  },
);

// The deletion is sent even if the creation never seemed to be: its reply may have been lost.
export const removePatient = workspaceThunk((workspace, id: string) =>
  workspace.journal.commit(({ notices }) => [
    dropDependentRecords([id]),
    dropNotices(idsOf(rowsOfPatient(notices, id))),
    enqueueChange(workspace, id, { kind: 'deletePatient' }),
  ]),
);

/** Brings a page of the server's matches into the cache, and gives the next page's cursor. */
export const fetchPatientPage = workspaceThunk(async (workspace, q: string, cursor?: string) => {
  const acceptRecord = await beginServerRead(workspace);
  const { items, next } = await workspace.api.listPatients({ q, cursor, limit: PAGE_SIZE });
  await workspace.journal.absorb(receiveRows(items, acceptRecord));
  return next;
});

export const fetchSuggestions = workspaceThunk(async (workspace, text: string) => {
  const acceptRecord = await beginServerRead(workspace);
  await workspace.journal.absorb(
    receiveRows(await workspace.api.suggestPatients(text), acceptRecord),
  );
});

export const fetchPatient = workspaceThunk(async (workspace, id: string) => {
  await beginServerRead(workspace);
  await workspace.journal.absorb(await lookUpPatient(workspace, id));
});
