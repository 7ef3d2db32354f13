import { AppState } from 'react-native';
import { fetchPatient, fetchPatientPage, removePatient } from '../../../src/store/patients/thunks';
import { fetchPicture } from '../../../src/store/pictures/thunks';
import { fetchHistory, removeSession } from '../../../src/store/sessions/thunks';
import { syncNow } from '../../../src/store/sync/thunks';
import type { Thunk } from '../../../src/store/thunk';
import type { MethodName } from '../../support/fakeApi/network';
import { flushPromises, launchSignedInApp, MALAR_FILLER } from '../../support/testApp';
import {
  advanceTime,
  createSavedSession,
  dumpStorage,
  getFilePaths,
  getHistory,
  getServerPatient,
  launchSecondDevice,
  listPatients,
  restartApp,
  setOnline,
  type SignedInApp,
} from './support';

jest.useFakeTimers();

let app: SignedInApp;
let patientId: string;
let sessionId: string;
beforeEach(async () => {
  app = await launchSignedInApp();
  patientId = await app.createPatient();
  sessionId = await createSavedSession(app, patientId);
});

describe('two devices', () => {
  let secondDevice: SignedInApp;
  beforeEach(async () => {
    secondDevice = await launchSecondDevice(app);
    await secondDevice.runThunk(fetchHistory(patientId));
  });

  it('show the same saved session', () => {
    expect(getHistory(secondDevice, patientId)).toEqual([app.getSession(sessionId)]);
  });

  it('store the same photo after a download', async () => {
    const { id, photo } = secondDevice.getSession(sessionId)!.captures.left34!;
    await secondDevice.runThunk(fetchPicture(photo));
    expect(String(secondDevice.services.files.contents.get(photo.file))).toBe(id);
  });

  it("show the other's unsaved generation as read-only", async () => {
    const draftId = await app.createDraft(patientId, { choices: [MALAR_FILLER] });
    await app.generateProjection(draftId);
    await secondDevice.runThunk(fetchHistory(patientId));
    expect(secondDevice.getSession(draftId)?.place).toBe('elsewhere');
  });

  it('merge offline edits of different fields', async () => {
    await setOnline(app, false);
    await app.updatePatient(patientId, { notes: 'Allergic' });
    await secondDevice.updatePatient(patientId, { phone: '555 0100' });
    await setOnline(app, true);
    const expected = { notes: 'Allergic', phone: '555 0100' };
    expect(getServerPatient(app, patientId)).toMatchObject(expected);
    expect(app.getPatient(patientId)?.details).toMatchObject(expected);
  });

  it("remove a deleted patient's records, drafts and images at the next launch", async () => {
    await app.createDraft(patientId);
    await secondDevice.runThunk(removePatient(patientId));
    app = await restartApp(app);
    expect(listPatients(app)).toEqual([]);
    expect(getFilePaths(app)).toEqual([]);
    expect(dumpStorage(app)).not.toContain(patientId);
  });

  it("remove a deleted session's record and images at the next sync", async () => {
    await secondDevice.runThunk(removeSession(sessionId));
    await app.runThunk(syncNow());
    expect(getFilePaths(app)).toEqual([]);
    expect(dumpStorage(app)).not.toContain(sessionId);
  });

  it('sync when the app returns to the foreground', async () => {
    await app.updatePatient(patientId, { name: 'Ana Lima' });
    const [, notifySecondDevice] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    notifySecondDevice('active');
    await flushPromises();
    expect(secondDevice.getPatient(patientId)?.name).toBe('Ana Lima');
  });

  it('retry a failed sync automatically', async () => {
    await secondDevice.runThunk(removePatient(patientId));
    app.services.network.injectFault('listChanges', 'unavailable');
    await app.runThunk(syncNow());
    expect(listPatients(app)).toHaveLength(1);
    await advanceTime(1000);
    expect(listPatients(app)).toEqual([]);
  });
});

describe('a local deletion while offline', () => {
  it.each([
    ['patient', () => removePatient(patientId)],
    ['session', () => removeSession(sessionId)],
  ])("removes the %s's images immediately", async (_record, createThunk) => {
    await setOnline(app, false);
    await app.runThunk(createThunk());
    expect(getFilePaths(app)).toEqual([]);
  });
});

it("removes a deleted patient's images after a kill during the deletion", async () => {
  const waitForever = () => new Promise<void>(() => {});
  jest.spyOn(app.services.storage, 'removeMany').mockImplementationOnce(waitForever);
  const removeFile = jest.spyOn(app.services.files, 'remove').mockImplementation(waitForever);
  const secondDevice = await launchSecondDevice(app);
  await secondDevice.runThunk(removePatient(patientId));
  void app.runThunk(syncNow());
  await flushPromises();
  removeFile.mockRestore();
  app = await restartApp(app);
  expect(getFilePaths(app)).toEqual([]);
});

describe('a stale response', () => {
  /** Runs `write` after the server has answered `read` and before the response is delivered. */
  async function writeDuringRead(
    method: MethodName,
    read: Thunk<Promise<unknown>>,
    write: () => Promise<unknown>,
  ) {
    const resumeResponse = app.services.network.pauseResponse(method);
    const pendingRead = app.runThunk(read);
    await flushPromises();
    await write();
    resumeResponse();
    await pendingRead;
  }

  describe.each<[MethodName, () => Thunk<Promise<unknown>>]>([
    ['listPatients', () => fetchPatientPage('')],
    ['getPatient', () => fetchPatient(patientId)],
    ['listChanges', () => syncNow()],
  ])('from %s', (method, createRead) => {
    it('does not revert an edit', async () => {
      const renamePatient = () => app.updatePatient(patientId, { name: 'Ana Lima' });
      await writeDuringRead(method, createRead(), renamePatient);
      expect(app.getPatient(patientId)?.name).toBe('Ana Lima');
    });

    it('does not restore a deleted patient', async () => {
      await writeDuringRead(method, createRead(), () => app.runThunk(removePatient(patientId)));
      expect(listPatients(app)).toEqual([]);
    });
  });

  it('from listPatients does not revert a withdrawal that a newer list reported', async () => {
    const secondDevice = await launchSecondDevice(app);
    await writeDuringRead('listPatients', fetchPatientPage(''), async () => {
      await secondDevice.updatePatient(patientId, { imageConsentAt: null });
      await app.runThunk(fetchPatientPage(''));
    });
    expect(app.getPatient(patientId)?.imageConsentAt).toBeNull();
  });

  it('from listSessions does not restore a deleted session', async () => {
    const deleteSession = () => app.runThunk(removeSession(sessionId));
    await writeDuringRead('listSessions', fetchHistory(patientId), deleteSession);
    expect(getHistory(app, patientId)).toEqual([]);
  });

  it('from listSessions does not remove a newly saved session', async () => {
    const saveSession = () => createSavedSession(app, patientId);
    await writeDuringRead('listSessions', fetchHistory(patientId), saveSession);
    expect(getHistory(app, patientId)).toMatchObject([{ place: 'saved' }, { place: 'saved' }]);
  });
});
