import { selectWaitingCount } from '../store/queue/selectors';
import { selectDraftCount } from '../store/sessions/selectors';
import { useAppSelector } from './useStore';

/** What only this device holds, and signing out would lose. */
export function useUnsyncedWork(): { drafts: number; changes: number } {
  return { drafts: useAppSelector(selectDraftCount), changes: useAppSelector(selectWaitingCount) };
}
