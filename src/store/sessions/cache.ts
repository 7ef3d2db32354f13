import { choiceKey, type Session } from '@semblante/domain';
import isEqual from 'lodash-es/isEqual';
import { reissueDraft } from '../drafts/plans';
import { dropDrafts, type Draft } from '../drafts/slice';
import type { Plan } from '../plan';
import { giveUp } from '../queue/plans';
import { selectLane, selectQueuedSave } from '../queue/selectors';
import type { RootState } from '../state';
import type { AcceptRecord } from '../sync/freshness';
import { idsOf, rowsOfPatient } from '../table';
import type { Scope } from '../Workspace';
import { dropSessions, putSessions } from './slice';

function isDeleted({ freshness }: Scope, state: RootState, { id, patientId }: Session): boolean {
  if (freshness.isDeleted(id) || freshness.isDeleted(patientId)) return true;
  return selectLane(state, patientId).some(
    change =>
      change.kind === 'deletePatient' ||
      (change.kind === 'deleteSession' && change.sessionId === id),
  );
}

const holdsAllOf = (session: Session, draft: Draft): boolean =>
  isEqual(
    new Set([...idsOf(session.captures), ...session.selections.map(choiceKey)]),
    new Set([...idsOf(draft.shots), ...draft.selections.map(choiceKey)]),
  );

/**
 * A saved session replaces its draft. They differ only if a save that seemed cancelled had gone
 * through and the draft was edited since; it then lives on as a session of its own.
 */
const retireDraft =
  (scope: Scope, session: Session): Plan =>
  state => {
    const draft = state.drafts[session.id];
    if (!draft || session.status !== 'saved' || selectQueuedSave(state, draft)) return [];
    return holdsAllOf(session, draft) ? dropDrafts([draft.id]) : reissueDraft(scope, draft.id);
  };

export const receiveSessions =
  (scope: Scope, received: Session[]): Plan =>
  state => {
    const living = received.filter(session => !isDeleted(scope, state, session));
    const changed = living.filter(
      session => !isEqual(session, state.sessions[session.id]?.session),
    );
    // Only a saved session is final. Of any other, the next reply may well know more.
    idsOf(living.filter(({ status }) => status === 'saved')).forEach(scope.freshness.markUpdated);
    return [
      putSessions(
        changed.map(session => ({ id: session.id, patientId: session.patientId, session })),
      ),
      living.map(session => retireDraft(scope, session)),
    ];
  };

/** Takes in all that the server holds of one patient. */
export const receiveHistory =
  (scope: Scope, patientId: string, history: Session[], acceptRecord: AcceptRecord): Plan =>
  ({ sessions }) => {
    const listed = new Set(idsOf(history));
    const cached = idsOf(rowsOfPatient(sessions, patientId));
    return [
      dropSessions(cached.filter(id => !listed.has(id) && acceptRecord(id))),
      receiveSessions(
        scope,
        history.filter(({ id }) => acceptRecord(id)),
      ),
    ];
  };

/** The server has deleted these sessions. Photos that were waiting to be saved stay as a draft. */
export const forgetSessions =
  (scope: Scope, ids: string[]): Plan =>
  state => {
    ids.forEach(scope.freshness.markDeleted);
    const rescues = ids.map(id => {
      const draft = state.drafts[id];
      const save = draft && selectQueuedSave(state, draft);
      return save ? [giveUp([save], 'gone'), reissueDraft(scope, id)] : [];
    });
    return [rescues, dropDrafts(ids), dropSessions(ids)];
  };
