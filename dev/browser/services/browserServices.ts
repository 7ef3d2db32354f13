import type { Camera } from '../../../src/services/camera/Camera';
import { phoneLocale } from '../../../src/services/deviceLocale/phoneLocale';
import { phoneHaptics } from '../../../src/services/haptics/phoneHaptics';
import type { Services } from '../../../src/services/Services';
import { phoneStorage } from '../../../src/services/storage/phoneStorage';
import { BrowserDatePicker } from './BrowserDatePicker';
import type { BrowserFiles } from './browserFiles';
import { browserConnectivity, createBrowserApi } from './browserNetwork';
import { cameraPermissionToggle } from './deviceToggles';

const TOKENS_STORAGE_KEY = 'tokens';

export function createBrowserServices(files: BrowserFiles, camera: Camera): Services {
  // `shareSheet` and `photoLibrary` have no portable browser API, so both download the file.
  function downloadFile(file: string): void {
    const linkAttributes = { href: files.uri(file), download: 'semblante.jpg' };
    Object.assign(document.createElement('a'), linkAttributes).click();
  }

  return {
    api: createBrowserApi(files),
    camera,
    cameraPermission: {
      isGranted: async () => cameraPermissionToggle.isEnabled(),
      request: async () => cameraPermissionToggle.isEnabled(),
      // Simulates granting the permission in Settings and returning the app to the foreground.
      async openSettings() {
        cameraPermissionToggle.setEnabled(true);
        document.dispatchEvent(new Event('visibilitychange'));
      },
    },
    connectivity: browserConnectivity,
    crashReports: { report: console.error },
    DatePicker: BrowserDatePicker,
    deviceLocale: phoneLocale,
    files,
    haptics: phoneHaptics,
    newId: () => crypto.randomUUID(),
    photoLibrary: {
      async savePicture(file) {
        downloadFile(file);
        return 'saved';
      },
    },
    shareSheet: { sharePicture: async file => downloadFile(file) },
    storage: phoneStorage,
    tokens: {
      read: async () => JSON.parse(localStorage.getItem(TOKENS_STORAGE_KEY) ?? 'null'),
      write: async tokens => localStorage.setItem(TOKENS_STORAGE_KEY, JSON.stringify(tokens)),
      clear: async () => localStorage.removeItem(TOKENS_STORAGE_KEY),
    },
  };
}
