import { addPatient, getPatientRows, toggleImageConsent } from '../../dev/driver/patientSteps';
import { expect, test } from './support/fixtures';

test('acceptance 2: Patient creation', async ({ app, page, account }) => {
  await app.signIn(account);
  await expect(app.getText('No patients yet')).toBeVisible();

  await addPatient(app, 'Ana Souza');
  await app.getButton('Back').click();

  await expect(getPatientRows(app)).toHaveText([/Ana Souza/]);
  await page.getByRole('searchbox').fill('ana');
  await expect(page.getByTestId('patient-suggestion')).toHaveText([/Ana Souza/]);
  await page.getByRole('searchbox').press('Enter');
  await expect(getPatientRows(app)).toHaveText([/Ana Souza/]);
});

test('acceptance 10: Pagination', async ({ app, page, account }) => {
  for (let index = 10; index < 55; index += 1) {
    await account.createPatient({ name: `Patient ${index}` });
  }
  const scrollToEnd = () =>
    page.getByTestId('patient-list').evaluate(list => (list.scrollTop = list.scrollHeight));

  await app.signIn(account);
  await expect(getPatientRows(app)).toHaveCount(20);
  await scrollToEnd();
  await expect(getPatientRows(app)).toHaveCount(40);
  await scrollToEnd();
  await expect(getPatientRows(app)).toHaveCount(45);
});

test('autocomplete lists the top 5 matches', async ({ app, page, account }) => {
  const names = ['Mariana Alves', 'Ana Costa', 'Ana Dias', 'Ána Lima', 'Ana Melo', 'Ana Souza'];
  for (const name of names) await account.createPatient({ name });
  await app.signIn(account);

  await page.getByRole('searchbox').fill('ana');

  await expect(page.getByTestId('patient-suggestion')).toContainText(names.slice(1));
  await expect(page.getByTestId('patient-suggestion')).toHaveCount(5);
});

test('the patient form saves every field to the server', async ({ app, page, account }) => {
  const patientId = await account.createPatient({ name: 'Carla' });
  await app.signIn(account);
  await app.openPatient('Carla');
  await app.getButton('Edit patient').click();

  await app.getField('Name').fill('  Carla <b>(irmã)</b>  💉 ');
  await app.getButton(/^Birth date/).click();
  await page.locator('input[type=date]').fill('1985-03-07');
  await app.getDialogButton('Done').click();
  await page.getByRole('radio', { name: 'Female' }).click();
  await app.getField('Phone').fill('(0xx11) 98765-4321 (mãe)');
  await app.getField('Notes').fill('First line\nSecond line');
  await app.getButton('Save').click();

  await expect
    .poll(async () => (await account.http.get(`/patients/${patientId}`)).data)
    .toMatchObject({
      name: 'Carla <b>(irmã)</b> 💉',
      birthDate: '1985-03-07',
      sex: 'female',
      phone: '(0xx11) 98765-4321 (mãe)',
      notes: 'First line\nSecond line',
    });
});

test('cancelling the discard dialog keeps the entered text', async ({ app, account }) => {
  await app.signIn(account);
  await app.getButton('Add patient').first().click();
  await app.getField('Name').fill('Ana');

  await app.getButton('Back').click();
  await app.getDialogButton('Keep editing').click();

  await expect(app.getField('Name')).toHaveValue('Ana');
});

test('withdrawing image consent removes the New session button', async ({ app, account }) => {
  await account.createPatient({ name: 'Ana Souza' });
  await app.signIn(account);
  await app.openPatient('Ana Souza');

  await app.getButton('Edit patient').click();
  await toggleImageConsent(app);
  await app.getButton('Save').click();

  await expect(app.getButton('Record consent')).toBeVisible();
  await expect(app.getButton('New session')).toBeHidden();
});
