import type { Locator } from '@playwright/test';
import type { SeededAccount } from '../sampleAccount/seedAccount';
import type { AppDriver } from './AppDriver';
import { getSessionRows, TEST_PATIENT_NAME } from './patientSteps';
import { seedCapturedDraft } from './seedDraft';
import { selectProcedure } from './zoneSteps';

/** The topmost slider: in presentation mode, the modal renders a second one over the screen's. */
export function getComparisonSlider(app: AppDriver): Locator {
  return app.page.getByRole('slider', { name: app.t('compare.slider') }).last();
}

/** From Patients to the newest session of `TEST_PATIENT_NAME`. */
export async function openLatestSession(app: AppDriver): Promise<void> {
  await app.openPatient(TEST_PATIENT_NAME);
  await getSessionRows(app).getByRole('button').first().click();
}

/** Signs in and opens Zones on a seeded five-angle draft. Returns the session id. */
export async function openCapturedDraft(app: AppDriver, account: SeededAccount): Promise<string> {
  const patientId = await account.createPatient({ name: TEST_PATIENT_NAME });
  await app.signIn(account);
  const sessionId = await seedCapturedDraft(app, patientId);
  await openLatestSession(app);
  return sessionId;
}

/** `openCapturedDraft`, with a lip filler selected. */
export async function openDraftWithSelection(
  app: AppDriver,
  account: SeededAccount,
): Promise<string> {
  const sessionId = await openCapturedDraft(app, account);
  await selectProcedure(app, 'lips', 'lipFiller');
  return sessionId;
}

/** From Zones to Projection. Resolves when both images are decoded and the slider is visible. */
export async function generateProjection(app: AppDriver): Promise<void> {
  await app.getButton(app.t('zones.generate')).click();
  await getComparisonSlider(app).waitFor();
}

/** From Zones or Projection to Session review. */
export async function saveAndReviewSession(app: AppDriver): Promise<void> {
  await app.getButton(app.t('projection.save')).click();
  await app.getButton(app.t('projection.review.delete')).waitFor();
}

/** From Zones or Projection, through Session review, to Patient detail. */
export async function saveSession(app: AppDriver): Promise<void> {
  await saveAndReviewSession(app);
  await app.getButton(app.t('common.back')).click();
  await getSessionRows(app).first().waitFor();
}
