import { randomInt, randomUUID } from 'node:crypto';
import {
  accountChangesSchema,
  credentialsSchema,
  registrationSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  resolveLanguage,
  type SignedIn,
} from '@semblante/domain';
import type { AccountAccess, AccountApi, ApiClient } from '../../../src/services/api/ApiClient';
import type { AccountRow, Database } from './database';
import { createServerError, parseRequest } from './errors';

export function findAccount(database: Database, email: string) {
  return database.accounts.find(row => !row.isDeleted && row.practitioner.email === email);
}

export function createAuthHandlers(database: Database): Omit<ApiClient, 'forAccount'> {
  function issueTokens(account: AccountRow): SignedIn {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    database.tokens.push({ account, ...tokens });
    return { ...tokens, practitioner: account.practitioner };
  }

  return {
    async register(input) {
      const { password, language, ...profile } = parseRequest(registrationSchema, input);
      if (findAccount(database, profile.email)) {
        throw createServerError('email_taken', { email: 'email_taken' });
      }
      const now = new Date().toISOString();
      const practitioner = {
        ...profile,
        id: randomUUID(),
        language: language ?? resolveLanguage(profile.locale, []),
        lgpdConsentAt: now,
        createdAt: now,
      };
      const account = { practitioner, password, resetCode: null, isDeleted: false };
      database.accounts.push(account);
      return issueTokens(account);
    },
    async login(input) {
      const { email, password } = parseRequest(credentialsSchema, input);
      const account = findAccount(database, email);
      if (account?.password === password) return issueTokens(account);
      throw createServerError('invalid_credentials', { password: 'credentials_wrong' });
    },
    async logout(refreshToken) {
      database.tokens = database.tokens.filter(row => row.refreshToken !== refreshToken);
    },
    async requestPasswordReset(input) {
      const account = findAccount(database, parseRequest(resetRequestSchema, input).email);
      if (account) account.resetCode = String(randomInt(100_000, 1_000_000));
    },
    async confirmPasswordReset(input) {
      const { email, code, password } = parseRequest(resetConfirmationSchema, input);
      const account = findAccount(database, email);
      if (account?.resetCode !== code) {
        throw createServerError('invalid_code', { code: 'code_invalid' });
      }
      account.password = password;
      account.resetCode = null;
      database.tokens = database.tokens.filter(row => row.account !== account);
    },
  };
}

export function createAccountHandlers(owner: AccountRow) {
  return {
    getAccount: async () => owner.practitioner,
    async updateAccount(changes) {
      return Object.assign(owner.practitioner, parseRequest(accountChangesSchema, changes));
    },
    async deleteAccount() {
      owner.isDeleted = true;
    },
  } satisfies Partial<AccountApi>;
}

/** Combines the server's token check with the real client's single refresh. */
export function createAuthenticator(database: Database, access: AccountAccess) {
  let { tokens } = access;
  let isRejected = false;

  return function authenticateRequest(): AccountRow {
    const tokenRow = database.tokens.find(row => row.refreshToken === tokens.refreshToken);
    if (!tokenRow || tokenRow.account.isDeleted) {
      const reason = tokenRow ? 'account_deleted' : 'invalid_refresh_token';
      if (!isRejected) access.onRejected(reason);
      isRejected = true;
      throw createServerError(reason);
    }
    if (tokenRow.accessToken !== tokens.accessToken) {
      tokens = { accessToken: randomUUID(), refreshToken: tokenRow.refreshToken };
      tokenRow.accessToken = tokens.accessToken;
      access.onRefreshed(tokens);
    }
    return tokenRow.account;
  };
}
