import { basename } from 'node:path';
import { Platform } from 'react-native';
import type { FileSystemMock } from './fileSystem';
import { isScopedStorage, type PermissionsMock, WRITE_STORAGE_PERMISSION } from './permissions';

// React Native's iOS bridge uses this `domain` when a module rejects without an NSError.
const DEFAULT_ERROR_DOMAIN = 'RCTErrorDomain';

function createRejection(code: string, domain?: string): Error {
  return Object.assign(new Error('Unknown error from a native module'), { code, domain });
}

/** Mirrors RNCCameraRoll.mm and CameraRollModule.java. */
export function createCameraRollMock(fileSystem: FileSystemMock, permissions: PermissionsMock) {
  function addAsset(uri: string) {
    mock.assets.push({ name: basename(uri), contents: fileSystem.readFile(uri) });
  }

  function saveOnIos(uri: string) {
    if (mock.iosAccess === 'denied' || mock.iosAccess === 'restricted') {
      const code = `E_PHOTO_LIBRARY_AUTH_${mock.iosAccess.toUpperCase()}`;
      throw createRejection(code, DEFAULT_ERROR_DOMAIN);
    }
    if (mock.isDiskFull) throw createRejection('E_UNABLE_TO_SAVE', 'PHPhotosErrorDomain');
    addAsset(uri);
    // The module fetches the new asset, which add-only access does not permit.
    if (mock.iosAccess === 'addOnly')
      throw createRejection('E_UNABLE_TO_SAVE', DEFAULT_ERROR_DOMAIN);
  }

  function saveOnAndroid(uri: string) {
    const canWrite = isScopedStorage() || permissions.isGranted(WRITE_STORAGE_PERMISSION);
    if (!canWrite || mock.isDiskFull) throw createRejection('EUNSPECIFIED');
    addAsset(uri);
  }

  const mock = {
    iosAccess: 'addOnly' as 'full' | 'addOnly' | 'denied' | 'restricted',
    isDiskFull: false,
    assets: [] as { name: string; contents: string }[],
    nativeModule: {
      async saveToCameraRoll(uri: string) {
        if (Platform.OS === 'ios') saveOnIos(uri);
        else saveOnAndroid(uri);
        return { node: {} };
      },
    },
  };
  return mock;
}
