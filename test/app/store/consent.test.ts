import { reserveShot, saveSession, startSession } from '../../../src/store/drafts/thunks';
import { exportPicture } from '../../../src/store/pictures/thunks';
import { fetchHistory } from '../../../src/store/sessions/thunks';
import { syncNow } from '../../../src/store/sync/thunks';
import type { Thunk } from '../../../src/store/thunk';
import { flushPromises, launchSignedInApp, MALAR_FILLER } from '../../support/testApp';
import {
  clearRequestLog,
  countRequests,
  getHistory,
  getNotices,
  getServerSession,
  getWriteMethods,
  launchSecondDevice,
  setOnline,
  type SignedInApp,
} from './support';

let app: SignedInApp;
let patientId: string;
let sessionId: string;
beforeEach(async () => {
  app = await launchSignedInApp();
  patientId = await app.createPatient();
  sessionId = await app.createDraft(patientId, { choices: [MALAR_FILLER] });
  await app.generateProjection(sessionId);
  clearRequestLog(app);
});

const withdrawConsent = (device = app) => device.updatePatient(patientId, { imageConsentAt: null });
const grantConsent = () => app.updatePatient(patientId, { imageConsentAt: '2026-02-01T00:00:00Z' });

it.each<[string, () => Thunk<Promise<unknown>>]>([
  ['a new session', () => startSession(patientId)],
  ['a retake', () => reserveShot(sessionId)],
  ['a save', () => saveSession(sessionId)],
  ['an image export', () => exportPicture(app.getSession(sessionId)!.projection!.comparison)],
])('blocks %s as soon as a withdrawal is queued', async (_action, createThunk) => {
  await setOnline(app, false);
  await withdrawConsent();
  await expect(app.runThunk(createThunk())).rejects.toMatchObject({ code: 'consent_required' });
});

it('blocks a generation without sending the photo', async () => {
  await withdrawConsent();
  await app.generateProjection(sessionId);
  expect(countRequests(app, 'generateProjection')).toBe(0);
  expect(app.getSession(sessionId)?.errorCode).toBe('consent_required');
});

it('blocks a generation that was waiting for a queued update', async () => {
  const resumeUpdate = app.services.network.pauseResponse('updatePatient');
  await app.updatePatient(patientId, { notes: 'Allergic' });
  const generation = app.generateProjection(sessionId);
  await flushPromises();
  await withdrawConsent();
  resumeUpdate();
  await generation;
  expect(countRequests(app, 'generateProjection')).toBe(0);
});

it('cancels a queued save and keeps its photos as a draft', async () => {
  await setOnline(app, false);
  await app.saveSession(sessionId);
  await withdrawConsent();
  await setOnline(app, true);
  expect(getWriteMethods(app)).toEqual(['updatePatient']);
  expect(app.getSession(sessionId)?.place).toBe('draft');
  expect(getNotices(app)).toMatchObject([{ change: 'saveSession', code: 'consent_required' }]);
});

it('stops a running save before its next photo', async () => {
  const resumeUpload = app.services.network.pauseResponse('uploadCapture');
  await app.saveSession(sessionId);
  await withdrawConsent();
  resumeUpload();
  await flushPromises();
  expect(getWriteMethods(app)).toEqual(['saveSession', 'uploadCapture', 'updatePatient']);
});

it('generates after consent is granted again while the cancelled save is still running', async () => {
  const resumeUpload = app.services.network.pauseResponse('uploadCapture');
  await app.saveSession(sessionId);
  await withdrawConsent();
  await grantConsent();
  const generation = app.generateProjection(sessionId);
  await flushPromises();
  resumeUpload();
  await generation;
  expect(app.getSession(sessionId)).toMatchObject({ status: 'projected', errorCode: null });
});

it('saves the draft after consent is granted again', async () => {
  await withdrawConsent();
  await grantConsent();
  await app.saveSession(sessionId);
  expect(getServerSession(app, sessionId)?.status).toBe('saved');
});

it('lists a cancelled save once if the server had already completed it', async () => {
  app.services.network.injectFault('getSession', 'connection_failed');
  await app.saveSession(sessionId);
  await withdrawConsent();
  await app.runThunk(fetchHistory(patientId));
  expect(getHistory(app, patientId)).toMatchObject([{ id: sessionId, place: 'saved' }]);
});

describe('a withdrawal on another device', () => {
  beforeEach(async () => {
    await withdrawConsent(await launchSecondDevice(app));
  });

  it('takes effect at the next sync', async () => {
    await app.runThunk(syncNow());
    expect(app.getPatient(patientId)?.imageConsentAt).toBeNull();
  });

  it('stops a save that precedes the next sync before any photo is uploaded', async () => {
    await app.saveSession(sessionId);
    expect(countRequests(app, 'uploadCapture')).toBe(0);
    expect(app.getPatient(patientId)?.imageConsentAt).toBeNull();
  });
});
