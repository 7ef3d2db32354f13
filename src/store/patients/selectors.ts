import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { normalizeName, searchByName, suggestByName, type PatientChanges } from '@semblante/domain';
import type { PatientView } from '../../types/patient';
import { selectLane, selectLanes, selectQueued } from '../queue/selectors';
import type { Change } from '../queue/slice';
import type { RootState } from '../state';
import { rowsOf } from '../table';
import type { PatientRecord } from './slice';

export const createBlankPatient = (id: string): PatientRecord => ({
  id,
  name: '',
  nameNormalized: '',
  birthDate: null,
  imageConsentAt: null,
  lastSessionAt: null,
  details: { sex: null, phone: null, notes: null },
  updatedAt: null,
  localOnly: true,
});

function edited(patient: PatientRecord, changes: PatientChanges): PatientRecord {
  const {
    name = patient.name,
    birthDate = patient.birthDate,
    imageConsentAt = patient.imageConsentAt,
    ...details
  } = changes;
  return {
    ...patient,
    name,
    nameNormalized: name === patient.name ? patient.nameNormalized : normalizeName(name),
    birthDate,
    imageConsentAt,
    details: patient.details && { ...patient.details, ...details },
  };
}

// Memoized on `patient` and `change`, so that an edit re-renders one row and normalizes one name.
const applyChange = weakMapMemoize(
  (patient: PatientRecord | null, change: Change): PatientRecord | null => {
    switch (change.kind) {
      case 'createPatient': {
        const createdPatient = edited(createBlankPatient(change.patientId), change.fields);
        if (!patient || patient.localOnly) return createdPatient;
        // A list row, which has no details, can arrive before the response to the create.
        return { ...patient, details: patient.details ?? createdPatient.details };
      }
      case 'updatePatient':
        return patient && edited(patient, change.fields);
      case 'saveSession':
      case 'deleteSession':
        return patient && { ...patient, lastSessionAt: change.lastSessionAt };
      default:
        return null;
    }
  },
);

const withLane = (patient: PatientRecord | undefined, lane: Change[]): PatientRecord | null =>
  lane.reduce((record, change) => applyChange(record, change), patient ?? null);

const viewOf = weakMapMemoize((patient: PatientRecord, waiting: boolean): PatientView => {
  const { nameNormalized, updatedAt, localOnly, ...shown } = patient;
  return { ...shown, waiting };
});

/** The server's record with the queued changes laid over it. */
export const selectPatientRecord = (state: RootState, id: string): PatientRecord | null =>
  withLane(state.patients[id], selectLane(state, id));

export function selectPatient(state: RootState, id: string): PatientView | null {
  const patient = selectPatientRecord(state, id);
  return patient && viewOf(patient, selectLanes(state).has(id));
}

/** Asked about them, the server would say "not found" without meaning that they were deleted. */
export const selectIsUnsent = (state: RootState, id: string): boolean =>
  state.patients[id]?.localOnly ?? selectQueued(state, id, 'createPatient').length > 0;

const selectEveryone = createSelector(
  [(state: RootState) => state.patients, selectLanes],
  (patients, lanes) => {
    const everyone = rowsOf(patients).filter(({ id }) => !lanes.has(id));
    for (const [id, lane] of lanes) {
      const patient = withLane(patients[id], lane);
      if (patient) everyone.push(patient);
    }
    return everyone;
  },
);

type PatientsSelector = (state: RootState) => PatientView[];

const selectorOf = (pick: (everyone: PatientRecord[]) => PatientRecord[]): PatientsSelector =>
  createSelector([selectEveryone, selectLanes], (everyone, lanes) =>
    pick(everyone).map(patient => viewOf(patient, lanes.has(patient.id))),
  );

export const matchesSelector = (text: string, limit: number): PatientsSelector =>
  selectorOf(everyone => searchByName(everyone, text, limit));

export const suggestionsSelector = (text: string): PatientsSelector =>
  selectorOf(everyone => suggestByName(everyone, text));
