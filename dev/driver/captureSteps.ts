import type { Locator } from '@playwright/test';
import { ANGLES, type Angle } from '@semblante/domain';
import type { AppDriver } from './AppDriver';

/** Long, because the face detector shares the CPU with the other test workers. */
const CAPTURE_TIMEOUT_MS = 150_000;

export function getShutterButton(app: AppDriver): Locator {
  return app.getButton(app.t('capture.shutter'));
}

export function getStepLabel(app: AppDriver, angle: Angle): Locator {
  const number = ANGLES.indexOf(angle) + 1;
  return app.getText(app.t('capture.step', { number, total: ANGLES.length }));
}

export function getAutoCaptureSwitch(app: AppDriver): Locator {
  return app.page.getByRole('switch', { name: app.t('capture.auto.label') });
}

/** Navigates from Patient detail to the live camera, closing the preparation sheet if it opens. */
export async function startCapture(app: AppDriver): Promise<void> {
  await app.getButton(app.t('patients.sessions.new')).click();
  await getStepLabel(app, 'frontal').waitFor();
  const startButton = app.getButton(app.t('capture.preparation.start'));
  if (await startButton.isVisible()) {
    await startButton.click();
    await startButton.waitFor({ state: 'hidden' });
  }
  await getShutterButton(app).waitFor();
}

/** Navigates from Patient detail to Zones. Auto-capture takes the five photos. */
export async function captureAllAngles(app: AppDriver): Promise<void> {
  await startCapture(app);
  await getShutterButton(app).waitFor({ state: 'hidden', timeout: CAPTURE_TIMEOUT_MS });
}
