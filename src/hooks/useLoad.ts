import { useCallback, useEffect, useRef, useState } from 'react';
import type { LoadStatus } from '../types/failure';
import { useAppSelector } from './useStore';

type Load = () => Promise<unknown>;

export interface Loading {
  status: LoadStatus;
  /** Never rejects: the outcome is in `status`. */
  reload(): Promise<void>;
}

/**
 * Runs `load` now, when it changes, and whenever the app syncs. Only the latest run counts, and
 * what has loaded once stays `ready` while it is loaded again.
 */
export function useLoad(load: Load | null): Loading {
  const round = useAppSelector(state => state.sync.round);
  const [outcome, setOutcome] = useState<{ of: Load; status: LoadStatus } | null>(null);
  const latestRun = useRef(0);

  const run = useCallback(async () => {
    if (!load) return;
    latestRun.current += 1;
    const thisRun = latestRun.current;
    const status = await load().then<LoadStatus, LoadStatus>(
      () => 'ready',
      () => 'failed',
    );
    if (thisRun === latestRun.current) setOutcome({ of: load, status });
  }, [load]);

  useEffect(() => {
    void run();
  }, [run, round]);

  const reload = useCallback(() => {
    setOutcome(last => (last?.status === 'failed' ? null : last));
    return run();
  }, [run]);

  if (!load) return { status: 'ready', reload };
  return { status: outcome?.of === load ? outcome.status : 'loading', reload };
}
