import type { Page } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';
import { openAppPage, type AppDriver } from '../../../dev/driver/AppDriver';
import { generateProjection, openDraftWithSelection } from '../../../dev/driver/projectionSteps';
import { installRenderCounter } from '../../../dev/driver/renderCounter';
import { seedAccount } from '../../../dev/sampleAccount/seedAccount';
import frontal from '../../../dev/samplePatient/frontal.json';
import { collectConsoleErrors, expect, test as base } from './fixtures';
import { SliderDriver } from './SliderDriver';

const FRONTAL_PHOTO_PATH = path.join(__dirname, '../../../dev/samplePatient/yaw_p000.jpg');

/**
 * Replaces the generated image with the photo's negative at a lower resolution, so that each pixel
 * identifies its side and the expected value of both sides is known.
 */
async function mockAfterImage(page: Page) {
  const width = Math.round(frontal.width * 0.75);
  const body = await sharp(FRONTAL_PHOTO_PATH)
    .resize({ width })
    .negate()
    .jpeg({ quality: 95 })
    .toBuffer();
  await page.route('**/projections/*/image', route =>
    route.fulfill({ body, contentType: 'image/jpeg' }),
  );
}

interface SharedProjection {
  app: AppDriver;
  slider: SliderDriver;
  consoleErrors: string[];
}

/** The tests of a worker share one Projection screen. `slider` resets its zoom and divider. */
export const test = base.extend<{ slider: SliderDriver }, { sharedProjection: SharedProjection }>({
  sharedProjection: [
    async ({ browser, stack }, provideFixture) => {
      const app = await openAppPage(browser, stack.origin);
      const consoleErrors = collectConsoleErrors(app.page.context());
      await installRenderCounter(app.page);
      await mockAfterImage(app.page);
      await openDraftWithSelection(app, await seedAccount(stack));
      await generateProjection(app);
      await provideFixture({ app, slider: await SliderDriver.attachToApp(app), consoleErrors });
      await app.page.close();
    },
    { scope: 'worker' },
  ],
  app: ({ sharedProjection }, provideFixture) => provideFixture(sharedProjection.app),
  slider: async (
    { sharedProjection: { app, slider, consoleErrors }, viewport },
    provideFixture,
  ) => {
    await app.page.setViewportSize(viewport!);
    await slider.clickButton('Whole face');
    await provideFixture(slider);
    expect(consoleErrors, 'console errors').toEqual([]);
  },
});
