import {
  PAGE_SIZE,
  patientChangesSchema,
  patientFieldsSchema,
  type PatientChanges,
  type PatientFields,
} from '@semblante/domain';
import { checked } from '../failures';
import { dropNotices } from '../notices/slice';
import { cancelUploadsWithoutConsent, enqueue } from '../queue/plans';
import { readyToAsk } from '../sync/ask';
import { idsOf, rowsOfPatient } from '../table';
import { workspaceThunk } from '../thunk';
import { dropBelongings, lookUpPatient, receiveRows } from './cache';
import { requirePatient, retryCreation } from './plans';

export const createPatient = workspaceThunk(async (workspace, input: PatientFields) => {
  const id = workspace.services.newId();
  const fields = checked(patientFieldsSchema, input);
  await workspace.journal.commit(enqueue(workspace, id, { kind: 'createPatient', fields }));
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
        enqueue(workspace, id, { kind: 'updatePatient', fields }),
        cancelUploadsWithoutConsent,
      ];
    });
  },
);

// The deletion is sent even if the creation never seemed to be: its reply may have been lost.
export const removePatient = workspaceThunk((workspace, id: string) =>
  workspace.journal.commit(({ notices }) => [
    dropBelongings([id]),
    dropNotices(idsOf(rowsOfPatient(notices, id))),
    enqueue(workspace, id, { kind: 'deletePatient' }),
  ]),
);

/** Brings a page of the server's matches into the cache, and gives the next page's cursor. */
export const fetchPatientPage = workspaceThunk(async (workspace, q: string, cursor?: string) => {
  const isFresh = await readyToAsk(workspace);
  const { items, next } = await workspace.api.listPatients({ q, cursor, limit: PAGE_SIZE });
  await workspace.journal.absorb(receiveRows(items, isFresh));
  return next;
});

export const fetchSuggestions = workspaceThunk(async (workspace, text: string) => {
  const isFresh = await readyToAsk(workspace);
  await workspace.journal.absorb(receiveRows(await workspace.api.suggestPatients(text), isFresh));
});

export const fetchPatient = workspaceThunk(async (workspace, id: string) => {
  await readyToAsk(workspace);
  await workspace.journal.absorb(await lookUpPatient(workspace, id));
});
