import type { ApiClient } from './api/ApiClient';
import type { Camera } from './camera/Camera';
import type { Connectivity } from './connectivity/Connectivity';
import type { CrashReports } from './crashReports/CrashReports';
import type { DatePicker } from './datePicker/DatePicker';
import type { DeviceLocale } from './deviceLocale/DeviceLocale';
import type { FileStore } from './files/FileStore';
import type { Haptics } from './haptics/Haptics';
import type { NewId } from './ids/NewId';
import type { CameraPermission } from './permissions/CameraPermission';
import type { PhotoLibrary } from './photoLibrary/PhotoLibrary';
import type { ShareSheet } from './share/ShareSheet';
import type { KeyValueStore } from './storage/KeyValueStore';
import type { TokenVault } from './tokens/TokenVault';

/** Everything the app asks of the device and the network. Only an entry point builds it. */
export interface Services {
  api: ApiClient;
  camera: Camera;
  cameraPermission: CameraPermission;
  connectivity: Connectivity;
  crashReports: CrashReports;
  DatePicker: DatePicker;
  deviceLocale: DeviceLocale;
  files: FileStore;
  haptics: Haptics;
  newId: NewId;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  storage: KeyValueStore;
  tokens: TokenVault;
}
