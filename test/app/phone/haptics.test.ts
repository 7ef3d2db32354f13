import { describePlatforms, mocks } from './mocks';
import { phoneHaptics } from '../../../src/services/haptics/phoneHaptics';

describePlatforms(['iOS', 'Android'], () => {
  test.each([
    ['light', 'impactLight'],
    ['success', 'notificationSuccess'],
    ['warning', 'notificationWarning'],
  ] as const)('plays %s as %s', (kind, expectedEffect) => {
    phoneHaptics.play(kind);
    expect(mocks.haptics.nativeModule.trigger).toHaveBeenCalledWith(
      expectedEffect,
      expect.anything(),
    );
  });

  test("respects the device's vibration settings", () => {
    phoneHaptics.play('light');
    const [, options] = mocks.haptics.nativeModule.trigger.mock.lastCall;
    expect(options).toEqual({ enableVibrateFallback: false, ignoreAndroidSystemSettings: false });
  });
});
