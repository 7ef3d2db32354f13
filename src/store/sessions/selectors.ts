import type { SessionView } from '../../types/session';
import { selectQueuedSave } from '../queue/selectors';
import type { RootState } from '../state';
import { idsOf, rowsOf, rowsOfPatient } from '../table';
import { draftView, sessionView } from './views';

export const latestOf = (instants: (string | null)[]): string | null =>
  instants.reduce((latest, instant) => ((instant ?? '') > (latest ?? '') ? instant : latest), null);

export const selectPatientIdOf = (state: RootState, sessionId: string): string | undefined =>
  (state.drafts[sessionId] ?? state.sessions[sessionId])?.patientId;

/** A draft on this device says more than whatever part of it the server holds. */
export function selectSession(state: RootState, id: string): SessionView | null {
  const accountId = state.account.id;
  const draft = state.drafts[id];
  const session = state.sessions[id]?.session;
  if (!accountId) return null;
  if (draft) return draftView(draft, accountId, selectQueuedSave(state, draft) !== undefined);
  return session ? sessionView(session, accountId) : null;
}

/** Newest first. A draft with no photo is not worth a row. */
export function selectHistory(state: RootState, patientId: string): SessionView[] {
  const drafts = rowsOfPatient(state.drafts, patientId).filter(({ shots }) => shots.length > 0);
  const ids = new Set(idsOf([...drafts, ...rowsOfPatient(state.sessions, patientId)]));
  return [...ids]
    .flatMap(id => selectSession(state, id) ?? [])
    .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1));
}

export const selectDraftCount = (state: RootState): number =>
  rowsOf(state.drafts).filter(draft => draft.shots.length > 0 && !selectQueuedSave(state, draft))
    .length;
