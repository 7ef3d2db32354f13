import Share from 'react-native-share';
import { makeOutgoingCopy } from '../files/cachedCopies';
import type { FileStore } from '../files/FileStore';
import type { ShareSheet } from './ShareSheet';

// The sheet answers as soon as an app is chosen, which is before that app has read the picture.
const KEEP_COPY_MS = 15 * 60 * 1000;

export function createPhoneShareSheet(files: FileStore): ShareSheet {
  return {
    async sharePicture(file) {
      const copy = await makeOutgoingCopy(files.uri(file));
      try {
        await Share.open({ url: copy.uri, type: 'image/jpeg', failOnCancel: false });
      } finally {
        setTimeout(copy.remove, KEEP_COPY_MS);
      }
    },
  };
}
