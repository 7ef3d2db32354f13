import { resolveLanguage, type Language, type Locale, type Practitioner } from '@semblante/domain';
import type { Knex } from 'knex';
import type { PractitionerRow } from '../database/tables';
import { HttpError } from '../http/HttpError';

export const activePractitioners = (
  db: Knex,
): Knex.QueryBuilder<PractitionerRow, PractitionerRow[]> =>
  db<PractitionerRow, PractitionerRow[]>('practitioners').whereNull('deleted_at');

/** A chosen language wins over the one that the device reported. */
export const languageFor = (locale: Locale, reported: Language | undefined): Language =>
  resolveLanguage(locale, reported ? [reported] : []);

/** Why a token opens nothing. The app wipes unsynced work on `account_deleted`, so it needs proof. */
export async function tokenRefusal(
  db: Knex,
  practitionerId: string,
  otherwise: 'unauthorized' | 'invalid_refresh_token',
): Promise<HttpError> {
  const deletion = await db('deletion_requests').where({ practitioner_id: practitionerId }).first();
  return new HttpError(deletion ? 'account_deleted' : otherwise);
}

export const toPractitioner = (row: PractitionerRow): Practitioner => ({
  id: row.id,
  name: row.name,
  email: row.email,
  profession: row.profession,
  locale: row.locale,
  language: row.language,
  lgpdConsentAt: row.lgpd_consent_at.toISOString(),
  lgpdConsentVersion: row.lgpd_consent_version,
  createdAt: row.created_at.toISOString(),
});
