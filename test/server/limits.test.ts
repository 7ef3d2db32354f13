import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { ClientRequest } from 'node:http';
import { Agent, request as createRequest } from 'node:https';
import { json as readJson } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import type { ErrorReply } from '@semblante/domain';
import {
  createPhotoForm,
  createTestAccount,
  setUpTestStack,
  type TestAccount,
} from '../support/testServer';
import {
  buildPatient,
  buildRegistration,
  buildSessionSave,
  createPatient,
  replaceDeclaredSize,
  SELECTION,
  startSessionSave,
  testPhoto,
} from './fixtures';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const OVERSIZED_ARRAY = Array(100_000).fill(0);
const sessionId = randomUUID();
const stack = setUpTestStack();
let account: TestAccount;

const postPatient = (overrides: object) => account.post('/patients', buildPatient(overrides));
const postPassword = (password: string) =>
  account.post('/auth/register', buildRegistration({ password }));

function postPhoto(photo: Buffer) {
  const form = createPhotoForm({ id: randomUUID(), angle: 'frontal' }, photo);
  return account.post(`/sessions/${sessionId}/captures`, form);
}

beforeAll(async () => {
  account = await createTestAccount(stack);
  await startSessionSave(account, (await createPatient(account)).id, { id: sessionId });
});
afterEach(() => jest.restoreAllMocks());

// An emoji is one character but two UTF-16 code units; "ã" is one character but two bytes.
describe.each([
  ['name length', 120, (size: number) => postPatient({ name: '💉'.repeat(size) })],
  ['notes length', 10_000, (size: number) => postPatient({ notes: '💉'.repeat(size) })],
  ['search length', 120, (size: number) => account.get(`/patients?q=${'a'.repeat(size)}`)],
  ['page size', 50, (size: number) => account.get(`/patients?limit=${size}`)],
  ['password size', 72, (size: number) => postPassword('ã'.padEnd(size - 1, 'a'))],
  [
    'JSON size',
    256 * KILOBYTE,
    (size: number) => account.post('/patients', JSON.stringify(buildPatient()).padEnd(size)),
  ],
  [
    'image size',
    15 * MEGABYTE,
    async (size: number) => postPhoto(Buffer.concat([await testPhoto], size)),
  ],
])('the %s limit', (_name, limit, sendRequest) => {
  it(`accepts ${limit}`, async () => {
    expect((await sendRequest(limit)).status).toBeLessThan(300);
  });

  it(`rejects ${limit + 1} and reports the limit`, async () => {
    expect((await sendRequest(limit + 1)).body.error.limit).toBe(limit);
  });
});

it('rejects a password of 7 characters and reports the minimum', async () => {
  const response = await postPassword('seven77');

  expect(response.body.error).toMatchObject({
    fields: { password: 'password_too_short' },
    limit: 8,
  });
});

it('rejects an image above 50 megapixels from its header, without decoding it', async () => {
  const photo = replaceDeclaredSize(await testPhoto, { width: 8000, height: 8000 });

  const response = await postPhoto(photo);

  expect(response.body.error).toMatchObject({ code: 'image_too_many_pixels', limit: 50_000_000 });
});

it.each([
  ['selections', { selections: OVERSIZED_ARRAY }],
  ['selections.0.polygon', { selections: [{ ...SELECTION, polygon: OVERSIZED_ARRAY }] }],
  ['captureIds', { captureIds: OVERSIZED_ARRAY }],
])('rejects an oversized %s array without validating its items', async (field, overrides) => {
  const response = await account.post('/sessions', buildSessionSave(randomUUID(), overrides));

  expect(response.body.error.fields).toEqual({ [field]: 'invalid' });
});

it('reports at most 20 invalid fields', async () => {
  const selections = [{ ...SELECTION, polygon: Array(100).fill(0) }];

  const response = await account.post('/sessions', buildSessionSave(randomUUID(), { selections }));

  expect(Object.keys(response.body.error.fields)).toHaveLength(20);
});

// Normalizing this text would block the event loop for tens of seconds.
it.each([
  ['password', 'password_too_long'],
  ['name', 'name_too_long'],
])('rejects a %s of 120,000 combining marks without normalizing it', async (field, expected) => {
  const text = '\u0301'.repeat(60_000) + '\u0323'.repeat(60_000);
  const normalizeSpy = jest.spyOn(String.prototype, 'normalize');

  const response = await account.post('/auth/register', buildRegistration({ [field]: text }));

  expect(response.body.error.fields).toEqual({ [field]: expected });
  expect(normalizeSpy.mock.contexts.map(input => input.length)).not.toContain(text.length);
});

describe('an oversized request body', () => {
  const CHUNK = Buffer.alloc(MEGABYTE, ' ');
  const agent = new Agent({ keepAlive: true });

  function openRequest(path: string, headers: Record<string, string | number>) {
    const request = createRequest(stack.origin + path, {
      agent,
      ca: stack.ca,
      method: 'POST',
      headers: { ...headers, Authorization: `Bearer ${account.accessToken}` },
    });
    // afterEach destroys requests whose body is incomplete, which emits an error.
    return request.on('error', () => {});
  }

  async function readErrorCode(request: ClientRequest) {
    const [response] = await once(request, 'response');
    const body = (await readJson(response)) as ErrorReply;
    return body.error.code;
  }

  afterEach(() => agent.destroy());

  it('is rejected by its decompressed size when it is gzip-encoded', async () => {
    const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };

    const request = openRequest('/patients', headers).end(gzipSync(CHUNK));

    expect(await readErrorCode(request)).toBe('json_too_large');
  });

  describe.each([
    { path: '/patients', contentType: 'application/json', preamble: '{', code: 'json_too_large' },
    {
      path: `/sessions/${sessionId}/captures`,
      contentType: 'multipart/form-data; boundary=b',
      preamble: '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n',
      code: 'image_too_large',
    },
  ])('of type $contentType', ({ path, contentType, preamble, code }) => {
    it('is rejected from Content-Length, before the body is sent', async () => {
      const headers = { 'Content-Type': contentType, 'Content-Length': 1024 * MEGABYTE };
      const request = openRequest(path, headers);

      request.flushHeaders();

      expect(await readErrorCode(request)).toBe(code);
    });

    it('is rejected before it ends when it is chunked', async () => {
      const request = openRequest(path, { 'Content-Type': contentType });

      request.write(preamble);
      request.write(Buffer.alloc(16 * MEGABYTE, ' '));

      expect(await readErrorCode(request)).toBe(code);
    });

    it('is not buffered when the client sends all 256 MB', async () => {
      const request = openRequest(path, { 'Content-Type': contentType });
      const initialBytes = process.memoryUsage().arrayBuffers;

      request.write(preamble);
      for (let index = 0; index < 256; index += 1) {
        await new Promise(resolve => request.write(CHUNK, resolve));
      }

      expect(process.memoryUsage().arrayBuffers - initialBytes).toBeLessThan(128 * MEGABYTE);
    });
  });
});
