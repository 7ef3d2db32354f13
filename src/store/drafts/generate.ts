import type { GeneratedProjection } from '@semblante/domain';
import { ApiError, failureCodeOf } from '../../services/api/ApiError';
import type { FailureCode } from '../../types/failure';
import { isRefusal, reportUnexpected } from '../failures';
import { joinOrStart } from '../inFlight';
import { requireConsent, retryCreation } from '../patients/plans';
import { projectionPictures } from '../pictures/paths';
import type { Plan } from '../plan';
import { selectLanguage } from '../settings/slice';
import type { RootState } from '../state';
import { rowsOf } from '../table';
import { workspaceThunk } from '../thunk';
import type { Workspace } from '../Workspace';
import { basisOf, frontalOf, projectionOf, statusOf, withoutRequest } from './draft';
import { selectEditable } from './plans';
import { putDrafts, type Draft, type KeptShot } from './slice';

// The server has settled the request, and would answer its id the same way again.
const SETTLED: FailureCode[] = ['generation_failed', 'generation_timeout', 'generation_limit'];

/** Changes a draft, unless it has been saved or deleted meanwhile. */
const amend =
  (sessionId: string, change: (draft: Draft, state: RootState) => Draft): Plan =>
  state => {
    const draft = selectEditable(state, sessionId);
    return draft ? putDrafts([change(draft, state)]) : [];
  };

function requireSendable(state: RootState, draft: Draft): KeptShot {
  const frontal = frontalOf(draft);
  requireConsent(state, draft.patientId);
  if (!frontal || draft.selections.length === 0) throw new ApiError('invalid_request');
  if (!state.sync.online) throw new ApiError('offline');
  return frontal;
}

function withFailure(draft: Draft, error: unknown): Draft {
  const errorCode = failureCodeOf(error);
  const settled = isRefusal(error) || SETTLED.includes(errorCode);
  return {
    ...draft,
    errorCode,
    // Otherwise the picture may have been made, and the same id fetches it at no further cost.
    requestId: settled ? null : draft.requestId,
    generationsLeft: errorCode === 'generation_limit' ? 0 : draft.generationsLeft,
  };
}

function withResult(draft: Draft, basis: string, result: GeneratedProjection): Draft {
  const { remaining, ...projection } = result;
  const generated = { basis, projection };
  if (draft.requestId === projection.id) {
    return { ...withoutRequest(draft), generated, generationsLeft: remaining };
  }
  // The draft was edited meanwhile. The picture is kept in case the edit is undone.
  return {
    ...draft,
    generated: projectionOf(draft) ? draft.generated : generated,
    generationsLeft: Math.min(draft.generationsLeft, remaining),
  };
}

async function request(workspace: Workspace, asked: Draft, id: string): Promise<void> {
  const { accountId, imageCache, api, journal, outbox } = workspace;
  const { id: sessionId, patientId, selections } = asked;
  await journal.commit(retryCreation(workspace, patientId));
  await outbox.sendPatient(patientId);

  // That wait can be long, so everything is checked again before the photo leaves.
  const state = journal.state();
  if (selectEditable(state, sessionId)?.requestId !== id) return;
  const { contours, faceBox, files } = requireSendable(state, asked);
  const body = { id, patientId, selections, contours, faceBox, language: selectLanguage(state) };
  const result = await api.generateProjection(sessionId, body, files.photo);

  const pictures = Object.values(projectionPictures(accountId, sessionId, result));
  const paths = pictures.map(({ file }) => file);
  await imageCache.reservePaths(paths);
  try {
    await Promise.all(pictures.map(imageCache.fetchImage));
    await journal.absorb(amend(sessionId, draft => withResult(draft, basisOf(asked), result)));
  } finally {
    await imageCache.releasePaths(paths);
  }
}

async function generateIn(workspace: Workspace, sessionId: string): Promise<void> {
  const { feed, generations, journal, services } = workspace;
  let requestId: string | null = null;
  try {
    await journal.commit(
      amend(sessionId, (draft, state) => {
        requireSendable(state, draft);
        const id = draft.requestId ?? services.newId();
        return { ...draft, requestId: id, errorCode: null, sent: true };
      }),
    );
    const asked = selectEditable(journal.state(), sessionId);
    const id = asked?.requestId;
    if (!id) return;
    requestId = id;
    await joinOrStart(generations, id, () => request(workspace, asked, id));
  } catch (error) {
    reportUnexpected(services, error);
    const failure = amend(sessionId, draft =>
      requestId === null || draft.requestId === requestId ? withFailure(draft, error) : draft,
    );
    await journal.absorb(failure).catch(cause => reportUnexpected(services, cause));
    // Another device may have deleted the session or recorded a withdrawal.
    if (isRefusal(error) && error.code !== 'generation_refused') void feed.pull();
  }
}

/** The outcome is in the draft's status and error code, not in the promise. */
export const generate = workspaceThunk(generateIn);

/** Asks again, by the same ids, for the pictures that were being made when the app ended. */
export function resumeGenerations(workspace: Workspace): void {
  for (const draft of rowsOf(workspace.journal.state().drafts)) {
    if (statusOf(draft) === 'generating') void generateIn(workspace, draft.id);
  }
}
