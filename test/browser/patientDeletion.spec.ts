import {
  deleteOpenPatient,
  getSessionRows,
  TEST_PATIENT_NAME,
} from '../../dev/driver/patientSteps';
import { openLatestSession, saveSession } from '../../dev/driver/projectionSteps';
import { seedCapturedDraft } from '../../dev/driver/seedDraft';
import { expect, test } from './support/fixtures';

test('acceptance 12: Patient deletion', async ({ app, account }) => {
  const getResponseStatus = async (url: string) =>
    (await account.http.get(url, { validateStatus: null })).status;
  const patientId = await account.createPatient({ name: TEST_PATIENT_NAME });
  await app.signIn(account);
  const sessionIds = [];
  for (let index = 0; index < 2; index += 1) {
    sessionIds.push(await seedCapturedDraft(app, patientId));
    await openLatestSession(app);
    await saveSession(app);
  }
  await expect(getSessionRows(app)).toHaveText([/Saved/, /Saved/]);

  await deleteOpenPatient(app);

  await expect(app.getText('No patients yet')).toBeVisible();
  await expect.poll(async () => (await account.http.get('/patients')).data.items).toEqual([]);
  for (const sessionId of sessionIds) {
    expect(await getResponseStatus(`/sessions/${sessionId}`)).toBe(404);
  }
});
