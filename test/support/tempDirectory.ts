import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

afterAll(() => {
  for (const directory of directories) rmSync(directory, { recursive: true, force: true });
});

/** Returns an empty directory that is removed after the test file. */
export function createTempDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'semblante-test-'));
  directories.push(directory);
  return directory;
}
