import { describePlatforms, mocks } from './mocks';
import { phoneCameraPermission } from '../../../src/services/permissions/phoneCameraPermission';
import { getCameraPermission } from './mocks/permissions';

describePlatforms(['iOS', 'Android'], () => {
  test('isGranted is false before the first request', async () => {
    expect(await phoneCameraPermission.isGranted()).toBe(false);
  });

  test('isGranted does not prompt', async () => {
    await phoneCameraPermission.isGranted();
    expect(mocks.permissions.promptedPermissions).toEqual([]);
  });

  test("request prompts for the platform's camera permission", async () => {
    await phoneCameraPermission.request();
    expect(mocks.permissions.promptedPermissions).toEqual([getCameraPermission()]);
  });

  test.each([true, false])("request returns the user's answer, %s", async userAllows => {
    mocks.permissions.userAllows = userAllows;
    expect(await phoneCameraPermission.request()).toBe(userAllows);
  });

  test('isGranted is false after a refusal', async () => {
    mocks.permissions.userAllows = false;
    await phoneCameraPermission.request();
    expect(await phoneCameraPermission.isGranted()).toBe(false);
  });

  test('isGranted is true after the permission is granted in Settings', async () => {
    mocks.permissions.grantInSettings(getCameraPermission());
    expect(await phoneCameraPermission.isGranted()).toBe(true);
  });

  test("openSettings opens the app's own page", async () => {
    await phoneCameraPermission.openSettings();
    expect(mocks.permissions.nativeModule.openSettings).toHaveBeenCalledWith('application');
  });
});
