import { addPatient, getPatientRows, toggleImageConsent } from '../../dev/driver/patientSteps';
import { SAMPLE_PATIENTS } from '../../dev/sampleAccount/patients';
import { test } from '../browser/support/fixtures';
import { saveScreenshot } from './saveScreenshot';

const PATIENT_LIST_URL = /\/patients(\?|$)/;

test('patient list without rows', async ({ app, page, account }) => {
  await page.route(PATIENT_LIST_URL, () => {});
  await app.signIn(account);
  await saveScreenshot(page, 'patients-loading');

  await page.route(PATIENT_LIST_URL, route => route.abort());
  await page.reload();
  await app.getText(app.t('patients.failed.title')).waitFor();
  await saveScreenshot(page, 'patients-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await app.getText(app.t('patients.empty.title')).waitFor();
  await saveScreenshot(page, 'patients-empty');
});

test.describe('with the sample patients', () => {
  test.beforeEach(async ({ app, account }) => {
    for (const patient of SAMPLE_PATIENTS) await account.createPatient(patient);
    await app.signIn(account);
    await getPatientRows(app).first().waitFor();
  });

  test('patient list and search', async ({ app, page }) => {
    await saveScreenshot(page, 'patients');

    await page.getByRole('searchbox').fill('ana');
    await page.getByTestId('patient-suggestion').first().waitFor();
    await saveScreenshot(page, 'patients-suggestions');

    await page.getByRole('searchbox').fill('xyz');
    await app.getText(app.t('patients.noMatch.title')).waitFor();
    await saveScreenshot(page, 'patients-no-match');
  });

  test('patient detail and form', async ({ app, page }) => {
    await app.openPatient('Carlos Eduardo Lima');
    await saveScreenshot(page, 'patient-without-consent');
    await app.getButton(app.t('common.back')).click();

    await app.openPatient('Ana Paula de Souza');
    await app.getText(app.t('patients.sessions.empty')).waitFor();
    await saveScreenshot(page, 'patient');

    await app.getButton(app.t('patients.form.edit')).click();
    await saveScreenshot(page, 'patient-form');

    await toggleImageConsent(app);
    await saveScreenshot(page, 'patient-form-withdrawal');

    await app.getButton(app.t('patients.deletion.action')).click();
    await saveScreenshot(page, 'patient-deletion');
  });

  test('patient screens offline', async ({ app, page }) => {
    await app.setNetworkEnabled(false);
    await addPatient(app, 'Adelaide Maria Cavalcanti de Albuquerque Vasconcelos Figueiredo');
    await saveScreenshot(page, 'patient-offline');

    await app.getButton(app.t('common.back')).click();
    await saveScreenshot(page, 'patients-offline');
  });
});
