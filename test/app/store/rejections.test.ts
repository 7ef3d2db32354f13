import { selectPractitioner } from '../../../src/store/account/selectors';
import { updateProfile } from '../../../src/store/account/thunks';
import { dismissNotice } from '../../../src/store/notices/thunks';
import { removePatient } from '../../../src/store/patients/thunks';
import { launchSignedInApp } from '../../support/testApp';
import {
  advanceTime,
  countRequests,
  getFilePaths,
  getHistory,
  getNotices,
  getQueueLength,
  getServerSession,
  launchSecondDevice,
  listPatients,
  MAX_BACKOFF_MS,
  restartApp,
  setOnline,
  type SignedInApp,
} from './support';

jest.useFakeTimers();

let app: SignedInApp;
let patientId: string;
beforeEach(async () => {
  app = await launchSignedInApp();
  patientId = await app.createPatient({ name: 'Ana Souza' });
});

describe('an update rejected with 403', () => {
  beforeEach(async () => {
    app.services.network.injectFault('updatePatient', 'forbidden');
    await app.updatePatient(patientId, { notes: 'Allergic' });
  });

  it('is not retried', async () => {
    await advanceTime(MAX_BACKOFF_MS);
    expect(countRequests(app, 'updatePatient')).toBe(1);
  });

  it("reverts the patient to the server's state", () => {
    expect(app.getPatient(patientId)).toMatchObject({ details: { notes: null }, waiting: false });
  });

  it('adds a notice that names the patient and survives a restart', async () => {
    expect(getNotices(await restartApp(app))).toMatchObject([
      { change: 'updatePatient', patientName: 'Ana Souza', code: 'forbidden' },
    ]);
  });

  it('removes its notice permanently on dismissal', async () => {
    await app.runThunk(dismissNotice(getNotices(app)[0]!.id));
    expect(getNotices(await restartApp(app))).toEqual([]);
  });
});

it('shows the patient again when their deletion is rejected', async () => {
  app.services.network.injectFault('deletePatient', 'forbidden');
  await app.runThunk(removePatient(patientId));
  expect(listPatients(app)).toMatchObject([{ id: patientId }]);
  expect(getNotices(app)).toMatchObject([{ change: 'deletePatient', patientName: 'Ana Souza' }]);
});

it('reverts a rejected profile update', async () => {
  app.services.network.injectFault('updateAccount', 'invalid_request');
  await app.runThunk(updateProfile({ name: 'Helena Lima' }));
  expect(selectPractitioner(app.store.getState())?.name).toBe('Helena Prado');
  expect(getNotices(app)).toMatchObject([{ change: 'updateAccount' }]);
});

describe('a rejected save', () => {
  let sessionId: string;
  let photoPaths: string[];
  beforeEach(async () => {
    sessionId = await app.createDraft(patientId);
    photoPaths = getFilePaths(app);
  });

  it.each([
    ['saveSession', 'forbidden'],
    ['saveSession', 'gone'],
    ['uploadCapture', 'image_too_large'],
  ] as const)('keeps the photos as a draft when %s fails with %s', async (method, code) => {
    app.services.network.injectFault(method, code);
    await app.saveSession(sessionId);
    app = await restartApp(app);
    expect(getHistory(app, patientId)).toMatchObject([{ place: 'draft', status: 'captured' }]);
    expect(getFilePaths(app)).toEqual(photoPaths);
    expect(getNotices(app)).toMatchObject([{ change: 'saveSession', code }]);
  });

  it('can be saved under a new session id after 410', async () => {
    app.services.network.injectFault('saveSession', 'gone');
    await app.saveSession(sessionId);
    const [{ id: newSessionId }] = getHistory(app, patientId);
    await app.saveSession(newSessionId);
    expect(newSessionId).not.toBe(sessionId);
    expect(getServerSession(app, newSessionId)?.captures).toHaveLength(5);
  });

  it('becomes a draft when a photo file is missing', async () => {
    await app.services.files.remove(photoPaths[0]);
    await app.saveSession(sessionId);
    expect(app.getSession(sessionId)?.place).toBe('draft');
    expect(getNotices(app)).toMatchObject([{ change: 'saveSession', code: 'file_missing' }]);
  });

  it('deletes the photos when the patient was deleted on another device', async () => {
    const secondDevice = await launchSecondDevice(app);
    await secondDevice.runThunk(removePatient(patientId));
    await app.saveSession(sessionId);
    expect(listPatients(app)).toEqual([]);
    expect(getFilePaths(app)).toEqual([]);
    expect(getNotices(app)).toMatchObject([{ patientName: 'Ana Souza', code: 'gone' }]);
  });
});

describe('a rejected create with a queued session', () => {
  let newPatientId: string;
  let sessionId: string;
  beforeEach(async () => {
    await setOnline(app, false);
    newPatientId = await app.createPatient({ name: 'Bia Lima' });
    sessionId = await app.createDraft(newPatientId);
    await app.saveSession(sessionId);
    app.services.network.injectFault('createPatient', 'invalid_request');
    await setOnline(app, true);
  });

  it('drops both changes, each with a notice', () => {
    expect(getQueueLength(app)).toBe(0);
    expect(getNotices(app)).toMatchObject([
      { change: 'createPatient', patientName: 'Bia Lima' },
      { change: 'saveSession', patientName: 'Bia Lima' },
    ]);
  });

  it('keeps the patient listed so that the draft stays reachable', () => {
    expect(app.getPatient(newPatientId)?.name).toBe('Bia Lima');
    expect(getHistory(app, newPatientId)).toMatchObject([{ id: sessionId, place: 'draft' }]);
  });

  it('retries the create when the draft is saved again', async () => {
    await app.saveSession(sessionId);
    expect(getServerSession(app, sessionId)?.status).toBe('saved');
  });
});
