import { randomUUID } from 'node:crypto';
import { setUpMockModel } from '../support/mockModel';
import {
  createTestAccount,
  setUpTestStack,
  TEST_PASSWORD,
  type HttpResponse,
  type TestAccount,
} from '../support/testServer';
import { buildPatient, createConsultation } from './fixtures';
import { createLogRecorder } from './logRecorder';

const log = createLogRecorder();
const stack = setUpTestStack({ model: setUpMockModel(), logger: log.logger });
let account: TestAccount;

const encodeCursor = (sortKey: string[]) =>
  Buffer.from(JSON.stringify(sortKey)).toString('base64url');

beforeAll(async () => {
  account = await createTestAccount(stack);
});

describe('400 invalid_request', () => {
  it.each([
    ['malformed JSON', '{"name":'],
    ['a JSON array', '[]'],
    ['a missing body', undefined],
  ])('is returned for %s', async (_description, body) => {
    expect((await account.post('/patients', body)).outcome).toBe('400 invalid_request');
  });

  it.each([
    ['a malformed id', '/patients/42', ['id']],
    ['a malformed percent-encoding', '/sessions/%E0%A4', []],
    ['a repeated parameter', '/patients?q=a&q=b', ['q']],
    ['a non-numeric limit', '/patients?limit=none', ['limit']],
    ['a malformed cursor', '/patients?cursor=abc', ['cursor']],
    ['a cursor with a NUL', `/patients?cursor=${encodeCursor(['\0', randomUUID()])}`, ['cursor']],
    ['a revision above the integer range', '/changes?since=99999999999', ['since']],
  ])('names the invalid fields for %s', async (_description, path, expectedFields) => {
    const response = await account.get(path);

    expect(response.outcome).toBe('400 invalid_request');
    expect(Object.keys(response.body.error.fields)).toEqual(expectedFields);
  });
});

it.each([
  ['GET', '/unknown'],
  ['PATCH', '/patients'],
])('%s %s returns 404 not_found', async (method, path) => {
  expect((await account.request(method, path)).outcome).toBe('404 not_found');
});

describe('a database error whose message quotes patient data', () => {
  let response: HttpResponse;

  beforeAll(async () => {
    // The failed cast quotes `notes`, whose second line imitates a stack frame.
    await stack.db.raw('alter table patients add constraint cast_notes check (notes::int > 0)');
    response = await account.post('/patients', buildPatient({ notes: 'Lupus\n    at Rosacea' }));
    await stack.db.raw('alter table patients drop constraint cast_notes');
    await log.waitForText('"status":500');
  });

  it('returns server_error without details', () => {
    expect(response.body).toEqual({ error: { code: 'server_error', fields: {} } });
  });

  it('is logged with its SQLSTATE but not its message', () => {
    expect(log.getOutput()).toContain('"code":"22P02"');
    expect(log.getOutput()).not.toMatch(/Lupus|Rosacea/);
  });
});

describe('the log at trace level', () => {
  const PATIENT_FIELDS = {
    id: randomUUID(),
    name: 'Quintela',
    birthDate: '1985-03-07',
    phone: '(11) 5555-0100',
    notes: 'Herpes labial',
  };

  beforeAll(async () => {
    await createConsultation(account, PATIENT_FIELDS);
    await account.put(`/patients/${PATIENT_FIELDS.id}`, PATIENT_FIELDS);
    await account.post('/patients', '{"name": Quintela');
    await account.post('/auth/password-reset', { email: account.email });
    await stack.inbox.next(account.email);
    await account.get('/patients?q=Werneck');
    await account.get('/patients/suggest?q=Werneck');
    await account.get('/Werneck');
    await account.get('/sessions/Werneck');
    await log.waitForText('{"route":"/sessions/:id","status":400}');
  });

  it.each(Object.entries(PATIENT_FIELDS))("omits the patient's %s", (_field, value) => {
    expect(log.getOutput().toLowerCase()).not.toContain(value.toLowerCase());
  });

  it('omits the selected procedures', () => {
    expect(log.getOutput()).not.toMatch(/filler/i);
  });

  it('omits query strings and URL paths', () => {
    expect(log.getOutput()).not.toMatch(/werneck/i);
  });

  it.each([
    ['email', () => account.email],
    ['password', () => TEST_PASSWORD],
    ['access token', () => account.accessToken],
    ['refresh token', () => account.refreshToken],
  ])("omits the practitioner's %s", (_credential, getValue) => {
    expect(log.getOutput()).not.toContain(getValue());
  });
});
