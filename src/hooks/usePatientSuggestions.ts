import { normalizeName, SUGGESTION_MIN_LENGTH } from '@semblante/domain';
import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { suggestionsSelector } from '../store/patients/selectors';
import { fetchSuggestions } from '../store/patients/thunks';
import type { PatientView } from '../types/patient';
import { useDebounced } from './useDebounced';
import { useLoad } from './useLoad';
import { useAppDispatch, useAppSelector } from './useStore';

export const TYPING_PAUSE_MS = 300;

const isLongEnough = (text: string): boolean => normalizeName(text).length >= SUGGESTION_MIN_LENGTH;

/**
 * The server's answers only fill the cache, which is ranked here by the server's own rule. So a
 * late answer cannot replace a newer one, and queued changes show.
 */
export function usePatientSuggestions(typed: string): PatientView[] {
  const dispatch = useAppDispatch();
  const settled = useDebounced(typed, TYPING_PAUSE_MS);
  const text = isLongEnough(typed) && isLongEnough(settled) ? settled : '';
  const load = useCallback(() => dispatch(fetchSuggestions(text)), [dispatch, text]);
  useLoad(text ? load : null);
  return useAppSelector(
    useMemo(() => suggestionsSelector(text), [text]),
    shallowEqual,
  );
}
