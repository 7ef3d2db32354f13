import { randomUUID } from 'node:crypto';
import { RATE_LIMITS } from '../../server/src/http/rateLimits';
import {
  createTestAccount,
  setUpTestStack,
  TEST_PASSWORD,
  type TestAccount,
} from '../support/testServer';
import { buildRegistration, requestProjection } from './fixtures';

type LimitName = keyof typeof RATE_LIMITS;

// RFC 5737 documentation addresses, used only as X-Forwarded-For values.
const FIRST_IP = '192.0.2.1';
const SECOND_IP = '192.0.2.2';
let account: TestAccount;

function postLogin(password: string, clientIp = FIRST_IP) {
  const credentials = { email: account.email, password };
  return account.request('POST', '/auth/login', credentials, { 'X-Forwarded-For': clientIp });
}

const postWrongPasswords = (count: number) =>
  Promise.all(Array.from({ length: count }, () => postLogin('wrong password')));

describe('without a trusted proxy', () => {
  const stack = setUpTestStack();

  beforeEach(async () => {
    await stack.db('rate_limits').delete();
    account = await createTestAccount(stack);
  });

  it('checks exactly 10 of 12 concurrent wrong passwords', async () => {
    const responses = await postWrongPasswords(12);

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  it('ignores X-Forwarded-For', async () => {
    await postWrongPasswords(10);

    expect((await postLogin(TEST_PASSWORD, SECOND_IP)).outcome).toBe('429 rate_limited');
  });

  it('resets the sign-in counter after a successful sign-in', async () => {
    await postWrongPasswords(9);
    await postLogin(TEST_PASSWORD);

    expect((await postLogin(TEST_PASSWORD)).outcome).toBe('200');
  });

  const REQUESTS_BY_LIMIT = {
    address: () => account.post('/auth/register', buildRegistration({ name: '' })),
    signIn: () => postLogin('wrong password'),
    signInAnywhere: () => postLogin('wrong password'),
    resetRequest: () => account.post('/auth/password-reset', { email: account.email }),
    resetCode: () =>
      account.post('/auth/password-reset/confirm', {
        email: account.email,
        code: '000000',
        password: TEST_PASSWORD,
      }),
    generation: () => requestProjection(account, randomUUID(), randomUUID()),
  };

  describe.each(Object.keys(RATE_LIMITS) as LimitName[])('the %s limit', limitName => {
    const { points, duration } = RATE_LIMITS[limitName];
    const sendRequest = REQUESTS_BY_LIMIT[limitName];
    const updateCounter = (columns: object) =>
      stack.db('rate_limits').whereLike('key', `${limitName}:%`).update(columns);

    // The first request inserts the counter row that each test then updates.
    beforeEach(() => sendRequest());

    it(`allows request ${points}`, async () => {
      await updateCounter({ points: points - 1 });

      expect((await sendRequest()).status).not.toBe(429);
    });

    it(`rejects request ${points + 1} with the limit and Retry-After`, async () => {
      await updateCounter({ points });

      const { body, headers } = await sendRequest();

      expect(body.error).toEqual({ code: 'rate_limited', fields: {}, limit: points });
      expect(Number(headers['retry-after'])).toBeLessThanOrEqual(duration);
    });

    it('resets when its window expires', async () => {
      await updateCounter({ points, expire: 1 });

      expect((await sendRequest()).status).not.toBe(429);
    });
  });
});

describe('behind a trusted proxy', () => {
  const stack = setUpTestStack({ trustedProxies: ['127.0.0.1'] });

  it('counts wrong passwords per forwarded IP address', async () => {
    account = await createTestAccount(stack);

    await postWrongPasswords(10);

    expect((await postLogin(TEST_PASSWORD, SECOND_IP)).outcome).toBe('200');
    expect((await postLogin(TEST_PASSWORD, FIRST_IP)).outcome).toBe('429 rate_limited');
  });
});
