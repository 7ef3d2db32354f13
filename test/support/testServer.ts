import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import { buffer } from 'node:stream/consumers';
import bcrypt from 'bcrypt';
import { startStack, type Stack, type StackOptions } from '../../dev/stack';
import { sendHttps } from './sendHttps';

export const PASSWORD = 'correct horse';
// bcrypt's lowest cost, so that a test can afford accounts of its own.
const PASSWORD_HASH = bcrypt.hashSync(PASSWORD, 4);
const agent = new Agent({ keepAlive: true });

/** The real server, up for one test file. The returned stack is filled in before the first test. */
export function serveDuringTests(options?: StackOptions) {
  const stack = {} as Stack;
  beforeAll(async () => void Object.assign(stack, await startStack(options)));
  afterAll(() => stack.close?.());
  return stack;
}

export function photoForm(request: unknown, photo: Buffer) {
  const form = new FormData();
  form.append('request', JSON.stringify(request));
  form.append('photo', new Blob([photo], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Plain requests, with none of the app's client in between. A string body is sent as it is. */
export function callerOf({ origin, ca }: Pick<Stack, 'origin' | 'ca'>, accessToken?: string) {
  async function send(method: string, path: string, body?: unknown, extraHeaders = {}) {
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
    /** Such as `204` or `410 gone`. */
    const outcome = [status, json?.error?.code].filter(Boolean).join(' ');
    return { status, headers, bytes, body: json, outcome };
  }

  return {
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body: unknown) => send('POST', path, body),
    put: (path: string, body: unknown) => send('PUT', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}
export type Caller = ReturnType<typeof callerOf>;

export const newEmail = () => `${randomUUID()}@example.com`;

export async function signIn(stack: Stack, email: string, password = PASSWORD) {
  const { outcome, body } = await callerOf(stack).post('/auth/login', { email, password });
  expect(outcome).toBe('200');
  const { accessToken, refreshToken, practitioner } = body;
  return { ...callerOf(stack, accessToken), id: practitioner.id, email, accessToken, refreshToken };
}

/** A new practitioner, signed in. */
export async function newAccount(stack: Stack, { name = 'Helena Prado', language = 'en' } = {}) {
  const email = newEmail();
  await stack.db.table('practitioners').insert({
    name,
    email,
    language,
    locale: 'system',
    profession: 'dermatologist',
    password_hash: PASSWORD_HASH,
    lgpd_consent_version: '1',
  });
  return signIn(stack, email);
}
