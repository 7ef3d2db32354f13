import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../../src/services/api/ApiClient';

export async function signUp(api: ApiClient) {
  const login = { email: `${randomUUID()}@example.com`, password: 'a password to overhear' };
  const { accessToken, refreshToken } = await api.register({
    ...login,
    name: 'Marina Costa',
    profession: 'dentist',
    locale: 'en',
    lgpdConsentVersion: '1',
  });
  const tokens = { accessToken, refreshToken };
  return {
    ...login,
    tokens,
    account: api.forAccount({ tokens, onRefreshed() {}, onRejected() {} }),
  };
}
