import { test as base, expect, type BrowserContext } from '@playwright/test';
import { resolveLanguage } from '@semblante/domain';
import { launchOptions } from '../../../dev/chromium';
import { AppDriver } from '../../../dev/driver/AppDriver';
import { startStaticPreview } from '../../../dev/preview/staticPreview';
import { seedAccount, type SeededAccount } from '../../../dev/sampleAccount/seedAccount';
import type { Stack } from '../../../dev/stack';

// Logged by Chromium for each 4xx or aborted request, and by MediaPipe during initialization.
const THIRD_PARTY_LOG_PATTERN = /^Failed to load resource|gl_context|XNNPACK|GL Driver Message/;

interface Fixtures {
  /** Starts on a blank page: call `app.signIn` or `page.goto('/')`. */
  app: AppDriver;
  /** A newly registered practitioner on the real server. */
  account: SeededAccount;
  /** A second browser context with separate storage. */
  secondDevice: AppDriver;
}

/** Returns an array that receives the uncaught errors, warnings and errors logged in `context`. */
export function collectConsoleErrors(context: BrowserContext) {
  const consoleErrors: string[] = [];
  context.on('weberror', webError => consoleErrors.push(String(webError.error().stack)));
  context.on('console', message => {
    const isError = ['warning', 'error'].includes(message.type());
    if (isError && !THIRD_PARTY_LOG_PATTERN.test(message.text())) {
      consoleErrors.push(message.text());
    }
  });
  return consoleErrors;
}

/** Each worker has its own server and database. A console error or warning fails the test. */
export const test = base.extend<Fixtures, { stack: Stack }>({
  stack: [
    // Playwright requires a destructuring pattern here, and ESLint rejects an empty one.
    async ({ playwright: _ }, provideFixture) => {
      const stack = await startStaticPreview('development');
      await provideFixture(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ stack }, provideFixture) => provideFixture(launchOptions(stack.spkiHash)),
    { scope: 'worker' },
  ],
  baseURL: ({ stack }, provideFixture) => provideFixture(stack.origin),
  context: async ({ context, stack }, provideFixture) => {
    stack.retoucher.behaviour = 'succeed';
    const consoleErrors = collectConsoleErrors(context);
    await provideFixture(context);
    expect(consoleErrors, 'console errors').toEqual([]);
  },
  app: ({ page, locale }, provideFixture) =>
    provideFixture(new AppDriver(page, resolveLanguage('system', [locale!]))),
  account: async ({ stack }, provideFixture) => provideFixture(await seedAccount(stack)),
  secondDevice: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    const consoleErrors = collectConsoleErrors(context);
    await provideFixture(new AppDriver(await context.newPage()));
    await context.close();
    expect(consoleErrors, 'console errors of secondDevice').toEqual([]);
  },
});

export { expect };
