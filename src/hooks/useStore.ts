import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { RootState } from '../store/state';
import type { AppDispatch, Thunk } from '../store/thunk';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

type Thunks = Record<string, (...args: never[]) => Thunk<unknown>>;

export type Actions<Creators extends Thunks> = {
  [Name in keyof Creators]: (
    ...args: Parameters<Creators[Name]>
  ) => ReturnType<ReturnType<Creators[Name]>>;
};

/** Thunks as plain functions, whose identity lasts as long as that of `thunks`. */
export function useActions<Creators extends Thunks>(thunks: Creators): Actions<Creators> {
  const dispatch = useAppDispatch();
  return useMemo(
    () => bindActionCreators<Creators, Actions<Creators>>(thunks, dispatch),
    [thunks, dispatch],
  );
}
