import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import { buffer } from 'node:stream/consumers';
import type { Language } from '@semblante/domain';
import bcrypt from 'bcrypt';
import { startStack, type Stack, type StackOptions } from '../../dev/stack';
import { sendHttps } from './sendHttps';

type ServerAddress = Pick<Stack, 'origin' | 'ca'>;

export const TEST_PASSWORD = 'correct horse';
// The minimum bcrypt cost makes one account per test affordable.
const TEST_PASSWORD_HASH = bcrypt.hashSync(TEST_PASSWORD, 4);
const agent = new Agent({ keepAlive: true });

/** Runs the real server for one test file. The returned object is populated in `beforeAll`. */
export function setUpTestStack(options?: StackOptions) {
  const stack = {} as Stack;
  beforeAll(async () => {
    Object.assign(stack, await startStack(options));
  });
  afterAll(() => stack.close?.());
  return stack;
}

export function createPhotoForm(request: unknown, photo: Buffer) {
  const form = new FormData();
  form.append('request', JSON.stringify(request));
  form.append('photo', new Blob([new Uint8Array(photo)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** An HTTPS client independent of the app's ApiClient. A string `body` is sent verbatim. */
export function createHttpClient({ origin, ca }: ServerAddress, accessToken?: string) {
  async function sendRequest(method: string, path: string, body?: unknown, extraHeaders = {}) {
    const isEncoded = typeof body === 'string' || body instanceof FormData;
    const response = await sendHttps(origin + path, {
      ca,
      agent,
      method,
      body: isEncoded ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...extraHeaders,
      },
    });
    const { statusCode: status, headers } = response;
    const bytes = await buffer(response);
    const isJson = bytes.length > 0 && headers['content-type']?.includes('json');
    const json = isJson ? JSON.parse(bytes.toString()) : undefined;
    /** The status and, if any, the error code: `204` or `410 gone`. */
    const outcome = json?.error ? `${status} ${json.error.code}` : String(status);
    return { status, headers, bytes, body: json, outcome };
  }

  return {
    request: sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body: unknown) => sendRequest('POST', path, body),
    put: (path: string, body: unknown) => sendRequest('PUT', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}
export type HttpClient = ReturnType<typeof createHttpClient>;
export type HttpResponse = Awaited<ReturnType<HttpClient['request']>>;

export const createUniqueEmail = () => `${randomUUID()}@example.com`;

export interface TestAccount extends HttpClient {
  id: string;
  email: string;
  accessToken: string;
  refreshToken: string;
}

export async function signIn(
  server: ServerAddress,
  email: string,
  password = TEST_PASSWORD,
): Promise<TestAccount> {
  const response = await createHttpClient(server).post('/auth/login', { email, password });
  expect(response.outcome).toBe('200');
  const { accessToken, refreshToken, practitioner } = response.body;
  const client = createHttpClient(server, accessToken);
  return { ...client, id: practitioner.id, email, accessToken, refreshToken };
}

/** Inserts a practitioner and returns a client signed in to that account. */
export async function createTestAccount(
  server: ServerAddress & Pick<Stack, 'db'>,
  { name = 'Helena Prado', language = 'en' }: { name?: string; language?: Language } = {},
) {
  const email = createUniqueEmail();
  await server.db('practitioners').insert({
    name,
    email,
    language,
    locale: 'system',
    profession: 'dermatologist',
    password_hash: TEST_PASSWORD_HASH,
    lgpd_consent_version: '1',
  });
  return signIn(server, email);
}
