import { useCallback } from 'react';
import type { Preference } from '../store/settings/slice';
import { setPreference } from '../store/settings/thunks';
import { useAppDispatch, useAppSelector } from './useStore';

export function usePreference(name: Preference): [boolean, (on: boolean) => Promise<void>] {
  const dispatch = useAppDispatch();
  const set = useCallback((on: boolean) => dispatch(setPreference(name, on)), [dispatch, name]);
  return [useAppSelector(state => state.settings.choices[name]), set];
}
