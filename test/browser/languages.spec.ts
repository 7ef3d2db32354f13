import { openAccountRow, openTab } from '../../dev/driver/accountSteps';
import { getPatientRows } from '../../dev/driver/patientSteps';
import { expect, test } from './support/fixtures';

test('acceptance 11: Language change', async ({ app, page, account }) => {
  await account.createPatient({ name: 'Ana Souza', birthDate: '1985-03-07' });
  await app.signIn(account);
  await expect(getPatientRows(app)).toContainText('03/07/1985');

  await openAccountRow(app, 'Language');
  await page.getByRole('radio', { name: 'Português' }).click();

  await expect(app.getHeading('Conta')).toBeVisible();
  await page.getByRole('tab', { name: 'Pacientes' }).click();
  await expect(getPatientRows(app)).toContainText('07/03/1985');
});

test('the language selected on Welcome persists across a restart', async ({ app, page }) => {
  await page.goto('/');
  await app.getButton(/^Language/).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(app.getButton('Crear cuenta')).toBeVisible();

  await page.reload();

  await expect(app.getButton('Crear cuenta')).toBeVisible();
});

test.describe('with the device locale es-MX', () => {
  test.use({ locale: 'es-MX' });

  test('the app defaults to Spanish', async ({ app, account }) => {
    await app.signIn(account);
    await openTab(app, 'account');

    await expect(app.getHeading('Cuenta')).toBeVisible();
  });
});
