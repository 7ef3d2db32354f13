import { Platform } from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { CameraPermission } from './CameraPermission';

const camera = (): Permission =>
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const phoneCameraPermission: CameraPermission = {
  isGranted: async () => (await check(camera())) === RESULTS.GRANTED,
  request: async () => (await request(camera())) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
