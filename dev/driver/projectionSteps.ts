import type { Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** The topmost slider: in presentation mode, the modal renders a second one over the screen's. */
export function getComparisonSlider(app: AppDriver): Locator {
  return app.page.getByRole('slider', { name: app.t('compare.slider') }).last();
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
  await app.page.getByTestId('session-row').first().waitFor();
}
