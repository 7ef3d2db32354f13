import { describePlatforms } from './mocks';
import { phoneStorage } from '../../../src/services/storage/phoneStorage';
import { SQLITE_VARIABLE_LIMIT } from './mocks/asyncStorage';

const KEY_COUNT = 2 * SQLITE_VARIABLE_LIMIT + 1;
const KEYS = Array.from({ length: KEY_COUNT }, (_, index) => `patients/${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

describePlatforms(['iOS', 'Android 9'], () => {
  test('reads a missing key as null', async () => {
    expect(await phoneStorage.getMany(['missing'])).toEqual({ missing: null });
  });

  test('reads an empty key list as an empty record', async () => {
    expect(await phoneStorage.getMany([])).toEqual({});
  });

  test("reads more keys than SQLite's variable limit", async () => {
    await phoneStorage.setMany(ENTRIES);
    expect(await phoneStorage.getMany(KEYS)).toEqual(ENTRIES);
  });

  test("removes more keys than SQLite's variable limit", async () => {
    await phoneStorage.setMany({ ...ENTRIES, settings: '{}' });
    await phoneStorage.removeMany(KEYS);
    expect(await phoneStorage.getAllKeys()).toEqual(['settings']);
  });
});
