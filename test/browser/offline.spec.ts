import { openAccountRow } from '../../dev/driver/accountSteps';
import { addPatient, getPatientRows } from '../../dev/driver/patientSteps';
import { expect, test } from './support/fixtures';

let cachedPatientId: string;

test.beforeEach(async ({ app, account }) => {
  cachedPatientId = await account.createPatient({ name: 'Maria da Conceição' });
  await account.createPatient({ name: 'Zélia Barbosa' });
  await app.signIn(account);
  await expect(getPatientRows(app)).toHaveCount(2);
  await app.setNetworkEnabled(false);
});

test('cached patients are searchable after an offline restart', async ({ app, page }) => {
  await page.reload();

  await page.getByRole('searchbox').fill('CONCEICAO');
  await page.getByRole('searchbox').press('Enter');

  await expect(getPatientRows(app)).toHaveText([/Maria da Conceição/]);
});

test('a queued patient survives a restart and syncs on reconnect', async ({
  app,
  page,
  account,
}) => {
  await addPatient(app, 'Ana Souza');
  await page.reload();
  await expect(app.getText('Offline · 1 change waiting')).toBeVisible();

  await app.setNetworkEnabled(true);

  await expect(app.getText('1 change waiting')).toBeHidden();
  await expect(async () => {
    const response = await account.http.get('/patients', { params: { q: 'ana' } });
    expect(response.data.items).toMatchObject([{ name: 'Ana Souza' }]);
  }).toPass();
});

test('the sign-out confirmation counts the unsynced changes', async ({ app }) => {
  await addPatient(app, 'Ana Souza');
  await app.getButton('Back').click();

  await openAccountRow(app, 'Sign out');

  await expect(app.getText('1 change that has not synced will be lost.')).toBeVisible();
});

test('a deletion on another device replaces the open patient on reconnect', async ({
  app,
  account,
}) => {
  await app.openPatient('Maria da Conceição');
  await account.http.delete(`/patients/${cachedPatientId}`);

  await app.setNetworkEnabled(true);

  await expect(app.getText('This patient was deleted')).toBeVisible();
});
