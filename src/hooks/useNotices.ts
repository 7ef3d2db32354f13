import { shallowEqual } from 'react-redux';
import { dismissNotice } from '../store/notices/thunks';
import { rowsOf } from '../store/table';
import type { Notice } from '../types/failure';
import { useActions, useAppSelector, type Actions } from './useStore';

const THUNKS = { dismiss: dismissNotice };

interface Notices extends Actions<typeof THUNKS> {
  notices: Notice[];
}

export function useNotices(): Notices {
  return {
    notices: useAppSelector(state => rowsOf(state.notices), shallowEqual),
    ...useActions(THUNKS),
  };
}
