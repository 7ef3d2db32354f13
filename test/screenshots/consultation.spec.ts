import { toggleImageConsent } from '../../dev/driver/patientSteps';
import {
  generateProjection,
  getComparisonSlider,
  openDraftWithSelection,
  saveAndReviewSession,
} from '../../dev/driver/projectionSteps';
import { selectProcedure, tapZone } from '../../dev/driver/zoneSteps';
import { test } from '../browser/support/fixtures';
import { saveScreenshot } from './saveScreenshot';

test.beforeEach(async ({ app, account }) => {
  await openDraftWithSelection(app, account);
  await selectProcedure(app, 'malarLeft', 'volumeFiller');
  await selectProcedure(app, 'nasolabialLeft', 'foldFiller');
});

test('zones', async ({ app, page }) => {
  await saveScreenshot(page, 'zones');

  await tapZone(app, 'malarLeft');
  await saveScreenshot(page, 'zones-procedures');
  await app.getDialogButton(app.t('common.close')).click();

  await app.getButton(app.t('zones.list')).click();
  await saveScreenshot(page, 'zones-list');
  await app.getDialogButton(app.t('common.close')).click();

  await app.getButton(app.t('zones.retake.title')).click();
  await saveScreenshot(page, 'zones-retake');
  await app.getDialogButton(app.t('common.close')).click();

  await page.getByRole('switch', { name: app.t('zones.rotate.toggle') }).click();
  await app.getButton(app.t('zones.rotate.next')).click();
  await saveScreenshot(page, 'zones-rotate');
});

test('projection and review', async ({ app, page }) => {
  await generateProjection(app);
  await saveScreenshot(page, 'projection');

  await saveAndReviewSession(app);
  await getComparisonSlider(app).waitFor();
  await saveScreenshot(page, 'review');

  await app.getButton(app.t('projection.review.delete')).click();
  await saveScreenshot(page, 'review-deletion');
  await app.getDialogButton(app.t('common.cancel')).click();
  await saveScreenshot(page, 'review-photos');

  await app.getButton(app.t('compare.present')).click();
  await app.getText(app.t('compare.holdToExit')).waitFor();
  await saveScreenshot(page, 'presentation');
});

test('projection errors', async ({ app, page, stack }) => {
  stack.retoucher.behaviour = 'refuse';
  await app.getButton(app.t('zones.generate')).click();
  await app.getText(app.t('errors.generation_refused')).waitFor();
  await saveScreenshot(page, 'projection-refused');

  await app.getButton(app.t('projection.adjust')).click();
  await page.route('**/projections', () => {});
  await app.getButton(app.t('zones.generate')).click();
  await app.getText(app.t('projection.generating')).waitFor();
  await saveScreenshot(page, 'projection-generating');
});

test('consultation offline', async ({ app, page }) => {
  await app.setNetworkEnabled(false);
  await app.getButton(app.t('zones.generate')).click();
  await app.getText(app.t('projection.blockers.offline')).waitFor();
  await saveScreenshot(page, 'projection-offline');

  await saveAndReviewSession(app);
  await saveScreenshot(page, 'review-queued');

  await app.getButton(app.t('common.back')).click();
  await saveScreenshot(page, 'patient-sessions');
});

test('draft without image consent', async ({ app, page }) => {
  await app.getButton(app.t('common.back')).click();
  await app.getButton(app.t('patients.form.edit')).click();
  await toggleImageConsent(app);
  await app.getButton(app.t('common.save')).click();
  await saveScreenshot(page, 'patient-draft');

  await app.getText(app.t('patients.sessions.places.draft')).click();
  await saveScreenshot(page, 'zones-without-consent');
});
