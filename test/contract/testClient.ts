import { randomUUID } from 'node:crypto';
import { ERROR_STATUS, type ErrorCode, type PatientChanges, type Tokens } from '@semblante/domain';
import type { AccountApi } from '../../src/services/api/ApiClient';
import type { Backend } from './backends';

export const CONSENT_AT = '2026-01-05T12:00:00.000Z';

/** Signs in to a new account. `tokenOverrides` replaces the issued tokens. */
export async function createTestClient(backend: Backend, tokenOverrides: Partial<Tokens> = {}) {
  const credentials = await backend.createAccount();
  const { accessToken, refreshToken } = await backend.api.login(credentials);
  const access = {
    tokens: { accessToken, refreshToken, ...tokenOverrides },
    onRefreshed: jest.fn(),
    onRejected: jest.fn(),
  };
  return { ...access, credentials, api: backend.api.forAccount(access) };
}

export function createTestPatient(api: AccountApi, fields: PatientChanges = {}) {
  const defaults = { id: randomUUID(), name: 'Ana Souza', imageConsentAt: CONSENT_AT };
  return api.createPatient({ ...defaults, ...fields });
}

export async function expectServerError(response: Promise<unknown>, code: ErrorCode) {
  await expect(response).rejects.toMatchObject({ code, status: ERROR_STATUS[code] });
}
