import { Platform } from 'react-native';

export const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_10_API_LEVEL = 29;

export type PermissionsMock = ReturnType<typeof createPermissionsMock>;

export const getCameraPermission = () => `${Platform.OS}.permission.CAMERA`;
export const isScopedStorage = () => Number(Platform.Version) >= ANDROID_10_API_LEVEL;

/** Whether the Podfile sets up `permission` or AndroidManifest.xml declares it. */
function isDeclared(permission: string): boolean {
  if (permission === WRITE_STORAGE_PERMISSION) return !isScopedStorage();
  return permission === getCameraPermission();
}

/** Mirrors RNPermissions.mm and RNPermissionsModuleImpl.kt. */
export function createPermissionsMock() {
  const statuses = new Map<string, 'granted' | 'blocked'>();
  const mock = {
    userAllows: true,
    promptedPermissions: [] as string[],
    isGranted: (permission: string) => statuses.get(permission) === 'granted',
    grantInSettings: (permission: string) => statuses.set(permission, 'granted'),
    nativeModule: {
      async check(permission: string) {
        if (!isDeclared(permission)) return 'unavailable';
        const status = statuses.get(permission) ?? 'denied';
        // On Android only `request` can return 'blocked'.
        return Platform.OS === 'android' && status === 'blocked' ? 'denied' : status;
      },
      async request(permission: string) {
        if (!isDeclared(permission)) return 'unavailable';
        if (!statuses.has(permission)) {
          mock.promptedPermissions.push(permission);
          statuses.set(permission, mock.userAllows ? 'granted' : 'blocked');
        }
        return statuses.get(permission);
      },
      openSettings: jest.fn(async () => true),
    },
  };
  return mock;
}
