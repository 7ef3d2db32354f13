import { runCommand } from '../../scripts/native/project';

/** Loads metro.config.js in a child process, as the React Native CLI does. */
function loadCacheVersion(environment: NodeJS.ProcessEnv): string {
  const expression = 'require("./metro.config.js")().cacheVersion';
  return runCommand(process.execPath, ['--print', expression], environment).trim();
}

test('an http SEMBLANTE_API_URL fails the build with a message that names the variable', () => {
  expect(() => loadCacheVersion({ SEMBLANTE_API_URL: 'http://api.example.com' })).toThrow(
    /Error: SEMBLANTE_API_URL must be an https/,
  );
});

test("both inlined variables are part of Metro's cache key", () => {
  const environment = {
    SEMBLANTE_API_URL: 'https://api.example.com',
    SEMBLANTE_BUGSNAG_KEY: 'key',
  };
  expect(loadCacheVersion(environment)).toBe('https://api.example.com key');
});
