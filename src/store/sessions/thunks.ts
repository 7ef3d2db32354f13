import { LIMITS, type Session } from '@semblante/domain';
import { dropDrafts } from '../drafts/slice';
import { selectIsUnsent, selectPatient } from '../patients/selectors';
import { enqueueChange } from '../queue/plans';
import { selectQueuedSave } from '../queue/selectors';
import { dropChanges } from '../queue/slice';
import type { RootState } from '../state';
import { restoreSessions } from '../storage/restore';
import { beginServerRead } from '../sync/beginServerRead';
import { workspaceThunk } from '../thunk';
import { receiveHistory } from './cache';
import { latestOf, selectHistory, selectPatientIdOf, selectSession } from './selectors';
import { dropSessions } from './slice';

export const openStoredSessions = workspaceThunk(restoreSessions);

/** Shows what the device has of a patient's history, then brings it up to date. */
export const fetchHistory = workspaceThunk(async (workspace, patientId: string) => {
  await restoreSessions(workspace, patientId);
  if (selectIsUnsent(workspace.journal.state(), patientId)) return;
  const acceptRecord = await beginServerRead(workspace);
  const history: Session[] = [];
  let cursor: string | undefined;
  do {
    const page = await workspace.api.listSessions(patientId, { cursor, limit: LIMITS.pageSize });
    history.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  await workspace.journal.absorb(receiveHistory(workspace, patientId, history, acceptRecord));
});

function lastSessionWithout(state: RootState, patientId: string, sessionId: string): string | null {
  const last = selectPatient(state, patientId)?.lastSessionAt ?? null;
  if (last !== selectSession(state, sessionId)?.createdAt) return last;
  const others = selectHistory(state, patientId).filter(
    ({ id, place }) => id !== sessionId && (place === 'saved' || place === 'queued'),
  );
  return latestOf(others.map(({ createdAt }) => createdAt));
}

export const removeSession = workspaceThunk((workspace, sessionId: string) =>
  workspace.journal.commit(state => {
    const patientId = selectPatientIdOf(state, sessionId);
    if (!patientId) return [];
    if (state.drafts[sessionId]?.sent === false) return dropDrafts([sessionId]);
    const save = selectQueuedSave(state, { id: sessionId, patientId });
    const lastSessionAt = lastSessionWithout(state, patientId, sessionId);
    return [
      dropDrafts([sessionId]),
      dropSessions([sessionId]),
      dropChanges(save ? [save.id] : []),
      enqueueChange(workspace, patientId, { kind: 'deleteSession', sessionId, lastSessionAt }),
    ];
  }),
);
