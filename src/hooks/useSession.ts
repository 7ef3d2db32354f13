import { useMemo } from 'react';
import { selectSession } from '../store/sessions/selectors';
import { openStoredSessions } from '../store/sessions/thunks';
import type { SessionView } from '../types/session';
import { useLoad } from './useLoad';
import { useAppDispatch, useAppSelector } from './useStore';

export function useSession(id: string): SessionView | null {
  const dispatch = useAppDispatch();
  const restingWith = useAppSelector(({ sessions: { [id]: record } }) =>
    record?.session === null ? record.patientId : null,
  );
  useLoad(
    useMemo(
      () => (restingWith ? () => dispatch(openStoredSessions(restingWith)) : null),
      [dispatch, restingWith],
    ),
  );
  return useAppSelector(state => selectSession(state, id));
}
