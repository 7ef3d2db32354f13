import type { Request } from '@playwright/test';
import type { AppDriver } from '../../dev/driver/AppDriver';
import {
  captureAllAngles,
  getAutoCaptureSwitch,
  getShutterButton,
  getStepLabel,
  startCapture,
} from '../../dev/driver/captureSteps';
import { openTestPatient, TEST_PATIENT_NAME } from '../../dev/driver/patientSteps';
import { getZonePath, selectProcedure } from '../../dev/driver/zoneSteps';
import { expect, test } from './support/fixtures';

/** Enough for a route with two UUIDs, and too short to carry an image. */
const MAX_URL_LENGTH = 150;

function setHeadYaw(app: AppDriver, yawDeg: number) {
  return app.runInDevPanel(panel => panel.getByLabel('Head turn').fill(String(yawDeg)));
}

function canCarryImage(request: Request, apiOrigin: string) {
  const url = new URL(request.url());
  if (url.protocol === 'blob:' || url.protocol === 'data:') return false;
  const isRead = request.method() === 'GET' || request.method() === 'HEAD';
  return !isRead || url.origin !== apiOrigin || url.href.length > MAX_URL_LENGTH;
}

test.beforeEach(async ({ app, account }) => {
  await openTestPatient(app, account);
});

test('acceptance 3: Camera permission denied', async ({ app }) => {
  await app.runInDevPanel(panel => panel.getByLabel('Camera permission').uncheck());

  await app.getButton('New session').click();

  await expect(app.getHeading('Semblante needs the camera')).toBeVisible();
  await expect(app.getText('It takes the five photos of the consultation.')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
});

test('acceptance 4: Angle gating', async ({ app }) => {
  await setHeadYaw(app, 40);
  await startCapture(app);
  await getAutoCaptureSwitch(app).uncheck();

  await expect(app.getText('Turn to face the camera')).toBeVisible();
  await expect(getShutterButton(app)).toBeDisabled();

  await setHeadYaw(app, 0);
  await expect(getShutterButton(app)).toBeEnabled();
});

test('captures the five angles with no tap', async ({ app }) => {
  await captureAllAngles(app);

  await expect(getZonePath(app, 'glabella')).toBeVisible();
});

test('completes with a detector that loses the face at 55°', async ({ app }) => {
  await app.runInDevPanel(panel => panel.getByLabel('Loses the face at 55°').check());
  await startCapture(app);

  await app.getButton('Take without angle check').click();
  await expect(app.getButton('Left profile, unverified: retake')).toBeVisible();
  await app.getButton('Take without angle check').click();

  await expect(getZonePath(app, 'glabella')).toBeVisible();
});

test('sends no image between New session and Generate', async ({ app, context, page, stack }) => {
  const uploadUrls: string[] = [];
  page.on('websocket', socket => uploadUrls.push(socket.url()));
  context.on('request', request => {
    if (canCarryImage(request, stack.origin)) uploadUrls.push(request.url());
  });

  await captureAllAngles(app);
  await selectProcedure(app, 'malarLeft', 'volumeFiller');
  expect(uploadUrls).toEqual([]);

  // Positive control: the same listener records the upload that Generate makes.
  await app.getButton('Generate').click();
  await expect.poll(() => uploadUrls).toEqual([expect.stringMatching(/\/projections$/)]);
});

test('resumes a draft at its next angle after a restart', async ({ app, page }) => {
  await app.runInDevPanel(panel => panel.getByLabel('Turns by herself').uncheck());
  await startCapture(app);
  await getStepLabel(app, 'left34').waitFor();

  await page.reload();
  await app.runInDevPanel(panel => panel.getByLabel('Turns by herself').uncheck());
  await app.openPatient(TEST_PATIENT_NAME);
  await app.getText('Draft').click();

  await expect(getStepLabel(app, 'left34')).toBeVisible();
  await expect(app.getButton('Frontal: retake')).toBeVisible();
});
