import { describePlatforms, mocks } from './mocks';
import { makeOutgoingCopy, sweepCachedCopies } from '../../../src/services/files/cachedCopies';
import { phoneFiles } from '../../../src/services/files/phoneFiles';
import { CACHES_DIRECTORY } from './mocks/fileSystem';

const IMAGE_PATH = 'account/a.jpg';
const NESTED_IMAGE_PATH = 'account/session/b.jpg';

const readImage = (path: string) => mocks.fileSystem.readFile(phoneFiles.uri(path));

beforeEach(async () => {
  await phoneFiles.makeFolder('account/session');
  mocks.fileSystem.writeFile(phoneFiles.uri(IMAGE_PATH), 'image a');
  mocks.fileSystem.writeFile(phoneFiles.uri(NESTED_IMAGE_PATH), 'image b');
});

describePlatforms(['iOS'], () => {
  test('excludes images from iCloud backups', () => {
    expect(mocks.fileSystem.listICloudBackupFiles()).toEqual([]);
  });
});

describePlatforms(['iOS', 'Android'], () => {
  test('stores no image in the caches directory, which the system may purge', () => {
    expect(mocks.fileSystem.listCachedFiles()).toEqual([]);
  });

  test('lists the relative paths of direct child files only', async () => {
    expect(await phoneFiles.list('account')).toEqual([IMAGE_PATH]);
  });

  test('lists nothing for a missing directory', async () => {
    expect(await phoneFiles.list('missing')).toEqual([]);
  });

  test('replaces the destination of a move', async () => {
    await phoneFiles.move(NESTED_IMAGE_PATH, IMAGE_PATH);
    expect(readImage(IMAGE_PATH)).toBe('image b');
    expect(await phoneFiles.exists(NESTED_IMAGE_PATH)).toBe(false);
  });

  test('keeps the destination when the source of a move is missing', async () => {
    await expect(phoneFiles.move('account/missing.jpg', IMAGE_PATH)).rejects.toThrow('ENOENT');
    expect(readImage(IMAGE_PATH)).toBe('image a');
  });

  test('removes a directory recursively', async () => {
    await phoneFiles.remove('account');
    expect(await phoneFiles.exists(NESTED_IMAGE_PATH)).toBe(false);
  });

  test('resolves two concurrent removals of one path', async () => {
    const removals = [phoneFiles.remove(IMAGE_PATH), phoneFiles.remove(IMAGE_PATH)];
    await expect(Promise.all(removals)).resolves.toHaveLength(2);
  });

  test('rejects when a file cannot be removed', async () => {
    mocks.fileSystem.lockFile(phoneFiles.uri(IMAGE_PATH));
    await expect(phoneFiles.remove(IMAGE_PATH)).rejects.toThrow('EPERM');
  });

  describe('sweepCachedCopies', () => {
    test('removes a copy made for sharing', async () => {
      await makeOutgoingCopy(phoneFiles.uri(IMAGE_PATH));
      await sweepCachedCopies();
      expect(mocks.fileSystem.listCachedFiles()).toEqual([]);
    });

    test('removes an upload body left by blob-util', async () => {
      mocks.fileSystem.writeFile(`${CACHES_DIRECTORY}/rnfb-form-tmp4711`, 'image a');
      await sweepCachedCopies();
      expect(mocks.fileSystem.listCachedFiles()).toEqual([]);
    });

    test("keeps other libraries' cached files", async () => {
      const otherPath = `${CACHES_DIRECTORY}/unsent-crash.json`;
      mocks.fileSystem.writeFile(otherPath, '{}');
      await sweepCachedCopies();
      expect(mocks.fileSystem.listCachedFiles()).toEqual([otherPath]);
    });
  });
});
