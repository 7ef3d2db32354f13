import { ApiError } from '../../services/api/ApiError';
import { receivePractitioner } from '../account/plans';
import { projectionOf } from '../drafts/draft';
import type { Draft } from '../drafts/slice';
import { forgetPatients, lookUpPatient, receivePatients } from '../patients/cache';
import type { Plan } from '../plan';
import { forgetSessions, receiveSessions } from '../sessions/cache';
import { idsOf } from '../table';
import type { Scope } from '../Workspace';
import type { Change, ChangeOf } from './slice';

async function upload({ api, journal }: Scope, change: Change, draft: Draft): Promise<void> {
  const { id, patientId, createdAt, selections, shots } = draft;
  const { captures } = await api.saveSession({
    id,
    patientId,
    createdAt,
    selections,
    captureIds: idsOf(shots),
    projectionId: projectionOf(draft)?.id ?? null,
  });
  const stored = idsOf(captures);
  for (const { files, width, height, ...capture } of shots) {
    // Consent can be withdrawn, or the session deleted, between one photo and the next.
    if (!journal.state().queue[change.id]) throw new ApiError('cancelled');
    if (!stored.includes(capture.id)) await api.uploadCapture(id, capture, files.photo);
  }
}

async function sendSession(scope: Scope, change: ChangeOf<'saveSession'>): Promise<Plan> {
  const draft = scope.journal.state().drafts[change.sessionId];
  if (draft) await upload(scope, change, draft);
  const [session, patient] = await Promise.all([
    scope.api.getSession(change.sessionId),
    lookUpPatient(scope, change.patientId),
  ]);
  if (session.status !== 'saved') throw new ApiError(draft ? 'unavailable' : 'file_missing');
  return [receiveSessions(scope, [session]), patient];
}

/** Sends one change, and gives what the reply means for the device. Sending twice does no harm. */
export async function send(scope: Scope, change: Change): Promise<Plan> {
  const { api } = scope;
  const { patientId } = change;
  switch (change.kind) {
    case 'createPatient':
      return receivePatients(scope, [await api.createPatient({ ...change.fields, id: patientId })]);
    case 'updatePatient':
      return receivePatients(scope, [await api.updatePatient(patientId, change.fields)]);
    case 'deletePatient':
      await api.deletePatient(patientId);
      return forgetPatients(scope, [patientId]);
    case 'saveSession':
      return sendSession(scope, change);
    case 'deleteSession':
      await api.deleteSession(change.sessionId);
      return [forgetSessions(scope, [change.sessionId]), await lookUpPatient(scope, patientId)];
    case 'updateAccount':
      return receivePractitioner(scope, await api.updateAccount(change.fields));
  }
}
