import {
  fillRegistrationForm,
  openAccountRow,
  openTab,
  submitRegistrationForm,
} from '../../dev/driver/accountSteps';
import { test } from '../browser/support/fixtures';
import { saveScreenshot } from './saveScreenshot';

test('registration screens', async ({ app, page }) => {
  await page.goto('/');
  await app.getHeading('Semblante').waitFor();
  await saveScreenshot(page, 'welcome');

  await page.getByRole('button', { name: app.t('account.language') }).click();
  await saveScreenshot(page, 'welcome-language');

  await fillRegistrationForm(app, { email: 'dra.ana', password: 'short' });
  await saveScreenshot(page, 'register');

  await submitRegistrationForm(app);
  await app.getText(app.t('errors.fields.email_invalid')).waitFor();
  await saveScreenshot(page, 'register-errors');

  await app.getButton(app.t('account.readTerms')).click();
  await saveScreenshot(page, 'privacy-terms');
});

test('sign-in screens', async ({ app, page, account }) => {
  await app.submitSignInForm({ email: account.email, password: 'incorrect password' });
  await app.getText(app.t('errors.fields.credentials_wrong')).waitFor();
  await saveScreenshot(page, 'sign-in-error');

  await app.getButton(app.t('account.reset.link')).click();
  await app.getField(app.t('account.email')).fill(account.email);
  await saveScreenshot(page, 'password-reset');

  await app.getButton(app.t('account.reset.send')).click();
  await app.getField(app.t('account.reset.code')).waitFor();
  await saveScreenshot(page, 'password-reset-code');
});

test('account screens', async ({ app, page, account }) => {
  await app.signIn(account);
  await openTab(app, 'account');
  await saveScreenshot(page, 'account');

  await openAccountRow(app, account.email);
  await saveScreenshot(page, 'account-profile');
  await app.getButton(app.t('common.back')).click();

  await openAccountRow(app, app.t('account.deletion.title'));
  await saveScreenshot(page, 'account-deletion');
  await app.getButton(app.t('common.back')).click();

  await openAccountRow(app, app.t('account.signOut.action'));
  await saveScreenshot(page, 'account-sign-out');
});
