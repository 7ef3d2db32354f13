import type { Credentials, SignedIn } from '@semblante/domain';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { clearAttempts, spendAttempt } from '../http/rateLimits';
import { matchesPassword } from './passwords';
import { activePractitioners } from './practitioners';
import { startSignIn } from './signIns';

const wrongCredentials = (): HttpError =>
  new HttpError('invalid_credentials', { fields: { password: 'credentials_wrong' } });

export async function login(
  deps: Dependencies,
  { email, password }: Credentials,
  address: string,
): Promise<SignedIn> {
  const { db } = deps;
  await spendAttempt(db, 'signIn', email, address);
  await spendAttempt(db, 'signInAnywhere', email);
  const found = await activePractitioners(db).where({ email }).first();
  const matches = await matchesPassword(password, found?.password_hash);
  if (!found || !matches) throw wrongCredentials();
  await clearAttempts(db, 'signIn', email, address);
  await clearAttempts(db, 'signInAnywhere', email);

  return db.transaction(async trx => {
    // The password may have been reset, or the account deleted, while bcrypt worked.
    const unchanged = await activePractitioners(trx)
      .where({ id: found.id, password_hash: found.password_hash })
      .forNoKeyUpdate()
      .first();
    if (!unchanged) throw wrongCredentials();
    return startSignIn(deps, trx, unchanged);
  });
}
