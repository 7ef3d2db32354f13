import type { Credentials } from '@semblante/domain';
import { signIn } from '../../../src/store/account/thunks';
import { matchesSelector } from '../../../src/store/patients/selectors';
import { fetchPatientPage } from '../../../src/store/patients/thunks';
import { selectWaitingCount } from '../../../src/store/queue/selectors';
import { selectHistory } from '../../../src/store/sessions/selectors';
import type { MethodName } from '../../support/fakeApi/network';
import { toSession } from '../../support/fakeApi/sessionRows';
import { createMemoryServices } from '../../support/memoryServices';
import { flushPromises, launchApp, MALAR_FILLER, type TestApp } from '../../support/testApp';

export type SignedInApp = TestApp & { credentials: Credentials };

export const MAX_BACKOFF_MS = 60_000;

const READ_METHOD_PATTERN = /^(get|list|suggest|download)/;

/** Stops the store and starts a new one on the same storage, files and keychain. */
export async function restartApp(app: SignedInApp): Promise<SignedInApp> {
  app.stop();
  return { ...(await launchApp(app.services)), credentials: app.credentials };
}

/** Signs in to `app`'s account on new services and loads the first page of patients. */
export async function launchSecondDevice({ services, credentials }: SignedInApp) {
  const device = await launchApp(createMemoryServices({}, services.server));
  await device.runThunk(signIn(credentials));
  await device.runThunk(fetchPatientPage(''));
  return { ...device, credentials };
}

export async function setOnline(app: TestApp, online: boolean) {
  app.services.setOnline(online);
  await flushPromises();
}

export async function advanceTime(durationMs: number) {
  jest.advanceTimersByTime(durationMs);
  await flushPromises();
}

/** Creates a five-angle session with one selection and a projection, and saves it. */
export async function createSavedSession(app: TestApp, patientId: string) {
  const sessionId = await app.createDraft(patientId, { choices: [MALAR_FILLER] });
  await app.generateProjection(sessionId);
  await app.saveSession(sessionId);
  return sessionId;
}

export const getQueueLength = (app: TestApp) => selectWaitingCount(app.store.getState());

export const getNotices = (app: TestApp) => Object.values(app.store.getState().notices);

export const getFilePaths = (app: TestApp) => [...app.services.files.contents.keys()];

export const listPatients = (app: TestApp) => matchesSelector('', Infinity)(app.store.getState());

export function getHistory(app: TestApp, patientId: string) {
  return selectHistory(app.store.getState(), patientId);
}

/** All keys and values of the key-value store, as one searchable string. */
export const dumpStorage = (app: TestApp) => JSON.stringify([...app.services.storage.entries]);

export function getServerPatient(app: TestApp, id: string) {
  return app.services.server.database.patients.get(id)?.patient;
}

export function getServerSession(app: TestApp, id: string) {
  const row = app.services.server.database.sessions.get(id);
  return row && toSession(row);
}

export function countRequests(app: TestApp, method: MethodName) {
  return app.services.network.getRequests(method).length;
}

export function clearRequestLog(app: TestApp) {
  app.services.network.requests = [];
}

export function getWriteMethods(app: TestApp) {
  const methods = app.services.network.requests.map(request => request.method);
  return methods.filter(method => !READ_METHOD_PATTERN.test(method));
}
