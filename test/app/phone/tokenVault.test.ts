import { describePlatforms, mocks } from './mocks';
import { phoneStorage } from '../../../src/services/storage/phoneStorage';
import { createPhoneTokenVault } from '../../../src/services/tokens/phoneTokenVault';

const KEYCHAIN_SERVICE = 'app.semblante.tokens';
const TOKENS = { practitionerId: 'p1', accessToken: 'access-1', refreshToken: 'refresh-1' };

const vault = createPhoneTokenVault(phoneStorage);

/** Uninstalling deletes async-storage but leaves the iOS keychain. */
const simulateReinstall = () => mocks.asyncStorage.values.clear();

describePlatforms(['iOS', 'Android'], () => {
  test('reads null before the first write', async () => {
    expect(await vault.read()).toBeNull();
  });

  test('reads the last written tokens after a relaunch', async () => {
    await vault.write({ ...TOKENS, accessToken: 'expired' });
    await vault.write(TOKENS);
    expect(await createPhoneTokenVault(phoneStorage).read()).toEqual(TOKENS);
  });

  test('reads null after clear', async () => {
    await vault.write(TOKENS);
    await vault.clear();
    expect(await vault.read()).toBeNull();
  });

  test('writes no token to async-storage', async () => {
    await vault.write(TOKENS);
    expect([...mocks.asyncStorage.values]).toEqual([['installed', '1']]);
  });

  test('reads null after a reinstall', async () => {
    await vault.write(TOKENS);
    simulateReinstall();
    expect(await vault.read()).toBeNull();
  });

  test('deletes the keychain item on the first read after a reinstall', async () => {
    await vault.write(TOKENS);
    simulateReinstall();
    await vault.read();
    expect(mocks.keychain.items.size).toBe(0);
  });

  test('reads an item stored in format version 1', async () => {
    const password = JSON.stringify({ version: 1, tokens: TOKENS });
    mocks.asyncStorage.values.set('installed', '1');
    mocks.keychain.items.set(KEYCHAIN_SERVICE, { username: 'p1', password });
    expect(await vault.read()).toEqual(TOKENS);
  });
});

describePlatforms(['iOS'], () => {
  test('binds the keychain item to this device', async () => {
    await vault.write(TOKENS);
    const item = mocks.keychain.items.get(KEYCHAIN_SERVICE);
    expect(item?.accessible).toBe('AccessibleWhenUnlockedThisDeviceOnly');
  });
});

describePlatforms(['Android'], () => {
  test('uses the Keystore cipher that shows no biometric prompt', async () => {
    await vault.write(TOKENS);
    expect(mocks.keychain.items.get(KEYCHAIN_SERVICE)?.storage).toBe('KeystoreAESGCM_NoAuth');
  });
});
