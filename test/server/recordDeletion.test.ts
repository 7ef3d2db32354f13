import { randomUUID } from 'node:crypto';
import { setUpMockModel } from '../support/mockModel';
import { listMediaFiles } from '../support/testDatabase';
import { createTestAccount, setUpTestStack, type TestAccount } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import {
  buildPatient,
  buildSessionSave,
  createConsultation,
  createPatient,
  findTablesContaining,
  requestProjection,
  uploadCapture,
  type Consultation,
} from './fixtures';

const stack = setUpTestStack({ model: setUpMockModel() });
let account: TestAccount;
let consultation: Consultation;

beforeAll(async () => {
  account = await createTestAccount(stack);
});

describe.each([
  ['directly', () => `/sessions/${consultation.session.id}`],
  ['with its patient', () => `/patients/${consultation.patient.id}`],
])('a session deleted %s', (_description, getDeletePath) => {
  beforeAll(async () => {
    consultation = await createConsultation(account);
    expect((await account.delete(getDeletePath())).outcome).toBe('204');
  });

  it.each([
    ['the session', () => `/sessions/${consultation.session.id}`],
    ['its capture', () => consultation.capture.imageUrl],
    ['its projection', () => consultation.projection.imageUrl],
  ])('returns 404 to a read of %s', async (_resource, getPath) => {
    expect((await account.get(getPath())).outcome).toBe('404 not_found');
  });

  it.each([
    [
      'a save',
      () =>
        account.post(
          '/sessions',
          buildSessionSave(consultation.patient.id, { id: consultation.session.id }),
        ),
    ],
    ['an upload', () => uploadCapture(account, consultation.session.id, consultation.capture.id)],
    [
      'a projection',
      () => requestProjection(account, consultation.session.id, consultation.patient.id),
    ],
  ])('returns 410 to %s', async (_write, sendRequest) => {
    expect((await sendRequest()).outcome).toBe('410 gone');
  });

  it('returns 204 to a repeated DELETE', async () => {
    expect((await account.delete(getDeletePath())).outcome).toBe('204');
  });

  it('leaves no file', async () => {
    await waitUntil(async () => expect(await listMediaFiles(stack)).toEqual([]));
  });

  it('leaves only a tombstone row', async () => {
    const ids = [consultation.session.id, consultation.capture.id, consultation.projection.id];

    expect(await findTablesContaining(stack, ids)).toEqual(['tombstones']);
  });
});

describe('a deleted patient', () => {
  const id = randomUUID();

  beforeAll(async () => {
    await createPatient(account, { id, name: 'Yara Quintela' });
    await account.delete(`/patients/${id}`);
  });

  it.each([
    ['GET', '/patients/:id', '404 not_found', undefined],
    ['GET', '/patients/:id/sessions', '404 not_found', undefined],
    ['PUT', '/patients/:id', '410 gone', { name: 'Ana Lima' }],
    ['POST', '/patients', '410 gone', buildPatient({ id })],
    ['POST', '/sessions', '410 gone', buildSessionSave(id)],
  ])('makes %s %s return %s', async (method, route, expected, body) => {
    expect((await account.request(method, route.replace(':id', id), body)).outcome).toBe(expected);
  });

  it('leaves only a tombstone row, without the name', async () => {
    expect(await findTablesContaining(stack, [id])).toEqual(['tombstones']);
    expect(await findTablesContaining(stack, ['Quintela', 'quintela'])).toEqual([]);
  });
});

describe('a DELETE that arrives before the create request', () => {
  it('prevents the patient from being created', async () => {
    const patient = buildPatient();

    await account.delete(`/patients/${patient.id}`);

    expect((await account.post('/patients', patient)).outcome).toBe('410 gone');
  });

  it('prevents the session from being created', async () => {
    const save = buildSessionSave((await createPatient(account)).id);

    await account.delete(`/sessions/${save.id}`);

    expect((await account.post('/sessions', save)).outcome).toBe('410 gone');
  });
});
