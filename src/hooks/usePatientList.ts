import { PAGE_SIZE } from '@semblante/domain';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { createPager } from '../store/patients/pager';
import { matchesSelector } from '../store/patients/selectors';
import { fetchPatientPage } from '../store/patients/thunks';
import { syncNow } from '../store/sync/thunks';
import type { LoadStatus } from '../types/failure';
import type { PatientView } from '../types/patient';
import { useAppDispatch, useAppSelector } from './useStore';

interface PatientList {
  patients: PatientView[];
  /** `ready` whenever there are rows to show, and offline, where the cache is all there is. */
  status: LoadStatus;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
  refresh(): Promise<void>;
}

type Remote = 'loading' | 'failed' | 'more' | 'complete';

/** Brings the server's first pages into the cache, anew at each sync. */
function useServerPages(query: string, pages: number): Remote {
  const dispatch = useAppDispatch();
  const round = useAppSelector(state => state.sync.round);
  const online = useAppSelector(state => state.sync.online);
  const search = useMemo(
    () => ({ round, fetch: createPager(cursor => dispatch(fetchPatientPage(query, cursor))) }),
    [dispatch, query, round],
  );
  const [last, setLast] = useState<{ search: object; pages: number; remote: Remote }>();

  useEffect(() => {
    let wanted = true;
    const end = (remote: Remote): void => {
      if (wanted) setLast({ search, pages, remote });
    };
    if (online) {
      search.fetch(pages).then(
        more => end(more ? 'more' : 'complete'),
        () => end('failed'),
      );
    }
    return () => {
      wanted = false;
    };
  }, [online, search, pages]);

  if (!online) return 'complete';
  return last?.search === search && last.pages === pages ? last.remote : 'loading';
}

/** The rows always come from the cache, in the server's order; the server's pages fill it. */
export function usePatientList(query: string): PatientList {
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState({ query, pages: 1 });
  if (shown.query !== query) setShown({ query, pages: 1 });
  const size = shown.pages * PAGE_SIZE;

  const remote = useServerPages(query, shown.pages);
  // One beyond the page tells whether the cache has more.
  const selectMatches = useMemo(() => matchesSelector(query, size + 1), [query, size]);
  const matches = useAppSelector(selectMatches, shallowEqual);
  const patients = useMemo(() => matches.slice(0, size), [matches, size]);

  const isShort = patients.length < size;
  const hasMore = matches.length > size || remote === 'more' || (remote !== 'complete' && !isShort);
  const refresh = useCallback(() => dispatch(syncNow()), [dispatch]);
  const loadMore = useCallback(() => {
    if (hasMore) setShown({ query, pages: shown.pages + 1 });
    else if (remote === 'failed') void refresh();
  }, [hasMore, query, refresh, remote, shown.pages]);

  const isEmpty = patients.length === 0;
  return {
    patients,
    status: isEmpty && (remote === 'loading' || remote === 'failed') ? remote : 'ready',
    hasMore,
    loadingMore: remote === 'loading' && isShort && shown.pages > 1,
    loadMore,
    refresh,
  };
}
