import { randomUUID } from 'node:crypto';
import { ANGLES, type Patient, type Projection, type Session } from '@semblante/domain';
import frontal from '../../dev/samplePatient/frontal.json';
import { setUpMockModel } from '../support/mockModel';
import { expectNoOrphanedFiles } from '../support/testDatabase';
import { createTestAccount, setUpTestStack, signIn, type TestAccount } from '../support/testServer';
import {
  createPatient,
  createSavedSession,
  getAllPages,
  getSession,
  requestProjection,
  SELECTION,
  startSessionSave,
  uploadCapture,
} from './fixtures';

const stack = setUpTestStack({ model: setUpMockModel() });
let account: TestAccount;
let patient: Patient;

const getStoredIds = (table: 'captures' | 'projections', sessionId: string) =>
  stack.db(table).where({ session_id: sessionId }).orderBy('id').pluck('id');
const getLastSessionAt = async () =>
  (await account.get(`/patients/${patient.id}`)).body.lastSessionAt;

beforeAll(async () => {
  account = await createTestAccount(stack);
});
beforeEach(async () => {
  patient = await createPatient(account);
});
afterEach(() => expectNoOrphanedFiles(stack));

describe('a five-angle session', () => {
  async function startFiveAngleSave() {
    const { faceBox, contours } = frontal;
    const selections = [{ ...SELECTION, id: randomUUID(), polygon: contours.oval }];
    const captures = ANGLES.map(angle =>
      angle === 'frontal'
        ? { id: randomUUID(), angle, yawDeg: -2.1, faceBox, contours }
        : { id: randomUUID(), angle, yawDeg: null, faceBox: null, contours: null },
    );
    const captureIds = captures.map(capture => capture.id);
    const { id, createdAt } = await startSessionSave(account, patient.id, {
      captureIds,
      selections,
    });
    return { id, createdAt, selections, captures };
  }

  const uploadCaptures = (sessionId: string, captures: { id: string }[]) =>
    Promise.all(captures.map(capture => uploadCapture(account, sessionId, capture.id, capture)));

  it('stays a draft while one capture is missing', async () => {
    const { id, captures } = await startFiveAngleSave();

    await uploadCaptures(id, captures.slice(1));

    expect(await getSession(account, id)).toMatchObject({ status: 'draft', syncedAt: null });
  });

  it('is returned in full to a second device', async () => {
    const expected = await startFiveAngleSave();
    await uploadCaptures(expected.id, expected.captures.toReversed());
    const secondDevice = await signIn(stack, account.email);

    const response = await secondDevice.get(`/patients/${patient.id}/sessions`);

    expect(response.body.items).toMatchObject([
      { ...expected, status: 'saved', syncedAt: expect.any(String), projection: null },
    ]);
  });

  it('stores each capture once when every upload is sent twice concurrently', async () => {
    const { id, captures } = await startFiveAngleSave();

    const responses = await uploadCaptures(id, [...captures, ...captures]);

    expect(responses.map(response => response.outcome)).toEqual(Array(10).fill('201'));
    expect(await getStoredIds('captures', id)).toEqual(captures.map(capture => capture.id).sort());
  });
});

describe('replacing an incomplete save', () => {
  async function createIncompleteSave() {
    const [frontalId, sideId] = [randomUUID(), randomUUID()];
    const { id } = await startSessionSave(account, patient.id, { captureIds: [frontalId, sideId] });
    await uploadCapture(account, id, frontalId);
    return { id, frontalId, sideId };
  }

  it('completes immediately when all the new captureIds are already stored', async () => {
    const { id, frontalId } = await createIncompleteSave();

    await startSessionSave(account, patient.id, { id, captureIds: [frontalId] });

    expect((await getSession(account, id)).status).toBe('saved');
  });

  it('keeps only the new captureIds, even if a stale upload arrives later', async () => {
    const { id, sideId } = await createIncompleteSave();
    const [retakeId, staleId] = [randomUUID(), randomUUID()];

    await startSessionSave(account, patient.id, { id, captureIds: [retakeId, sideId] });
    await uploadCapture(account, id, retakeId);
    await uploadCapture(account, id, staleId);
    await uploadCapture(account, id, sideId, { angle: 'left34' });

    expect(await getStoredIds('captures', id)).toEqual([retakeId, sideId].sort());
  });
});

describe('a session with two projections', () => {
  let sessionId: string;
  let firstProjection: Projection;
  let secondProjection: Projection;

  beforeEach(async () => {
    sessionId = randomUUID();
    firstProjection = (await requestProjection(account, sessionId, patient.id)).body;
    secondProjection = (await requestProjection(account, sessionId, patient.id)).body;
  });

  it('is listed before saving, with its frontal capture and latest projection', async () => {
    const response = await account.get(`/patients/${patient.id}/sessions`);

    expect(response.body.items).toMatchObject([
      {
        status: 'projected',
        captures: [{ angle: 'frontal' }],
        selections: [SELECTION],
        projection: { id: secondProjection.id },
      },
    ]);
  });

  it('keeps only the captures and projection that the save references', async () => {
    const overrides = { id: sessionId, projectionId: firstProjection.id };

    const session = await createSavedSession(account, patient.id, overrides);

    expect(await getStoredIds('projections', sessionId)).toEqual([firstProjection.id]);
    expect(await getStoredIds('captures', sessionId)).toEqual([session.captures[0].id]);
  });
});

it('a session saved with a null projectionId keeps no projection', async () => {
  const sessionId = randomUUID();
  expect((await requestProjection(account, sessionId, patient.id)).outcome).toBe('200');

  await createSavedSession(account, patient.id, { id: sessionId, projectionId: null });

  expect(await getStoredIds('projections', sessionId)).toEqual([]);
});

describe('session history', () => {
  const OLDEST = '2026-04-01T10:00:00.123Z';
  const MIDDLE = '2026-04-02T10:00:00.123Z';
  const NEWEST = '2026-04-03T10:00:00.123Z';
  const createSessionAt = (createdAt: string) =>
    createSavedSession(account, patient.id, { createdAt });

  it('is paged newest first, without losing sessions that share a timestamp', async () => {
    await Promise.all([MIDDLE, NEWEST, OLDEST, MIDDLE].map(createSessionAt));

    const pages = await getAllPages<Session>(account, `/patients/${patient.id}/sessions?limit=2`);

    expect(pages.flat().map(session => session.createdAt)).toEqual([
      NEWEST,
      MIDDLE,
      MIDDLE,
      OLDEST,
    ]);
    expect(new Set(pages.flat().map(session => session.id)).size).toBe(4);
  });

  it('sets lastSessionAt from the newest saved session', async () => {
    await startSessionSave(account, patient.id, { createdAt: NEWEST });
    await createSessionAt(MIDDLE);
    await createSessionAt(OLDEST);

    expect(await getLastSessionAt()).toBe(MIDDLE);
  });

  it('recomputes lastSessionAt when the newest session is deleted', async () => {
    await createSessionAt(OLDEST);
    const newest = await createSessionAt(NEWEST);

    await account.delete(`/sessions/${newest.id}`);

    expect(await getLastSessionAt()).toBe(OLDEST);
  });
});
