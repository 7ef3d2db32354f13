import bcrypt from 'bcrypt';
import { decodeJwt, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import {
  createHttpClient,
  createTestAccount,
  createUniqueEmail,
  setUpTestStack,
  signIn,
  TEST_PASSWORD,
  type HttpResponse,
  type TestAccount,
} from '../support/testServer';
import { buildRegistration, findTablesContaining } from './fixtures';

const TOKEN_SECRET = 'a-test-secret-of-at-least-32-characters';
const stack = setUpTestStack({ tokenSecret: TOKEN_SECRET });
let account: TestAccount;

const postJson = (path: string, body: unknown) => createHttpClient(stack).post(path, body);
const refreshTokens = (refreshToken: string) => postJson('/auth/refresh', { refreshToken });
const revokeToken = (refreshToken: string) => postJson('/auth/logout', { refreshToken });
const getAccount = (accessToken: string) => createHttpClient(stack, accessToken).get('/account');
const signToken = (claims: JWTPayload, secret: string) =>
  new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.from(secret));

beforeEach(async () => {
  account = await createTestAccount(stack);
});

describe('POST /auth/register', () => {
  const registration = buildRegistration({ locale: 'pt' });
  let response: HttpResponse;

  beforeAll(async () => {
    response = await postJson('/auth/register', registration);
  });

  it('returns the practitioner with the consent version and timestamp', () => {
    expect(response.status).toBe(201);
    expect(response.body.practitioner).toEqual({
      id: decodeJwt(response.body.accessToken).sub,
      name: registration.name,
      email: registration.email,
      profession: 'dentist',
      locale: 'pt',
      language: 'pt',
      lgpdConsentVersion: '1',
      lgpdConsentAt: response.body.practitioner.createdAt,
      createdAt: expect.stringMatching(/Z$/),
    });
  });

  it('returns a valid access token', async () => {
    expect((await getAccount(response.body.accessToken)).body).toEqual(response.body.practitioner);
  });

  it('hashes the password with bcrypt at cost 12', async () => {
    const [row] = await stack.db('practitioners').where({ email: registration.email });

    expect(bcrypt.getRounds(row.password_hash)).toBe(12);
  });

  it('stores neither the password nor the refresh token in plaintext', async () => {
    const [, refreshSecret] = response.body.refreshToken.split('.');

    expect(await findTablesContaining(stack, [TEST_PASSWORD, refreshSecret])).toEqual([]);
  });

  it.each([undefined, '0', true])('rejects lgpdConsentVersion %p', async lgpdConsentVersion => {
    const { body } = await postJson('/auth/register', buildRegistration({ lgpdConsentVersion }));

    expect(body.error.fields).toEqual({ lgpdConsentVersion: 'required' });
  });

  it('accepts one of two concurrent registrations of the same email', async () => {
    const duplicate = buildRegistration();

    const responses = await Promise.all([
      postJson('/auth/register', duplicate),
      postJson('/auth/register', duplicate),
    ]);

    expect(responses.map(({ outcome }) => outcome).sort()).toEqual(['201', '409 email_taken']);
  });
});

describe('POST /auth/login', () => {
  it.each([
    ['a wrong password', { password: 'wrong password' }],
    ['an unknown email', { email: createUniqueEmail() }],
  ])('returns the same 401 for %s', async (_description, overrides) => {
    const credentials = { email: account.email, password: TEST_PASSWORD, ...overrides };

    const response = await postJson('/auth/login', credentials);

    expect(response.outcome).toBe('401 invalid_credentials');
    expect(response.body.error.fields).toEqual({ password: 'credentials_wrong' });
  });
});

describe('an access token', () => {
  it('expires after 15 minutes', () => {
    const { exp, iat } = decodeJwt(account.accessToken);

    expect(Math.round((exp! - iat!) / 60)).toBe(15);
  });

  it.each<[string, number, (claims: JWTPayload) => Promise<string> | string]>([
    ['signed with the server secret', 200, claims => signToken(claims, TOKEN_SECRET)],
    ['expired', 401, claims => signToken({ ...claims, exp: 1 }, TOKEN_SECRET)],
    ['signed with another secret', 401, claims => signToken(claims, 'x'.repeat(43))],
    ['unsigned', 401, claims => new UnsecuredJWT(claims).encode()],
  ])('that is %s gets %d', async (_description, expectedStatus, createToken) => {
    const accessToken = await createToken(decodeJwt(account.accessToken));

    expect((await getAccount(accessToken)).status).toBe(expectedStatus);
  });
});

describe('POST /auth/refresh', () => {
  it('accepts the same token again after a lost response', async () => {
    await refreshTokens(account.refreshToken);

    const retry = await refreshTokens(account.refreshToken);

    expect((await getAccount(retry.body.accessToken)).outcome).toBe('200');
  });

  it('revokes a token once its successor is used', async () => {
    const successor = await refreshTokens(account.refreshToken);
    await refreshTokens(successor.body.refreshToken);

    expect((await refreshTokens(account.refreshToken)).outcome).toBe('401 invalid_refresh_token');
  });

  it('returns valid tokens to both of two concurrent requests', async () => {
    const [first, second] = await Promise.all([
      refreshTokens(account.refreshToken),
      refreshTokens(account.refreshToken),
    ]);

    expect((await refreshTokens(first.body.refreshToken)).outcome).toBe('200');
    expect((await refreshTokens(second.body.refreshToken)).outcome).toBe('200');
  });

  it('rejects an expired token', async () => {
    const tokens = stack.db('refresh_tokens').where({ practitioner_id: account.id });
    await tokens.update({ expires_at: new Date(0) });

    expect((await refreshTokens(account.refreshToken)).outcome).toBe('401 invalid_refresh_token');
  });

  it.each([
    ['a malformed token', () => 'invalid'],
    ['a wrong secret for an existing account', () => `${account.id}.invalid`],
  ])('rejects %s', async (_description, createToken) => {
    expect((await refreshTokens(createToken())).outcome).toBe('401 invalid_refresh_token');
  });
});

describe('POST /auth/logout', () => {
  it('revokes every token of that sign-in', async () => {
    const { body: successor } = await refreshTokens(account.refreshToken);

    await revokeToken(account.refreshToken);

    expect((await refreshTokens(successor.refreshToken)).outcome).toBe('401 invalid_refresh_token');
    expect((await getAccount(successor.accessToken)).outcome).toBe('401 unauthorized');
  });

  it('keeps other devices signed in', async () => {
    const secondDevice = await signIn(stack, account.email);

    await revokeToken(account.refreshToken);

    expect((await secondDevice.get('/account')).outcome).toBe('200');
  });

  it('is idempotent', async () => {
    await revokeToken(account.refreshToken);

    expect((await revokeToken(account.refreshToken)).outcome).toBe('204');
  });
});

describe('PUT /account', () => {
  it('updates only the editable fields in the body', async () => {
    const { body: original } = await account.get('/account');

    await account.put('/account', { name: 'Helena P. Lima', email: createUniqueEmail() });

    expect((await account.get('/account')).body).toEqual({ ...original, name: 'Helena P. Lima' });
  });

  it.each([
    [{}, 'en'],
    [{ locale: 'es' }, 'es'],
    [{ locale: 'es', language: 'pt' }, 'es'],
    [{ locale: 'system', language: 'pt' }, 'pt'],
  ])('resolves %j to language %s', async (changes, expectedLanguage) => {
    expect((await account.put('/account', changes)).body.language).toBe(expectedLanguage);
  });
});
