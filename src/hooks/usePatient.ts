import { useMemo } from 'react';
import { selectPatient } from '../store/patients/selectors';
import { fetchPatient } from '../store/patients/thunks';
import type { PatientView } from '../types/patient';
import { useLoad, type Loading } from './useLoad';
import { useAppDispatch, useAppSelector } from './useStore';

interface LoadedPatient extends Loading {
  /** Null with the status `ready` means that there is no such patient, or no longer. */
  patient: PatientView | null;
}

/** The status is that of the patient's details. Their cached row is given meanwhile. */
export function usePatient(id: string | undefined): LoadedPatient {
  const dispatch = useAppDispatch();
  const patient = useAppSelector(state => (id ? selectPatient(state, id) : null));
  const load = useMemo(() => (id ? () => dispatch(fetchPatient(id)) : null), [dispatch, id]);
  const { status, reload } = useLoad(load);
  return { patient, status: patient?.details ? 'ready' : status, reload };
}
