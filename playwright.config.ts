import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS } from './dev/driver/AppDriver';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: require.resolve('./test/browser/support/globalSetup'),
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  // The timeouts are long because the face detector runs on a CPU shared with the other workers.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    screenshot: 'only-on-failure',
  },
});
