import { randomUUID } from 'node:crypto';
import {
  fillRegistrationForm,
  openAccountRow,
  submitRegistrationForm,
} from '../../dev/driver/accountSteps';
import { extractResetCode } from '../support/resetCode';
import { expect, test } from './support/fixtures';

test('acceptance 1: Registration consent', async ({ app, stack }) => {
  const email = `${randomUUID()}@example.com`;
  await fillRegistrationForm(app, { email, password: 'coração12' });
  await expect(app.getButton('Create account')).toBeDisabled();

  await submitRegistrationForm(app);

  await expect(app.getText('No patients yet')).toBeVisible();
  expect(await stack.db('practitioners').where({ email })).toHaveLength(1);
});

test('registering with an invalid email shows a field error', async ({ app }) => {
  await fillRegistrationForm(app, { email: 'dra.ana', password: 'coração12' });

  await submitRegistrationForm(app);

  await expect(app.getText('Enter an email like name@example.com.')).toBeVisible();
});

test('a missing profession shows its error within a short viewport', async ({ app, page }) => {
  // The height that a phone leaves above its keyboard.
  await page.setViewportSize({ width: 390, height: 500 });
  await page.goto('/');
  await app.getButton('Create account').click();
  await app.getField('Full name').fill('Helena Prado');
  await app.getField('Email').fill('helena@example.com');
  await app.getField('Password').fill('coração12');
  await app.getButton('Read the privacy terms').scrollIntoViewIfNeeded();

  await submitRegistrationForm(app);

  await expect(page.getByRole('alert')).toBeInViewport();
});

test('signing in with an incorrect password shows a field error', async ({ app, account }) => {
  await app.submitSignInForm({ email: account.email, password: 'incorrect password' });

  await expect(app.getText('Wrong email or password.')).toBeVisible();
});

test('the mailed reset code sets a new password', async ({ app, page, account, stack }) => {
  await page.goto('/');
  await app.getButton('Sign in').click();
  await app.getButton('Forgot your password?').click();
  await app.getField('Email').fill(account.email);
  await app.getButton('Send code').click();
  const message = await stack.inbox.next(account.email);

  await app.getField('Code').fill(extractResetCode(message));
  await app.getField('New password').fill('new password');
  await app.getButton('Save and sign in').click();

  await expect(app.getHeading('Patients')).toBeVisible();
  const credentials = { email: account.email, password: 'new password' };
  const response = await account.http.post('/auth/login', credentials);
  expect(response.status).toBe(200);
});

test("signing out removes the account's patients from storage", async ({ app, page, account }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await account.createPatient({ name: 'Ana Souza' });
  await app.signIn(account);
  await expect.poll(readStorage).toContain('Ana Souza');

  await openAccountRow(app, 'Sign out');
  await app.getDialogButton('Sign out').click();

  await expect(app.getButton('Create account')).toBeVisible();
  await expect.poll(readStorage).not.toContain('Ana Souza');
});

test('deleting the account mails a confirmation', async ({ app, account, stack }) => {
  await app.signIn(account);
  await openAccountRow(app, 'Delete my account and data');

  await app.getField('Password').fill(account.password);
  await app.getButton('Delete everything').click();

  await expect(app.getButton('Create account')).toBeVisible();
  const message = await stack.inbox.next(account.email);
  expect(message.subject).toMatch(/deleted/);
});
