import { ApiError } from '../../services/api/ApiError';
import type { Plan } from '../plan';
import { selectQueuedSave } from '../queue/selectors';
import type { RootState } from '../state';
import type { Scope } from '../Workspace';
import { blankDraft } from './draft';
import { dropDrafts, putDrafts, type Draft } from './slice';

/** A draft is frozen from the moment its save is queued. */
export function selectEditable(state: RootState, sessionId: string): Draft | null {
  const draft = state.drafts[sessionId];
  return draft && !selectQueuedSave(state, draft) ? draft : null;
}

export function requireEditable(state: RootState, sessionId: string): Draft {
  const draft = selectEditable(state, sessionId);
  if (draft) return draft;
  const exists = sessionId in state.drafts || sessionId in state.sessions;
  throw new ApiError(exists ? 'session_saved' : 'not_found');
}

/** Gives a draft new ids, so that its photos can be saved though the server is done with the old. */
export const reissueDraft =
  ({ services: { newId } }: Scope, sessionId: string): Plan =>
  ({ drafts }) => {
    const old = drafts[sessionId];
    if (!old) return [];
    const draft: Draft = {
      ...blankDraft(newId(), old.patientId, old.createdAt),
      shots: old.shots.map(shot => ({ ...shot, id: newId() })),
      selections: old.selections.map(selection => ({ ...selection, id: newId() })),
    };
    return [putDrafts([draft]), dropDrafts([sessionId])];
  };
