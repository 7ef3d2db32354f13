import { createPhoneAdapter } from './api/adapters/phoneAdapter';
import { createApiClient } from './api/createApiClient';
import { httpsOrigin } from './api/httpsOrigin';
import { createPhoneCamera } from './camera/createPhoneCamera';
import { createPhoneConnectivity } from './connectivity/phoneConnectivity';
import { startPhoneCrashReports } from './crashReports/phoneCrashReports';
import { PhoneDatePicker } from './datePicker/PhoneDatePicker';
import { phoneLocale } from './deviceLocale/phoneLocale';
import { sweepCachedCopies } from './files/cachedCopies';
import { phoneFiles } from './files/phoneFiles';
import { phoneHaptics } from './haptics/phoneHaptics';
import { newPhoneId } from './ids/phoneIds';
import { phoneCameraPermission } from './permissions/phoneCameraPermission';
import { createPhonePhotoLibrary } from './photoLibrary/phonePhotoLibrary';
import type { Services } from './Services';
import { createPhoneShareSheet } from './share/phoneShareSheet';
import { phoneStorage } from './storage/phoneStorage';
import { createPhoneTokenVault } from './tokens/phoneTokenVault';

interface BuildSettings {
  apiUrl: string | undefined;
  bugsnagKey: string | undefined;
}

/** Call once per launch. Throws unless `apiUrl` is an https origin. */
export function createPhoneServices({ apiUrl, bugsnagKey }: BuildSettings): Services {
  // Started first, so that an error in any later initialization is reported.
  const crashReports = startPhoneCrashReports(bugsnagKey);
  const apiOrigin = httpsOrigin(apiUrl);
  sweepCachedCopies().catch(crashReports.report);

  return {
    api: createApiClient({ baseUrl: apiOrigin, adapter: createPhoneAdapter(phoneFiles) }),
    camera: createPhoneCamera(phoneFiles),
    cameraPermission: phoneCameraPermission,
    connectivity: createPhoneConnectivity(apiOrigin),
    crashReports,
    DatePicker: PhoneDatePicker,
    deviceLocale: phoneLocale,
    files: phoneFiles,
    haptics: phoneHaptics,
    newId: newPhoneId,
    photoLibrary: createPhonePhotoLibrary(phoneFiles),
    shareSheet: createPhoneShareSheet(phoneFiles),
    storage: phoneStorage,
    tokens: createPhoneTokenVault(phoneStorage),
  };
}
