import { Platform } from 'react-native';
import { CACHES_DIRECTORY } from './fileSystem';

interface OpenOptions {
  url: string;
  urls: string[];
  type: string;
}

/** Mirrors RNShare.mm, ShareFile.java and share_download_paths.xml. */
export function createShareMock() {
  const mock = {
    userCancels: false,
    sharedFiles: [] as { uri: string; type: string }[],
    nativeModule: {
      isBase64File: async () => false,
      async open({ url, urls, type }: OpenOptions) {
        const uri = Platform.OS === 'ios' ? urls[0] : url;
        if (Platform.OS === 'android' && !uri.startsWith(`file://${CACHES_DIRECTORY}/`)) {
          throw new Error(`Failed to find configured root that contains ${uri}`);
        }
        mock.sharedFiles.push({ uri, type });
        return { success: !mock.userCancels, message: '' };
      },
    },
  };
  return mock;
}
