import { getShutterButton, getStepLabel, startCapture } from '../../dev/driver/captureSteps';
import { test } from '../browser/support/fixtures';
import { saveScreenshot } from './saveScreenshot';

test.beforeEach(async ({ app, account }) => {
  await account.createPatient({ name: 'Ana Souza' });
  await app.signIn(account);
  await app.openPatient('Ana Souza');
});

test('guided capture', async ({ app, page }) => {
  await app.runInDevPanel(panel => panel.getByLabel('Turns by herself').uncheck());
  await app.getButton(app.t('patients.sessions.new')).click();
  await app.getButton(app.t('capture.preparation.start')).waitFor();
  await saveScreenshot(page, 'capture-preparation');

  await app.getButton(app.t('capture.preparation.start')).click();
  await app.getText(app.t('capture.instructions.moreLeftCheek')).waitFor();
  await saveScreenshot(page, 'capture-turn');

  await page.getByRole('switch', { name: app.t('capture.auto.label') }).click();
  await app.runInDevPanel(panel => panel.getByLabel('Head turn').fill('-40'));
  await app.getText(app.t('capture.instructions.hold')).waitFor();
  await saveScreenshot(page, 'capture');

  await getShutterButton(app).click();
  await getStepLabel(app, 'leftProfile').waitFor();
  await app.runInDevPanel(async panel => {
    await panel.getByLabel('Loses the face').check();
    await panel.getByLabel('Turns by herself').check();
  });
  await app.getButton(app.t('capture.fallback.capture')).waitFor();
  await saveScreenshot(page, 'capture-unverified-profile');
});

for (const errorCode of ['noCamera', 'interrupted', 'failed'] as const) {
  test(`camera error ${errorCode}`, async ({ app, page }) => {
    await app.runInDevPanel(panel => panel.getByLabel('Turns by herself').uncheck());
    await startCapture(app);
    await app.runInDevPanel(panel => panel.getByLabel('Simulated error').selectOption(errorCode));
    await app.getText(app.t(`capture.errors.${errorCode}.title`)).waitFor();
    await saveScreenshot(page, `capture-${errorCode}`);
  });
}

test('camera permission denied', async ({ app, page }) => {
  await app.runInDevPanel(panel => panel.getByLabel('Camera permission').uncheck());
  await app.getButton(app.t('patients.sessions.new')).click();
  await app.getButton(app.t('common.openSettings')).waitFor();
  await saveScreenshot(page, 'capture-permission-denied');
});
