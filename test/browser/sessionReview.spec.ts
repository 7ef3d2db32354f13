import {
  generateProjection,
  getComparisonSlider,
  openDraftWithSelection,
  openLatestSession,
  saveAndReviewSession,
} from '../../dev/driver/projectionSteps';
import { exportImage, fetchComposite } from './support/downloads';
import { expect, test } from './support/fixtures';
import { SliderDriver } from './support/SliderDriver';

let sessionId: string;

test.beforeEach(async ({ app, account }) => {
  sessionId = await openDraftWithSelection(app, account);
  await generateProjection(app);
  await saveAndReviewSession(app);
  await expect(app.getText(/^Saved$/)).toBeVisible();
});

test('a second device downloads the session and shares its composite', async ({
  account,
  secondDevice,
}) => {
  await secondDevice.signIn(account);
  await openLatestSession(secondDevice);
  await expect(getComparisonSlider(secondDevice)).toBeVisible();

  const sharedImage = await exportImage(secondDevice, 'Share');

  expect(sharedImage.equals(await fetchComposite(account, sessionId))).toBe(true);
});

test('a vertical swipe on the slider scrolls the screen instead of the divider', async ({
  app,
}) => {
  const slider = await SliderDriver.attachToApp(app);
  const start = await slider.getPagePoint(0.3);
  const initialBounds = await slider.getBounds();

  await slider.touchscreen.startTouches([start]);
  await slider.touchscreen.moveTouches([{ x: start.x + 20, y: start.y - 200 }]);
  await slider.releaseTouches();

  const scrolledBounds = await slider.getBounds();
  expect(initialBounds.y - scrolledBounds.y).toBeGreaterThan(100);
  expect(await slider.getDividerFraction()).toBe(0.5);
});

test('Delete session removes it from the history and the server', async ({
  app,
  page,
  account,
}) => {
  await app.getButton('Delete session').tap();
  await app.getDialogButton('Delete').tap();

  await expect(app.getButton('New session')).toBeVisible();
  await expect(page.getByTestId('session-row')).toHaveCount(0);
  await expect(async () => {
    const response = await account.http.get(`/sessions/${sessionId}`, { validateStatus: null });
    expect(response.status).toBe(404);
  }).toPass();
});
