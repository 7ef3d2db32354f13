import { createRegistration, type Backend } from './backends';
import { createTestClient, expectServerError } from './testClient';

const EXPIRED_TOKEN = { accessToken: 'expired' };
const NEW_PASSWORD = 'battery staple';

export function defineAccountTests(backend: Backend) {
  async function resetPassword(email: string) {
    await backend.api.requestPasswordReset({ email });
    const code = await backend.getResetCode(email);
    await backend.api.confirmPasswordReset({ email, code, password: NEW_PASSWORD });
  }

  it('registers a practitioner and returns tokens with the profile', async () => {
    const { password, ...profile } = createRegistration();
    expect(await backend.api.register({ ...profile, password, language: 'pt' })).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      practitioner: {
        ...profile,
        id: expect.any(String),
        language: 'pt',
        lgpdConsentAt: expect.any(String),
        createdAt: expect.any(String),
      },
    });
  });

  it('rejects a registered email with a field error', async () => {
    const { email } = await backend.createAccount();
    await expect(backend.api.register({ ...createRegistration(), email })).rejects.toMatchObject({
      status: 409,
      fields: { email: 'email_taken' },
    });
  });

  it('rejects a wrong password with a field error', async () => {
    const { email } = await backend.createAccount();
    await expect(backend.api.login({ email, password: 'wrong password' })).rejects.toMatchObject({
      status: 401,
      fields: { password: 'credentials_wrong' },
    });
  });

  it('updates only the account fields in the request', async () => {
    const { api } = await createTestClient(backend);
    const original = await api.getAccount();
    expect(await api.updateAccount({ locale: 'es', language: 'es' })).toEqual({
      ...original,
      locale: 'es',
      language: 'es',
    });
  });

  it('refreshes an expired access token once for concurrent requests', async () => {
    const { api, onRefreshed } = await createTestClient(backend, EXPIRED_TOKEN);
    await Promise.all([api.getAccount(), api.listPatients({})]);
    expect(onRefreshed).toHaveBeenCalledTimes(1);
  });

  it('calls onRejected when logout has revoked the refresh token', async () => {
    const { api, tokens, onRejected } = await createTestClient(backend, EXPIRED_TOKEN);
    await backend.api.logout(tokens.refreshToken);
    await expectServerError(api.getAccount(), 'invalid_refresh_token');
    expect(onRejected.mock.calls).toEqual([['invalid_refresh_token']]);
  });

  it('calls onRejected when the account is deleted', async () => {
    const { api, onRejected } = await createTestClient(backend);
    await api.deleteAccount();
    await expectServerError(api.listChanges(null), 'account_deleted');
    expect(onRejected.mock.calls).toEqual([['account_deleted']]);
  });

  it('accepts the new password after a reset', async () => {
    const { email } = await backend.createAccount();
    await resetPassword(email);
    const { practitioner } = await backend.api.login({ email, password: NEW_PASSWORD });
    expect(practitioner.email).toBe(email);
  });

  it('revokes existing refresh tokens on a password reset', async () => {
    const { api, credentials } = await createTestClient(backend, EXPIRED_TOKEN);
    await resetPassword(credentials.email);
    await expectServerError(api.getAccount(), 'invalid_refresh_token');
  });

  it('rejects a reset code that was never issued', async () => {
    const { email } = await backend.createAccount();
    const confirmation = { email, code: '000000', password: NEW_PASSWORD };
    await expectServerError(backend.api.confirmPasswordReset(confirmation), 'invalid_code');
  });

  it('cancels a pending request on close', async () => {
    const { api } = await createTestClient(backend);
    const response = api.getAccount();
    api.close();
    await expect(response).rejects.toMatchObject({ code: 'cancelled', status: null });
  });
}
