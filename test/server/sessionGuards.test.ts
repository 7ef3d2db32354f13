import { randomUUID } from 'node:crypto';
import { setUpMockModel } from '../support/mockModel';
import { expectNoOrphanedFiles, lockTable } from '../support/testDatabase';
import { createTestAccount, setUpTestStack, type TestAccount } from '../support/testServer';
import {
  buildSessionSave,
  createConsultation,
  createPatient,
  createSavedSession,
  findTablesContaining,
  getSession,
  requestProjection,
  startSessionSave,
  uploadCapture,
  type SessionSaveBody,
} from './fixtures';

const stack = setUpTestStack({ model: setUpMockModel() });
let account: TestAccount;
let save: SessionSaveBody;

const postSession = (overrides = {}) => account.post('/sessions', { ...save, ...overrides });
const uploadPendingCapture = () => uploadCapture(account, save.id, save.captureIds[0]);
const withdrawConsent = () => account.put(`/patients/${save.patientId}`, { imageConsentAt: null });

beforeEach(async () => {
  account = await createTestAccount(stack);
  save = await startSessionSave(account, (await createPatient(account)).id);
});
afterEach(() => expectNoOrphanedFiles(stack));

describe('a saved session', () => {
  beforeEach(uploadPendingCapture);

  it('is unchanged by a replay of its save', async () => {
    const expected = await getSession(account, save.id);

    expect((await postSession()).body).toEqual(expected);
  });

  it.each([
    ['different selections', () => postSession({ selections: [] })],
    ['different captureIds', () => postSession({ captureIds: [randomUUID()] })],
    ['a new capture', () => uploadCapture(account, save.id, randomUUID())],
    ['a new projection', () => requestProjection(account, save.id, save.patientId)],
  ])('rejects %s', async (_description, sendRequest) => {
    expect((await sendRequest()).outcome).toBe('409 session_saved');
  });
});

describe('an unsaved session', () => {
  it('cannot move to another patient', async () => {
    const otherPatient = await createPatient(account);

    expect((await postSession({ patientId: otherPatient.id })).outcome).toBe('409 conflict');
  });

  it.each([
    ['in captureIds', (captureId: string) => postSession({ captureIds: [captureId] })],
    ['in an upload', (captureId: string) => uploadCapture(account, save.id, captureId)],
  ])("rejects another session's capture id %s", async (_description, sendRequest) => {
    const { captures } = await createSavedSession(account, save.patientId);

    expect((await sendRequest(captures[0].id)).outcome).toBe('409 conflict');
  });

  it("rejects another session's projectionId", async () => {
    const { projection } = await createConsultation(account);

    expect((await postSession({ projectionId: projection.id })).outcome).toBe('409 conflict');
  });

  it('rejects an unknown projectionId', async () => {
    expect((await postSession({ projectionId: randomUUID() })).outcome).toBe('409 conflict');
  });

  it('rejects two referenced captures with the same angle', async () => {
    const secondId = randomUUID();
    await postSession({ captureIds: [...save.captureIds, secondId] });
    await uploadPendingCapture();

    const response = await uploadCapture(account, save.id, secondId);

    expect(response.body.error).toEqual({ code: 'conflict', fields: { angle: 'invalid' } });
  });
});

it.each([
  [
    'a save for an unknown patient',
    () => account.post('/sessions', buildSessionSave(randomUUID())),
  ],
  ['an upload to an unknown session', () => uploadCapture(account, randomUUID(), randomUUID())],
])('%s returns 404', async (_description, sendRequest) => {
  expect((await sendRequest()).outcome).toBe('404 not_found');
});

describe('after image consent is withdrawn', () => {
  it.each([
    ['an upload', uploadPendingCapture],
    ['a projection', () => requestProjection(account, save.id, save.patientId)],
    ['a save', () => postSession({ id: randomUUID() })],
  ])('%s returns 403', async (_description, sendRequest) => {
    await withdrawConsent();

    expect((await sendRequest()).outcome).toBe('403 consent_required');
  });

  it('saved sessions stay readable', async () => {
    const session = await createSavedSession(account, save.patientId);

    await withdrawConsent();

    expect(await getSession(account, session.id)).toEqual(session);
  });

  it('sessions can still be deleted', async () => {
    await withdrawConsent();

    expect((await account.delete(`/sessions/${save.id}`)).outcome).toBe('204');
  });
});

describe('an upload in flight', () => {
  it.each([
    {
      event: 'session deletion',
      table: 'tombstones',
      sendRequest: () => account.delete(`/sessions/${save.id}`),
      expected: '410 gone',
    },
    {
      event: 'patient deletion',
      table: 'tombstones',
      sendRequest: () => account.delete(`/patients/${save.patientId}`),
      expected: '410 gone',
    },
    {
      event: 'consent withdrawal',
      table: 'consent_events',
      sendRequest: withdrawConsent,
      expected: '403 consent_required',
    },
    {
      event: 'account deletion',
      table: 'deletion_requests',
      sendRequest: () => account.delete('/account'),
      expected: '401 account_deleted',
    },
  ])('returns $expected if $event commits first', async ({ table, sendRequest, expected }) => {
    const lock = await lockTable(stack, table);
    const competingRequest = sendRequest();
    await lock.waitForBlockedQueries(1);
    const upload = uploadPendingCapture();
    await lock.waitForBlockedQueries(2);

    await lock.release();
    await competingRequest;

    expect((await upload).outcome).toBe(expected);
  });

  it('is removed by a patient deletion that commits second', async () => {
    const lock = await lockTable(stack, 'captures');
    const upload = uploadPendingCapture();
    await lock.waitForBlockedQueries(1);
    const deletion = account.delete(`/patients/${save.patientId}`);
    await lock.waitForBlockedQueries(2);

    await lock.release();
    await deletion;

    expect((await upload).outcome).toBe('201');
    expect(await findTablesContaining(stack, save.captureIds)).toEqual([]);
  });
});
