import { ANGLES } from '@semblante/domain';
import { discardShot, reserveShot, startSession } from '../../../src/store/drafts/thunks';
import { removeSession } from '../../../src/store/sessions/thunks';
import { launchSignedInApp, MALAR_FILLER } from '../../support/testApp';
import {
  clearRequestLog,
  countRequests,
  getFilePaths,
  getHistory,
  getQueueLength,
  getServerSession,
  restartApp,
  setOnline,
  type SignedInApp,
} from './support';

let app: SignedInApp;
let patientId: string;
beforeEach(async () => {
  app = await launchSignedInApp();
  patientId = await app.createPatient();
  clearRequestLog(app);
});

/** Writes a shot's files as the camera does, without adding the shot to the draft. */
async function writeReservedShot(sessionId: string) {
  const { id, files } = await app.runThunk(reserveShot(sessionId));
  app.services.files.contents.set(files.photo, Buffer.from(id));
  return { id, photoPath: files.photo };
}

it.each([
  ['draft', { angles: ANGLES.slice(0, 2) }],
  ['captured', { angles: ANGLES }],
  ['zoned', { angles: ANGLES, choices: [MALAR_FILLER] }],
])('restores a session with status %s after a restart', async (status, options) => {
  const sessionId = await app.createDraft(patientId, options);
  const expected = { ...app.getSession(sessionId), status, place: 'draft' };
  expect(getHistory(await restartApp(app), patientId)).toEqual([expected]);
});

it('sends no request before Generate or Save', async () => {
  await app.createDraft(patientId, { choices: [MALAR_FILLER] });
  expect(app.services.network.requests).toEqual([]);
});

it('does not list a draft without photos', async () => {
  await app.runThunk(startSession(patientId));
  expect(getHistory(app, patientId)).toEqual([]);
});

describe('photo files', () => {
  let sessionId: string;
  beforeEach(async () => {
    sessionId = await app.createDraft(patientId, { angles: ['frontal'] });
  });

  it('are replaced on a retake', async () => {
    const shotId = await app.captureShot(sessionId, 'frontal');
    const shotPath = expect.stringContaining(shotId);
    expect(getFilePaths(app)).toEqual([shotPath, shotPath]);
  });

  it('are deleted when the shot is discarded', async () => {
    const { id, photoPath } = await writeReservedShot(sessionId);
    await app.runThunk(discardShot(sessionId, id));
    expect(getFilePaths(app)).not.toContain(photoPath);
  });

  it('are deleted at launch if the app was killed before the shot was stored', async () => {
    const expectedPaths = getFilePaths(app);
    await writeReservedShot(sessionId);
    expect(getFilePaths(await restartApp(app))).toEqual(expectedPaths);
  });

  it('are kept for a reserved shot while another session is deleted', async () => {
    const otherSessionId = await app.createDraft(patientId);
    const { photoPath } = await writeReservedShot(sessionId);
    await app.runThunk(removeSession(otherSessionId));
    expect(getFilePaths(app)).toContain(photoPath);
  });

  it('are deleted with an unsent draft, without a request', async () => {
    await app.runThunk(removeSession(sessionId));
    expect(getFilePaths(app)).toEqual([]);
    expect(app.services.network.requests).toEqual([]);
  });
});

describe('selections', () => {
  let sessionId: string;
  beforeEach(async () => {
    sessionId = await app.createDraft(patientId, { choices: [MALAR_FILLER] });
  });

  const getPolygons = () => app.getSession(sessionId)!.selections.map(({ polygon }) => polygon);

  it('allow several procedures on one zone', async () => {
    await app.toggleChoice(sessionId, { zoneCode: 'malarLeft', procedureCode: 'plla' });
    const { selections } = app.getSession(sessionId)!;
    expect(selections.filter(({ zoneCode }) => zoneCode === 'malarLeft')).toMatchObject([
      { procedureCode: 'volumeFiller' },
      { procedureCode: 'plla' },
    ]);
  });

  it('keep both of two concurrent toggles', async () => {
    await Promise.all([
      app.toggleChoice(sessionId, { zoneCode: 'chin', procedureCode: 'chinFiller' }),
      app.toggleChoice(sessionId, { zoneCode: 'glabella', procedureCode: 'lineToxin' }),
    ]);
    expect(app.getSession(sessionId)?.selections).toHaveLength(4);
  });

  it('have null polygons after a frontal retake without contours', async () => {
    await app.captureShot(sessionId, 'frontal', { contours: null });
    expect(getPolygons()).toEqual([null, null]);
  });

  it('regain their polygons after a frontal retake with contours', async () => {
    await app.captureShot(sessionId, 'frontal', { contours: null });
    await app.captureShot(sessionId, 'frontal');
    expect(getPolygons()).toEqual([expect.any(Array), expect.any(Array)]);
  });
});

describe('save', () => {
  let sessionId: string;
  beforeEach(async () => {
    sessionId = await app.createDraft(patientId);
    await setOnline(app, false);
    await app.saveSession(sessionId);
  });

  it.each([
    ['a retake', () => app.captureShot(sessionId, 'frontal')],
    ['a selection', () => app.toggleChoice(sessionId)],
  ])('rejects %s while the session is queued', async (_edit, editDraft) => {
    await expect(editDraft()).rejects.toMatchObject({ code: 'session_saved' });
  });

  it('queues one change for a double tap', async () => {
    await app.saveSession(sessionId);
    expect(getQueueLength(app)).toBe(1);
  });

  it('uploads a session without selections or a projection', async () => {
    await setOnline(app, true);
    expect(countRequests(app, 'uploadCapture')).toBe(5);
    expect(getServerSession(app, sessionId)).toMatchObject({ status: 'saved', projection: null });
  });

  it('replaces the draft with the saved session', async () => {
    await setOnline(app, true);
    expect(getHistory(app, patientId)).toMatchObject([{ id: sessionId, place: 'saved' }]);
  });

  it('keeps the local photos after the upload', async () => {
    const expectedPaths = getFilePaths(app);
    await setOnline(app, true);
    expect(getFilePaths(app)).toEqual(expectedPaths);
  });
});
