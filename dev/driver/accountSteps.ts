import type { Credentials } from '@semblante/domain';
import type { AppDriver } from './AppDriver';

/** Opens Register from a new page and fills every field except the LGPD consent checkbox. */
export async function fillRegistrationForm(
  app: AppDriver,
  { email, password }: Credentials,
): Promise<void> {
  await app.page.goto('/');
  await app.getButton(app.t('account.createAccount')).click();
  await app.getField(app.t('account.name')).fill('Sample Practitioner');
  await app.page.getByRole('radio', { name: app.t('account.professions.dentist') }).click();
  await app.getField(app.t('account.email')).fill(email);
  await app.getField(app.t('account.password')).fill(password);
}

export async function submitRegistrationForm(app: AppDriver): Promise<void> {
  await app.page.getByRole('checkbox', { name: app.t('account.consent') }).click();
  await app.getButton(app.t('account.createAccount')).click();
}

export async function openTab(app: AppDriver, tab: 'account' | 'patients'): Promise<void> {
  await app.page.getByRole('tab', { name: app.t(`${tab}.title`) }).click();
}

/** Opens the Account tab and presses the row whose accessible name contains `title`. */
export async function openAccountRow(app: AppDriver, title: string): Promise<void> {
  await openTab(app, 'account');
  await app.page.getByRole('button', { name: title }).click();
}
