import { fetchPatientPage, removePatient } from '../../../src/store/patients/thunks';
import { fetchHistory, removeSession } from '../../../src/store/sessions/thunks';
import { syncNow } from '../../../src/store/sync/thunks';
import { launchSignedInApp, MALAR_FILLER } from '../../support/testApp';
import {
  countRequests,
  createSavedSession,
  dumpStorage,
  getFilePaths,
  getHistory,
  getNotices,
  getServerPatient,
  getServerSession,
  launchSecondDevice,
  listPatients,
  restartApp,
  setOnline,
  type SignedInApp,
} from './support';

let app: SignedInApp;
let patientId: string;
let draftId: string;
beforeEach(async () => {
  app = await launchSignedInApp();
  patientId = await app.createPatient({ name: 'Ana Souza' });
  draftId = await app.createDraft(patientId, { choices: [MALAR_FILLER] });
});

function findKey(substring: string) {
  const key = [...app.services.storage.entries.keys()].find(name => name.includes(substring));
  if (!key) throw new Error(`No storage key contains "${substring}"`);
  return key;
}

function truncateValue(key: string) {
  const { entries } = app.services.storage;
  entries.set(key, entries.get(key)!.slice(0, -10));
}

/** Restarts the app; during that launch, every `getMany` call that includes `key` rejects. */
async function restartWithReadError(key: string) {
  const { storage } = app.services;
  const { getMany } = storage;
  storage.getMany = keys =>
    keys.includes(key) ? Promise.reject(new Error('SQLITE_IOERR')) : getMany(keys);
  app = await restartApp(app);
  storage.getMany = getMany;
}

describe('full storage', () => {
  beforeEach(() => {
    app.services.storage.isFull = true;
  });

  it.each([
    ['a new patient', () => app.createPatient()],
    ['an edit', () => app.updatePatient(patientId, { name: 'Ana Lima' })],
    ['a retake', () => app.captureShot(draftId, 'frontal')],
    ['a selection', () => app.toggleChoice(draftId)],
    ['a save', () => app.saveSession(draftId)],
  ])('rejects %s and leaves the state unchanged', async (_action, runAction) => {
    const expectedState = app.store.getState();
    await expect(runAction()).rejects.toMatchObject({ code: 'storage_failed' });
    expect(app.store.getState()).toBe(expectedState);
  });

  it('sends no generation whose request id is not stored', async () => {
    await app.generateProjection(draftId);
    expect(countRequests(app, 'generateProjection')).toBe(0);
    expect(app.getSession(draftId)?.errorCode).toBe('storage_failed');
  });

  it('allows discarding a draft to free space', async () => {
    await app.runThunk(syncNow());
    await app.runThunk(removeSession(draftId));
    expect(getFilePaths(app)).toEqual([]);
    expect(dumpStorage(app)).not.toContain(draftId);
  });

  describe('with a consent withdrawal from another device', () => {
    beforeEach(async () => {
      const secondDevice = await launchSecondDevice(app);
      await secondDevice.updatePatient(patientId, { imageConsentAt: null });
      await app.runThunk(syncNow());
    });

    it('applies the withdrawal in memory', () => {
      expect(app.getPatient(patientId)?.imageConsentAt).toBeNull();
    });

    it('persists the withdrawal with the next successful write', async () => {
      app.services.storage.isFull = false;
      await setOnline(app, false);
      await app.createPatient();

      app = await restartApp(app);

      expect(app.getPatient(patientId)?.imageConsentAt).toBeNull();
    });
  });
});

