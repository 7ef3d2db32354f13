import { randomBytes } from 'node:crypto';
import { NativeModules, Platform } from 'react-native';
import { createAsyncStorageMock } from './asyncStorage';
import { createBugsnagMock } from './bugsnag';
import { createCameraRollMock } from './cameraRoll';
import { createFileSystemMock, FILE_SYSTEM_CONSTANTS } from './fileSystem';
import { createKeychainMock } from './keychain';
import { createNetInfoMock } from './netInfo';
import { createPermissionsMock } from './permissions';
import { createShareMock } from './share';

function createMocks() {
  const fileSystem = createFileSystemMock();
  const permissions = createPermissionsMock();
  const getRandomBase64 = jest.fn((byteCount: number) => randomBytes(byteCount).toString('base64'));
  return {
    asyncStorage: createAsyncStorageMock(),
    blobUtil: {
      nativeModule: { fetchBlob: jest.fn(), fetchBlobForm: jest.fn(), cancelRequest: jest.fn() },
    },
    bugsnag: createBugsnagMock(),
    cameraRoll: createCameraRollMock(fileSystem, permissions),
    fileSystem,
    haptics: { nativeModule: { trigger: jest.fn() } },
    keepAwake: { nativeModule: { activate: jest.fn(), deactivate: jest.fn() } },
    keychain: createKeychainMock(),
    localize: { nativeModule: { getLocales: jest.fn(() => [{ languageTag: 'en-US' }]) } },
    netInfo: createNetInfoMock(),
    permissions,
    randomValues: { nativeModule: { getRandomBase64 } },
    share: createShareMock(),
  };
}

/**
 * Each library's native module, recreated before every test. The libraries' real JavaScript runs on
 * top of them, so import this file before any module that loads one.
 */
export const mocks = createMocks();

function registerNativeModule(moduleName: string, mockName: keyof typeof mocks, constants = {}) {
  NativeModules[moduleName] = {
    getConstants: () => constants,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  // Libraries cache the module object, so each method looks up the current test's mock.
  for (const methodName of Object.keys(mocks[mockName].nativeModule)) {
    NativeModules[moduleName][methodName] = (...args: unknown[]) =>
      mocks[mockName].nativeModule[methodName](...args);
  }
}

registerNativeModule('BugsnagReactNative', 'bugsnag');
registerNativeModule('BugsnagReactNativeEmitter', 'bugsnag');
registerNativeModule('ReactNativeBlobUtil', 'blobUtil');
registerNativeModule('ReactNativeFs', 'fileSystem', FILE_SYSTEM_CONSTANTS);
registerNativeModule('ReactNativeKCKeepAwake', 'keepAwake');
registerNativeModule('RNAsyncStorage', 'asyncStorage');
registerNativeModule('RNCCameraRoll', 'cameraRoll');
registerNativeModule('RNCCameraRollPermission', 'cameraRoll');
registerNativeModule('RNCNetInfo', 'netInfo');
registerNativeModule('RNGetRandomValues', 'randomValues');
registerNativeModule('RNHapticFeedback', 'haptics');
registerNativeModule('RNKeychainManager', 'keychain');
registerNativeModule('RNLocalize', 'localize');
registerNativeModule('RNPermissions', 'permissions');
registerNativeModule('RNShare', 'share');

beforeEach(() => {
  Object.assign(mocks, createMocks());
});

const PLATFORMS = {
  iOS: { os: 'ios', version: '18.0' },
  Android: { os: 'android', version: 36 },
  'Android 9': { os: 'android', version: 28 },
} as const;

/** Runs the tests that `defineTests` declares once for each of `platformNames`. */
export function describePlatforms(
  platformNames: (keyof typeof PLATFORMS)[],
  defineTests: () => void,
) {
  describe.each(platformNames)('on %s', platformName => {
    beforeEach(() => {
      const { os, version } = PLATFORMS[platformName];
      jest.replaceProperty(Platform, 'OS', os);
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    });
    defineTests();
  });
}
