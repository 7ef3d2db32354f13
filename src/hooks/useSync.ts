import { selectWaitingCount } from '../store/queue/selectors';
import { syncNow } from '../store/sync/thunks';
import { useActions, useAppSelector, type Actions } from './useStore';

const THUNKS = { syncNow };

interface Sync extends Actions<typeof THUNKS> {
  online: boolean;
  /** How many changes have not reached the server. */
  waiting: number;
}

export function useSync(): Sync {
  return {
    online: useAppSelector(state => state.sync.online),
    waiting: useAppSelector(selectWaitingCount),
    ...useActions(THUNKS),
  };
}
