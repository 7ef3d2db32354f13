import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { selectPatient } from '../store/patients/selectors';
import { selectHistory } from '../store/sessions/selectors';
import { fetchHistory } from '../store/sessions/thunks';
import type { SessionView } from '../types/session';
import { useLoad, type Loading } from './useLoad';
import { useAppDispatch, useAppSelector } from './useStore';

interface History extends Loading {
  /** Newest first. What the device has is given whatever the status. */
  sessions: SessionView[];
}

export function usePatientSessions(patientId: string): History {
  const dispatch = useAppDispatch();
  const sessions = useAppSelector(state => selectHistory(state, patientId), shallowEqual);
  const lastAt = useAppSelector(state => selectPatient(state, patientId)?.lastSessionAt);
  const load = useCallback(() => dispatch(fetchHistory(patientId)), [dispatch, patientId]);
  const { status, reload } = useLoad(patientId ? load : null);
  // The patient's row dates their last session, which tells whether the device is missing any.
  const isWhole = lastAt === null || sessions.some(({ createdAt }) => createdAt === lastAt);
  return { sessions, status: isWhole ? 'ready' : status, reload };
}
