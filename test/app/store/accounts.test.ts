import { selectAccount } from '../../../src/store/account/selectors';
import {
  confirmReset,
  deleteAccount,
  requestReset,
  signIn,
  signOut,
} from '../../../src/store/account/thunks';
import { fetchPatientPage } from '../../../src/store/patients/thunks';
import { syncNow } from '../../../src/store/sync/thunks';
import { flushPromises, launchSignedInApp } from '../../support/testApp';
import {
  clearRequestLog,
  dumpStorage,
  getFilePaths,
  getServerPatient,
  getWriteMethods,
  launchSecondDevice,
  listPatients,
  restartApp,
  setOnline,
  type SignedInApp,
} from './support';

let app: SignedInApp;
let accountId: string;
let patientId: string;
let draftId: string;
beforeEach(async () => {
  app = await launchSignedInApp();
  accountId = getAccount().practitioner!.id;
  patientId = await app.createPatient();
  draftId = await app.createDraft(patientId);
});

const getAccount = () => selectAccount(app.store.getState());

async function expectAccountWiped() {
  expect(getAccount().status).toBe('signedOut');
  expect(listPatients(app)).toEqual([]);
  expect(dumpStorage(app)).not.toContain(accountId);
  expect(getFilePaths(app)).toEqual([]);
  expect(await app.services.tokens.read()).toBeNull();
}

describe('a signed-in practitioner', () => {
  it('sees the cached account and patients after an offline launch', async () => {
    await setOnline(app, false);
    app = await restartApp(app);
    expect(getAccount()).toMatchObject({ status: 'signedIn', practitioner: { id: accountId } });
    expect(listPatients(app)).toMatchObject([{ id: patientId }]);
  });

  it.each(['connection_failed', 'timeout', 'server_error', 'unauthorized', 'forbidden'] as const)(
    'stays signed in after %s',
    async fault => {
      app.services.network.injectFault('getAccount', fault);
      await app.runThunk(syncNow());
      expect(getAccount().status).toBe('signedIn');
    },
  );

  it('has a refreshed access token stored in the keychain', async () => {
    app.services.server.expireAccessTokens();
    await app.runThunk(syncNow());
    const [{ accessToken }] = app.services.server.database.tokens;
    expect(await app.services.tokens.read()).toMatchObject({ accessToken });
  });

  it('has no token in the key-value store', async () => {
    const { accessToken, refreshToken } = (await app.services.tokens.read())!;
    expect(dumpStorage(app)).not.toContain(accessToken);
    expect(dumpStorage(app)).not.toContain(refreshToken);
  });
});

describe('a rejected refresh token', () => {
  beforeEach(async () => {
    app.services.server.revokeRefreshTokens();
    await app.updatePatient(patientId, { notes: 'Allergic' });
  });

  it('signs out and reports the cause', () => {
    expect(getAccount()).toEqual({
      status: 'signedOut',
      practitioner: null,
      signedOutBecause: 'invalid_refresh_token',
    });
  });

  it('keeps queued changes for the next sign-in', async () => {
    app = await restartApp(app);
    await app.runThunk(signIn(app.credentials));
    expect(getServerPatient(app, patientId)?.notes).toBe('Allergic');
  });

  it("keeps drafts and photos through another practitioner's sign-in and sign-out", async () => {
    await app.registerAccount();
    await app.runThunk(signOut());
    await app.runThunk(signIn(app.credentials));
    expect(app.getSession(draftId)?.status).toBe('captured');
    expect(getFilePaths(app)).toHaveLength(10);
  });

  it('shows none of the retained data to another practitioner', async () => {
    await app.registerAccount();
    expect(JSON.stringify(app.store.getState())).not.toContain(patientId);
  });

  it("sends none of the retained changes with another practitioner's token", async () => {
    clearRequestLog(app);
    await app.registerAccount();
    expect(getWriteMethods(app)).toEqual(['register']);
  });
});

describe('sign-out', () => {
  it('wipes the account from the device while offline', async () => {
    await setOnline(app, false);
    await app.runThunk(signOut());
    await expectAccountWiped();
  });

  it('wipes the account when storage is full', async () => {
    app.services.storage.isFull = true;
    await app.runThunk(signOut());
    await expectAccountWiped();
  });

  it('completes an interrupted wipe at the next launch', async () => {
    jest.spyOn(app.services.files, 'remove').mockRejectedValueOnce(new Error('EIO'));
    await app.runThunk(signOut());
    app = await restartApp(app);
    await expectAccountWiped();
  });

  it('revokes the refresh token', async () => {
    await app.runThunk(signOut());
    expect(app.services.server.database.tokens).toEqual([]);
  });

  it("ignores the previous account's late response", async () => {
    const resumeResponse = app.services.network.pauseResponse('listPatients');
    const pageError = app.runThunk(fetchPatientPage('')).catch(error => error);
    await flushPromises();
    await app.runThunk(signOut());
    await app.registerAccount();
    resumeResponse();
    await flushPromises();
    expect(await pageError).toMatchObject({ code: 'cancelled' });
    expect(listPatients(app)).toEqual([]);
    expect(dumpStorage(app)).not.toContain(patientId);
  });

  it('ignores a late sign-in response once another practitioner is signed in', async () => {
    await app.runThunk(signOut());
    const resumeResponse = app.services.network.pauseResponse('login');
    const lateSignIn = app.runThunk(signIn(app.credentials));
    const { email } = await app.registerAccount();
    resumeResponse();
    await expect(lateSignIn).rejects.toMatchObject({ code: 'cancelled' });
    expect(getAccount().practitioner?.email).toBe(email);
  });
});

describe('account deletion', () => {
  it('wipes the account from the device', async () => {
    await app.runThunk(deleteAccount(app.credentials.password));
    await expectAccountWiped();
  });

  it('deletes nothing with a wrong password', async () => {
    const deletion = app.runThunk(deleteAccount('wrong password'));
    await expect(deletion).rejects.toMatchObject({ code: 'invalid_credentials' });
    expect(getWriteMethods(app)).not.toContain('deleteAccount');
  });

  it('wipes the device when the response is lost', async () => {
    app.services.network.injectFault('deleteAccount', 'response_lost');
    const deletion = app.runThunk(deleteAccount(app.credentials.password));
    await expect(deletion).rejects.toMatchObject({ code: 'connection_failed' });
    await flushPromises();
    await expectAccountWiped();
  });

  it('wipes other devices at their next sync', async () => {
    const secondDevice = await launchSecondDevice(app);
    await secondDevice.runThunk(deleteAccount(app.credentials.password));
    await app.runThunk(syncNow());
    await expectAccountWiped();
  });
});

it('signs in after a password reset', async () => {
  const { email } = app.credentials;
  await app.runThunk(signOut());
  await app.runThunk(requestReset({ email }));
  const code = app.services.server.getResetCode(email)!;
  await app.runThunk(confirmReset({ email, code, password: 'battery staple' }));
  expect(getAccount()).toMatchObject({ status: 'signedIn', practitioner: { email } });
});
