import type { Locator } from '@playwright/test';
import type { SeededAccount } from '../sampleAccount/seedAccount';
import type { AppDriver } from './AppDriver';

export const TEST_PATIENT_NAME = 'Ana Souza';

export function getPatientRows(app: AppDriver): Locator {
  return app.page.getByTestId('patient-row');
}

export function getSessionRows(app: AppDriver): Locator {
  return app.page.getByTestId('session-row');
}

export async function toggleImageConsent(app: AppDriver): Promise<void> {
  await app.page.getByRole('checkbox', { name: app.t('patients.consent.box') }).click();
}

/** Creates `TEST_PATIENT_NAME` through the API, signs in and ends on Patient detail. */
export async function openTestPatient(app: AppDriver, account: SeededAccount): Promise<void> {
  await account.createPatient({ name: TEST_PATIENT_NAME });
  await app.signIn(account);
  await app.openPatient(TEST_PATIENT_NAME);
}

/** From Patients, creates a patient with image consent and ends on Patient detail. */
export async function addPatient(app: AppDriver, name: string): Promise<void> {
  await app.getButton(app.t('patients.add')).first().click();
  await app.getField(app.t('patients.form.name')).fill(name);
  await toggleImageConsent(app);
  await app.getButton(app.t('common.save')).click();
  await app.getHeading(name).waitFor();
}

/** From Patient detail, deletes the patient and ends on Patients. */
export async function deleteOpenPatient(app: AppDriver): Promise<void> {
  await app.getButton(app.t('patients.form.edit')).click();
  await app.getButton(app.t('patients.deletion.action')).click();
  await app.getDialogButton(app.t('common.delete')).click();
  await app.getHeading(app.t('patients.title')).waitFor();
}
