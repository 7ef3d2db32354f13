import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { makeOutgoingCopy } from '../files/cachedCopies';
import type { FileStore } from '../files/FileStore';
import type { PhotoLibrary } from './PhotoLibrary';

interface NativeRejection {
  code?: string;
  /** Set on iOS only: the system error's domain, or React Native's own when there was none. */
  domain?: string;
}

const ANDROID_10 = 29;

/** iOS asks by itself while saving, and from Android 10 on adding a picture needs no permission. */
async function mayAddPictures(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version >= ANDROID_10) return true;
  return (await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE)) === RESULTS.GRANTED;
}

export function createPhonePhotoLibrary(files: FileStore): PhotoLibrary {
  return {
    async savePicture(file) {
      if (!(await mayAddPictures())) return 'denied';
      const copy = await makeOutgoingCopy(files.uri(file));
      try {
        await CameraRoll.saveAsset(copy.uri, { type: 'photo' });
        return 'saved';
      } catch (error) {
        const { code, domain } = error as NativeRejection;
        if (code?.startsWith('E_PHOTO_LIBRARY_AUTH_')) return 'denied';
        // After saving, the library reads the picture back, which add-only access does not allow.
        if (code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain') return 'saved';
        throw error;
      } finally {
        await copy.remove();
      }
    },
  };
}