describe('a corrupt record', () => {
  it.each(['/profile', '/cursor', '/patients/'])('at %s is refetched silently', async substring => {
    truncateValue(findKey(substring));
    app = await restartApp(app);
    await app.runThunk(fetchPatientPage(''));
    expect(app.store.getState().account.practitioner?.name).toBe('Helena Prado');
    expect(listPatients(app)).toMatchObject([{ name: 'Ana Souza' }]);
    expect(app.getSession(draftId)?.status).toBe('zoned');
    expect(getNotices(app)).toEqual([]);
  });

  it('of a saved session is refetched with the history', async () => {
    const sessionId = await createSavedSession(app, patientId);
    const expectedSession = app.getSession(sessionId);
    truncateValue(findKey(sessionId));
    app = await restartApp(app);
    await app.runThunk(fetchHistory(patientId));
    expect(app.getSession(sessionId)).toEqual(expectedSession);
  });

  it('of a draft is reported once across restarts', async () => {
    truncateValue(findKey(draftId));
    app = await restartApp(app);
    app = await restartApp(app);
    expect(getNotices(app)).toMatchObject([{ change: 'unreadable', patientName: 'Ana Souza' }]);
  });

  it('of a draft does not affect other drafts', async () => {
    const intactDraftId = await app.createDraft(patientId);
    truncateValue(findKey(draftId));
    app = await restartApp(app);
    app = await restartApp(app);
    expect(getHistory(app, patientId)).toMatchObject([{ id: intactDraftId }]);
  });

  it("of a queued change does not block the patient's later changes", async () => {
    await setOnline(app, false);
    await app.updatePatient(patientId, { notes: 'Allergic' });
    truncateValue(findKey('/queue/'));
    await app.updatePatient(patientId, { phone: '555 0100' });
    app = await restartApp(app);
    await setOnline(app, true);
    expect(getNotices(app)).toMatchObject([{ change: 'unreadable' }]);
    expect(getServerPatient(app, patientId)?.phone).toBe('555 0100');
  });

  it('of a queued create leaves a blank patient whose draft can still be saved', async () => {
    await setOnline(app, false);
    const newPatientId = await app.createPatient();
    const sessionId = await app.createDraft(newPatientId);
    truncateValue(findKey('/queue/'));
    app = await restartApp(app);
    await setOnline(app, true);
    await app.updatePatient(newPatientId, { name: 'Bia', imageConsentAt: '2026-02-01T00:00:00Z' });
    await app.saveSession(sessionId);
    expect(getServerSession(app, sessionId)?.status).toBe('saved');
  });

  it('is reported as a crash without its content', async () => {
    truncateValue(findKey('/patients/'));
    app = await restartApp(app);
    const [[error]] = app.services.crashReports.report.mock.calls;
    expect(error.message).not.toMatch(/Ana|Souza|1985/);
  });
});

describe('a read error during one launch', () => {
  it('keeps the draft and its photos for the next launch', async () => {
    await restartWithReadError(findKey(draftId));
    expect(listPatients(app)).toHaveLength(1);
    app = await restartApp(app);
    expect(app.getSession(draftId)?.status).toBe('zoned');
    expect(getFilePaths(app)).toHaveLength(10);
  });

  it('keeps the photos of a draft whose id changed after a rejected save', async () => {
    app.services.network.injectFault('saveSession', 'gone');
    await app.saveSession(draftId);
    await restartWithReadError(findKey('/drafts/'));
    expect(getFilePaths(app)).toHaveLength(10);
  });

  it('keeps the changes that are queued behind an unreadable create', async () => {
    await setOnline(app, false);
    const newPatientId = await app.createPatient();
    const createKey = findKey('/queue/');
    const sessionId = await app.createDraft(newPatientId);
    await app.saveSession(sessionId);
    await restartWithReadError(createKey);
    await setOnline(app, true);
    app = await restartApp(app);
    expect(getServerSession(app, sessionId)?.status).toBe('saved');
  });

  it("does not keep a deleted patient's draft or photos", async () => {
    await restartWithReadError(findKey(draftId));
    await app.runThunk(removePatient(patientId));
    expect(dumpStorage(app)).not.toContain(draftId);
    expect(getFilePaths(app)).toEqual([]);
  });
});

it('leaves a record with a newer format version untouched', async () => {
  const key = findKey(draftId);
  const newerValue = JSON.stringify({ version: 1000, value: { unknownField: true } });
  app.services.storage.entries.set(key, newerValue);
  app = await restartApp(app);
  expect(app.services.storage.entries.get(key)).toBe(newerValue);
  expect(getFilePaths(app)).toHaveLength(10);
});
