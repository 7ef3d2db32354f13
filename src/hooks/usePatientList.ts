import { PAGE_SIZE } from '@semblante/domain';
import { useEffect, useMemo, useState } from 'react';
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
  /** True when a page failed to load, so `patients` may be missing rows. `refresh` retries. */
  isIncomplete: boolean;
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
    let isCurrentRequest = true;
    const end = (remote: Remote): void => {
      if (isCurrentRequest) setLast({ search, pages, remote });
    };
    if (online) {
      search.fetch(pages).then(
        more => end(more ? 'more' : 'complete'),
        () => end('failed'),
      );
    }
    return () => {
      isCurrentRequest = false;
    };
  }, [online, search, pages]);

  if (!online) return 'complete';
  return last?.search === search && last.pages === pages ? last.remote : 'loading';
}

/** Selects the rows that match `query` from the cache, which the server's pages populate. */
export function usePatientList(query: string): PatientList {
  const dispatch = useAppDispatch();
  const [paging, setPaging] = useState({ query, pageCount: 1 });
  if (paging.query !== query) setPaging({ query, pageCount: 1 });
  const { pageCount } = paging;
  const rowLimit = pageCount * PAGE_SIZE;

  const serverStatus = useServerPages(query, pageCount);
  // A row beyond `rowLimit` means that the cache has another page.
  const selectMatches = useMemo(() => matchesSelector(query, rowLimit + 1), [query, rowLimit]);
  const matches = useAppSelector(selectMatches, shallowEqual);
  const patients = useMemo(() => matches.slice(0, rowLimit), [matches, rowLimit]);

  const isEmpty = patients.length === 0;
  const isLastPageFull = patients.length === rowLimit;
  const isServerUnresolved = serverStatus === 'loading' || serverStatus === 'failed';
  const hasMore =
    matches.length > rowLimit || serverStatus === 'more' || (isServerUnresolved && isLastPageFull);

  return {
    patients,
    status: isEmpty && isServerUnresolved ? serverStatus : 'ready',
    hasMore,
    loadingMore: serverStatus === 'loading' && !isLastPageFull && pageCount > 1,
    isIncomplete: serverStatus === 'failed' && !isEmpty && !hasMore,
    loadMore() {
      if (hasMore) setPaging({ query, pageCount: pageCount + 1 });
    },
    refresh: () => dispatch(syncNow()),
  };
}
