import type { Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';

export function getPatientRows(app: AppDriver): Locator {
  return app.page.getByTestId('patient-row');
}

export function getSessionRows(app: AppDriver): Locator {
  return app.page.getByTestId('session-row');
}

export async function toggleImageConsent(app: AppDriver): Promise<void> {
  await app.page.getByRole('checkbox', { name: app.t('patients.consent.box') }).click();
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
