import { describePlatforms, mocks } from './mocks';

// Hermes has no `crypto` global, so Node's is deleted before the polyfill loads.
Reflect.deleteProperty(globalThis, 'crypto');
// Without this React Native flag, the polyfill assumes a remote debugger and uses Math.random.
Object.assign(globalThis, { RN$Bridgeless: true });
const { newPhoneId } = jest.requireActual('../../../src/services/ids/phoneIds');

describePlatforms(['iOS', 'Android'], () => {
  test("builds a version 4 UUID from the native module's random bytes", () => {
    const randomBytes = Buffer.alloc(16, 0xff);
    mocks.randomValues.nativeModule.getRandomBase64.mockReturnValue(randomBytes.toString('base64'));
    expect(newPhoneId()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
  });

  test('returns a different id on each call', () => {
    expect(newPhoneId()).not.toBe(newPhoneId());
  });
});
