import { createPatient, removePatient, updatePatient } from '../store/patients/thunks';
import { useActions, type Actions } from './useStore';

const THUNKS = { create: createPatient, update: updatePatient, remove: removePatient };

/** Each resolves once the change is stored on the device, and rejects with an `ApiError`. */
export const usePatientActions = (): Actions<typeof THUNKS> => useActions(THUNKS);
