import type { Registration, SignedIn } from '@semblante/domain';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { hashPassword } from './passwords';
import { languageFor } from './practitioners';
import { startSignIn } from './signIns';

export async function register(deps: Dependencies, registration: Registration): Promise<SignedIn> {
  const { password, language, lgpdConsentVersion, ...profile } = registration;
  const passwordHash = await hashPassword(password);
  return deps.db.transaction(async trx => {
    const [created] = await trx('practitioners')
      .insert({
        ...profile,
        language: languageFor(profile.locale, language),
        password_hash: passwordHash,
        lgpd_consent_version: lgpdConsentVersion,
      })
      .onConflict()
      .ignore()
      .returning('*');
    if (!created) throw new HttpError('email_taken', { fields: { email: 'email_taken' } });
    return startSignIn(deps, trx, created);
  });
}
