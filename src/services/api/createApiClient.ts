import type { AxiosAdapter } from 'axios';
import { accountRequests } from './accountRequests';
import type { ApiClient } from './ApiClient';
import { bodyOf, createHttp, done } from './createHttp';
import { createTokenKeeper } from './createTokenKeeper';
import { httpsOrigin } from './httpsOrigin';

interface ApiClientOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
}

const TOKENS = { expects: 'refreshToken' };

/** Throws unless `baseUrl` is an https origin. */
export function createApiClient({ baseUrl, adapter }: ApiClientOptions): ApiClient {
  const server = { origin: httpsOrigin(baseUrl), adapter };
  const http = createHttp(server);

  return {
    register: registration => bodyOf(http.post('/auth/register', registration, TOKENS)),
    login: credentials => bodyOf(http.post('/auth/login', credentials, TOKENS)),
    logout: refreshToken => done(http.post('/auth/logout', { refreshToken })),
    requestPasswordReset: request => done(http.post('/auth/password-reset', request)),
    confirmPasswordReset: reset => done(http.post('/auth/password-reset/confirm', reset)),

    forAccount(access) {
      const lifetime = new AbortController();
      const account = { ...server, signal: lifetime.signal };
      const keeper = createTokenKeeper(access, refreshToken =>
        bodyOf(createHttp(account).post('/auth/refresh', { refreshToken }, TOKENS)),
      );
      return {
        ...accountRequests(createHttp({ ...account, keeper })),
        close: () => lifetime.abort(),
      };
    },
  };
}
