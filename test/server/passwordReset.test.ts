import { enqueue } from '../../server/src/jobs/enqueue';
import { extractResetCode } from '../support/resetCode';
import {
  createTestAccount,
  createUniqueEmail,
  setUpTestStack,
  TEST_PASSWORD,
  type TestAccount,
} from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { findTablesContaining } from './fixtures';

const NEW_PASSWORD = 'a new password';
const stack = setUpTestStack();
let account: TestAccount;
let code: string;

const requestReset = (email: string) => account.post('/auth/password-reset', { email });
const confirmReset = (submittedCode: string, email = account.email) =>
  account.post('/auth/password-reset/confirm', {
    email,
    code: submittedCode,
    password: NEW_PASSWORD,
  });
const postLogin = (password: string) =>
  account.post('/auth/login', { email: account.email, password });
const getWrongCode = () => (code === '000000' ? '111111' : '000000');

async function receiveResetCode() {
  await requestReset(account.email);
  const message = await stack.inbox.next(account.email);
  return extractResetCode(message);
}

beforeEach(async () => {
  account = await createTestAccount(stack);
  code = await receiveResetCode();
});

describe('a confirmed reset', () => {
  it('replaces the password', async () => {
    await confirmReset(code);

    expect((await postLogin(TEST_PASSWORD)).outcome).toBe('401 invalid_credentials');
    expect((await postLogin(NEW_PASSWORD)).outcome).toBe('200');
  });

  it('revokes the existing tokens', async () => {
    const { refreshToken } = account;

    await confirmReset(code);

    expect((await account.get('/account')).status).toBe(401);
    expect((await account.post('/auth/refresh', { refreshToken })).status).toBe(401);
  });

  it('clears the sign-in rate limit', async () => {
    await Promise.all(Array.from({ length: 10 }, () => postLogin('wrong password')));
    expect((await postLogin(TEST_PASSWORD)).outcome).toBe('429 rate_limited');

    await confirmReset(code);

    expect((await postLogin(NEW_PASSWORD)).outcome).toBe('200');
  });
});

describe('a reset code', () => {
  it('is not stored in plaintext', async () => {
    expect(await findTablesContaining(stack, [JSON.stringify(code)])).toEqual([]);
  });

  it('is single-use', async () => {
    expect((await confirmReset(code)).outcome).toBe('204');
    expect((await confirmReset(code)).outcome).toBe('400 invalid_code');
  });

  it('is rejected after it expires', async () => {
    await stack.db('password_resets').update({ expires_at: new Date(0) });

    expect((await confirmReset(code)).outcome).toBe('400 invalid_code');
  });

  it.each([
    ['en', 'Your Semblante code'],
    ['es', 'Tu código de Semblante'],
    ['pt', 'Seu código do Semblante'],
  ] as const)("is mailed in the account's language, %s", async (language, expectedSubject) => {
    const { email } = await createTestAccount(stack, { language });

    await requestReset(email);

    expect((await stack.inbox.next(email)).subject).toBe(expectedSubject);
  });
});

describe('after five wrong codes', () => {
  beforeEach(() => Promise.all(Array.from({ length: 5 }, () => confirmReset(getWrongCode()))));

  it('the correct code is rejected', async () => {
    expect((await confirmReset(code)).outcome).toBe('400 invalid_code');
  });

  it('a newly requested code is accepted', async () => {
    expect((await confirmReset(await receiveResetCode())).outcome).toBe('204');
  });
});

describe('an unregistered email', () => {
  const unknownEmail = createUniqueEmail();

  it('gets the same responses as a registered one', async () => {
    const expected = await confirmReset(getWrongCode());

    expect((await requestReset(unknownEmail)).outcome).toBe('204');
    expect((await confirmReset(getWrongCode(), unknownEmail)).body).toEqual(expected.body);
  });

  it('receives no mail', async () => {
    await requestReset(unknownEmail);
    // A later message proves that the mail job has run.
    await receiveResetCode();

    expect(stack.inbox.messages.map(message => message.to)).not.toContain(unknownEmail);
  });

  it('is not stored', async () => {
    await requestReset(unknownEmail);

    expect(await findTablesContaining(stack, [unknownEmail])).toEqual([]);
  });
});

describe('the expire_rows job', () => {
  it.each([
    ['password_resets', { expires_at: new Date(0) }],
    ['refresh_tokens', { expires_at: new Date(0) }],
    ['rate_limits', { expire: 0 }],
  ])('deletes only the expired rows of %s', async (table, expired) => {
    await stack.db(table).update(expired);
    account = await createTestAccount(stack);
    await receiveResetCode();
    const expectedRows = await stack.db(table).whereNot(expired);

    await enqueue(stack.db, 'expire_rows');

    await waitUntil(async () => expect(await stack.db(table)).toEqual(expectedRows));
  });
});
