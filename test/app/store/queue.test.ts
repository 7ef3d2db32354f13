import { fetchPatient, removePatient } from '../../../src/store/patients/thunks';
import { removeSession } from '../../../src/store/sessions/thunks';
import { syncNow } from '../../../src/store/sync/thunks';
import { flushPromises, launchSignedInApp } from '../../support/testApp';
import {
  advanceTime,
  clearRequestLog,
  countRequests,
  getNotices,
  getQueueLength,
  getServerPatient,
  getServerSession,
  getWriteMethods,
  listPatients,
  MAX_BACKOFF_MS,
  restartApp,
  setOnline,
  type SignedInApp,
} from './support';

jest.useFakeTimers();

let app: SignedInApp;
beforeEach(async () => {
  app = await launchSignedInApp();
  clearRequestLog(app);
});

describe('offline', () => {
  let patientId: string;
  beforeEach(async () => {
    await setOnline(app, false);
    patientId = await app.createPatient();
  });

  it('sends no request', async () => {
    await app.saveSession(await app.createDraft(patientId));
    await advanceTime(MAX_BACKOFF_MS);
    expect(app.services.network.requests).toEqual([]);
  });

  it('shows queued changes as waiting', async () => {
    await app.updatePatient(patientId, { name: 'Ana Lima', notes: 'Allergic' });
    expect(listPatients(app)).toMatchObject([
      { name: 'Ana Lima', details: { notes: 'Allergic' }, waiting: true },
    ]);
  });

  it('hides a patient whose deletion is queued', async () => {
    await app.runThunk(removePatient(patientId));
    expect(listPatients(app)).toEqual([]);
  });

  it('shows a queued session as the last session of its patient', async () => {
    const sessionId = await app.createDraft(patientId);
    await app.saveSession(sessionId);
    expect(app.getPatient(patientId)?.lastSessionAt).toBe(app.getSession(sessionId)!.createdAt);
  });

  it('clears the waiting flag after reconnecting', async () => {
    await setOnline(app, true);
    expect(app.getPatient(patientId)?.waiting).toBe(false);
  });

  it("replays a patient's changes in order after a restart", async () => {
    await app.updatePatient(patientId, { notes: 'first' });
    await app.saveSession(await app.createDraft(patientId, { angles: ['frontal'] }));
    await app.updatePatient(patientId, { notes: 'second' });
    // AsyncStorage does not guarantee the order of its keys.
    const { storage } = app.services;
    storage.getAllKeys = async () => [...storage.entries.keys()].reverse();
    app = await restartApp(app);
    await setOnline(app, true);

    expect(getWriteMethods(app)).toEqual([
      'createPatient',
      'updatePatient',
      'saveSession',
      'uploadCapture',
      'updatePatient',
    ]);
    expect(getServerPatient(app, patientId)?.notes).toBe('second');
  });

  it('uploads nothing for a patient who was deleted before reconnecting', async () => {
    await app.saveSession(await app.createDraft(patientId));
    await app.runThunk(removePatient(patientId));
    await setOnline(app, true);
    expect(getWriteMethods(app)).toEqual(['deletePatient']);
  });

  it('uploads nothing for a queued session that was deleted before reconnecting', async () => {
    const sessionId = await app.createDraft(patientId);
    await app.saveSession(sessionId);
    await app.runThunk(removeSession(sessionId));
    await setOnline(app, true);
    expect(getWriteMethods(app)).toEqual(['createPatient', 'deleteSession']);
  });
});

describe('retries', () => {
  it.each([
    'server_error',
    'unavailable',
    'rate_limited',
    'unauthorized',
    'timeout',
    'connection_failed',
    'response_lost',
  ] as const)('retries a change after %s without duplicating it', async fault => {
    app.services.network.injectFault('createPatient', fault);
    const patientId = await app.createPatient();
    expect(getQueueLength(app)).toBe(1);

    await advanceTime(1000);
    expect(getQueueLength(app)).toBe(0);
    expect([...app.services.server.database.patients.keys()]).toEqual([patientId]);
    expect(getNotices(app)).toEqual([]);
  });

  it('doubles the retry delay up to one minute, with at most 25% jitter', async () => {
    app.services.network.injectFault('createPatient', 'server_error', { count: Infinity });
    await app.createPatient();
    for (const delayMs of [1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]) {
      clearRequestLog(app);
      await advanceTime(delayMs * 0.75 - 1);
      expect(countRequests(app, 'createPatient')).toBe(0);
      await advanceTime(delayMs * 0.25 + 1);
      expect(countRequests(app, 'createPatient')).toBe(1);
    }
  });

  it('skips the remaining backoff on a manual sync', async () => {
    app.services.network.injectFault('createPatient', 'server_error');
    await app.createPatient();
    await app.runThunk(syncNow());
    expect(getQueueLength(app)).toBe(0);
  });

  it("blocks a patient's later changes while an earlier one fails", async () => {
    app.services.network.injectFault('createPatient', 'server_error', { count: Infinity });
    await app.updatePatient(await app.createPatient(), { notes: 'Allergic' });
    await advanceTime(MAX_BACKOFF_MS);
    expect(countRequests(app, 'updatePatient')).toBe(0);
  });

  it("sends other patients' changes while one patient's change fails", async () => {
    const faultOptions = { count: Infinity, argsInclude: 'Ana Souza' };
    app.services.network.injectFault('createPatient', 'server_error', faultOptions);
    await app.createPatient({ name: 'Ana Souza' });
    const otherPatientId = await app.createPatient({ name: 'Bia Lima' });
    expect(getServerPatient(app, otherPatientId)).toMatchObject({ name: 'Bia Lima' });
  });

  it('sends a text change while photo uploads are at their concurrency limit', async () => {
    for (let index = 0; index < 3; index += 1) {
      app.services.network.pauseRequest('uploadCapture');
      await app.saveSession(await app.createDraft(await app.createPatient()));
    }
    const patientId = await app.createPatient();
    expect(countRequests(app, 'uploadCapture')).toBe(2);
    expect(getServerPatient(app, patientId)).toBeDefined();
  });

  it('resumes an interrupted save at the first missing photo', async () => {
    const sessionId = await app.createDraft(await app.createPatient());
    app.services.network.injectFault('uploadCapture', 'response_lost', { argsInclude: 'right34' });
    await app.saveSession(sessionId);
    await advanceTime(1000);
    expect(countRequests(app, 'uploadCapture')).toBe(5);
    expect(getServerSession(app, sessionId)?.status).toBe('saved');
  });

  it('keeps a queued deletion when the patient is fetched before the create arrives', async () => {
    const resumeCreate = app.services.network.pauseRequest('createPatient');
    const patientId = await app.createPatient();
    await app.runThunk(removePatient(patientId));
    await app.runThunk(fetchPatient(patientId));
    resumeCreate();
    await flushPromises();
    expect(getServerPatient(app, patientId)).toBeUndefined();
  });
});
