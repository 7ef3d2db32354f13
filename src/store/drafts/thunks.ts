import { toggleChoice, type Choice } from '@semblante/domain';
import { ApiError } from '../../services/api/ApiError';
import type { Shot } from '../../types/session';
import { requireConsent, requirePatient, retryCreation } from '../patients/plans';
import { shotFiles } from '../pictures/paths';
import { enqueueChange } from '../queue/plans';
import { latestOf } from '../sessions/selectors';
import { rowsOfPatient } from '../table';
import { workspaceThunk } from '../thunk';
import { blankDraft, polygonsOf, withoutRequest, withShot } from './draft';
import { requireEditable, selectEditable } from './plans';
import { putDrafts } from './slice';

/** The draft is listed only from its first photo on. Until then, starting again gives the same one. */
export const startSession = workspaceThunk(async ({ journal, services }, patientId: string) => {
  let id = services.newId();
  await journal.commit(state => {
    requireConsent(state, patientId);
    id = rowsOfPatient(state.drafts, patientId).find(({ shots }) => !shots.length)?.id ?? id;
    return putDrafts([blankDraft(id, patientId, new Date().toISOString())]);
  });
  return id;
});

export const reserveShot = workspaceThunk(async (workspace, sessionId: string) => {
  const { accountId, imageCache, journal, services } = workspace;
  requireConsent(journal.state(), requireEditable(journal.state(), sessionId).patientId);
  const id = services.newId();
  const files = shotFiles(accountId, sessionId, id);
  await imageCache.reservePaths(Object.values(files));
  return { id, files };
});

/** If it rejects, the shot stays reserved: it can be offered again, or discarded. */
export const keepShot = workspaceThunk(async (workspace, sessionId: string, shot: Shot) => {
  const { id, angle, width, height, yawDeg, faceBox, contours } = shot;
  const files = shotFiles(workspace.accountId, sessionId, id);
  const kept = { id, angle, width, height, yawDeg, faceBox, contours, files };
  await workspace.journal.commit(state => {
    const draft = requireEditable(state, sessionId);
    requireConsent(state, draft.patientId);
    return putDrafts([withShot(draft, kept)]);
  });
  await workspace.imageCache.releasePaths(Object.values(files));
});

export const discardShot = workspaceThunk(
  ({ accountId, imageCache }, sessionId: string, shotId: string) =>
    imageCache.releasePaths(Object.values(shotFiles(accountId, sessionId, shotId))),
);

export const toggleSessionChoice = workspaceThunk(
  ({ journal, services }, sessionId: string, choice: Choice) =>
    journal.commit(state => {
      const draft = requireEditable(state, sessionId);
      const selections = toggleChoice(draft.selections, choice, polygonsOf(draft), services.newId);
      return putDrafts([withoutRequest({ ...draft, selections })]);
    }),
);

/** Saving what is saved or queued already, as by a double tap, does nothing. */
export const saveSession = workspaceThunk((workspace, sessionId: string) =>
  workspace.journal.commit(state => {
    const draft = selectEditable(state, sessionId);
    if (!draft && (sessionId in state.drafts || sessionId in state.sessions)) return [];
    if (!draft) throw new ApiError('not_found');
    if (draft.shots.length === 0) throw new ApiError('invalid_request');
    const { patientId, createdAt } = draft;
    requireConsent(state, patientId);
    const lastSessionAt = latestOf([requirePatient(state, patientId).lastSessionAt, createdAt]);
    return [
      putDrafts([{ ...withoutRequest(draft), sent: true }]),
      retryCreation(workspace, patientId),
      enqueueChange(workspace, patientId, { kind: 'saveSession', sessionId, lastSessionAt }),
    ];
  }),
);
