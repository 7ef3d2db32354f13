import { describePlatforms, mocks } from './mocks';
import { phoneFiles } from '../../../src/services/files/phoneFiles';
import { createPhonePhotoLibrary } from '../../../src/services/photoLibrary/phonePhotoLibrary';
import { createPhoneShareSheet } from '../../../src/services/share/phoneShareSheet';

const FIRST_IMAGE_PATH = 'account/first.jpg';
const SECOND_IMAGE_PATH = 'account/second.jpg';
const ANONYMOUS_FILE_NAME = /(^|\/)semblante-[\da-f]{8}\.jpg$/;

const shareSheet = createPhoneShareSheet(phoneFiles);
const photoLibrary = createPhonePhotoLibrary(phoneFiles);

beforeEach(async () => {
  jest.useFakeTimers();
  await phoneFiles.makeFolder('account');
  mocks.fileSystem.writeFile(phoneFiles.uri(FIRST_IMAGE_PATH), 'first image');
  mocks.fileSystem.writeFile(phoneFiles.uri(SECOND_IMAGE_PATH), 'second image');
});

describe('sharePicture', () => {
  describePlatforms(['iOS', 'Android'], () => {
    test('shares a JPEG under an anonymous file name', async () => {
      await shareSheet.sharePicture(FIRST_IMAGE_PATH);
      expect(mocks.share.sharedFiles).toEqual([
        { uri: expect.stringMatching(ANONYMOUS_FILE_NAME), type: 'image/jpeg' },
      ]);
    });

    test('keeps each shared copy unchanged for an app that reads it a minute later', async () => {
      await shareSheet.sharePicture(FIRST_IMAGE_PATH);
      await shareSheet.sharePicture(SECOND_IMAGE_PATH);
      await jest.advanceTimersByTimeAsync(60_000);
      const contents = mocks.share.sharedFiles.map(({ uri }) => mocks.fileSystem.readFile(uri));
      expect(contents).toEqual(['first image', 'second image']);
    });

    test('deletes the shared copy after its retention timeout', async () => {
      await shareSheet.sharePicture(FIRST_IMAGE_PATH);
      await jest.runAllTimersAsync();
      expect(mocks.fileSystem.listCachedFiles()).toEqual([]);
    });

    test('resolves when the user cancels', async () => {
      mocks.share.userCancels = true;
      await expect(shareSheet.sharePicture(FIRST_IMAGE_PATH)).resolves.toBeUndefined();
    });

    test('rejects without opening the share sheet when the image is missing', async () => {
      await expect(shareSheet.sharePicture('account/missing.jpg')).rejects.toThrow('ENOENT');
      expect(mocks.share.sharedFiles).toEqual([]);
    });
  });
});

describe('savePicture', () => {
  describePlatforms(['iOS', 'Android', 'Android 9'], () => {
    test('adds one asset under an anonymous file name', async () => {
      expect(await photoLibrary.savePicture(FIRST_IMAGE_PATH)).toBe('saved');
      expect(mocks.cameraRoll.assets).toEqual([
        { name: expect.stringMatching(ANONYMOUS_FILE_NAME), contents: 'first image' },
      ]);
    });

    test('deletes its temporary copy after saving', async () => {
      await photoLibrary.savePicture(FIRST_IMAGE_PATH);
      expect(mocks.fileSystem.listCachedFiles()).toEqual([]);
    });

    test('rejects when the disk is full', async () => {
      mocks.cameraRoll.isDiskFull = true;
      await expect(photoLibrary.savePicture(FIRST_IMAGE_PATH)).rejects.toThrow('native module');
    });

    test('deletes its temporary copy after a failure', async () => {
      mocks.cameraRoll.isDiskFull = true;
      await Promise.allSettled([photoLibrary.savePicture(FIRST_IMAGE_PATH)]);
      expect(mocks.fileSystem.listCachedFiles()).toEqual([]);
    });
  });

  describePlatforms(['iOS'], () => {
    test.each([
      { access: 'full', expected: 'saved' },
      { access: 'addOnly', expected: 'saved' },
      { access: 'denied', expected: 'denied' },
      { access: 'restricted', expected: 'denied' },
    ] as const)('returns $expected with $access access', async ({ access, expected }) => {
      mocks.cameraRoll.iosAccess = access;
      expect(await photoLibrary.savePicture(FIRST_IMAGE_PATH)).toBe(expected);
    });
  });

  describePlatforms(['Android 9'], () => {
    test('returns denied when the user refuses the storage permission', async () => {
      mocks.permissions.userAllows = false;
      expect(await photoLibrary.savePicture(FIRST_IMAGE_PATH)).toBe('denied');
    });
  });
});
