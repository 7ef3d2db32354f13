import { createHmac, randomInt } from 'node:crypto';
import { RESET_CODE_LENGTH, type ResetConfirmation } from '@semblante/domain';
import type { Knex } from 'knex';
import { fromNow } from '../database/fromNow';
import type { PractitionerRow } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { forgetSubject, spendAttempt } from '../http/rateLimits';
import { attemptEach } from '../jobs/attemptEach';
import { enqueue } from '../jobs/enqueue';
import { resetCodeMail } from '../mail/messages';
import { writeAsAccount } from './accountWrite';
import { hashPassword } from './passwords';
import { activePractitioners } from './practitioners';

const VALID_MINUTES = 15;
const MOST_TRIES = 5;

// Keyed, because anyone with a copy of the table could try every code against a plain hash.
const hashCode = ({ tokenSecret }: Dependencies, code: string): string =>
  createHmac('sha256', tokenSecret).update(`reset code ${code}`).digest('hex');

const wrongCode = (): HttpError =>
  new HttpError('invalid_code', { fields: { code: 'code_invalid' } });

/** Runs the same statements whether or not the account exists, and leaves the mail to a job. */
export async function requestReset(db: Knex, email: string): Promise<void> {
  await spendAttempt(db, 'resetRequest', email);
  await db.transaction(async trx => {
    const reset = activePractitioners(trx)
      .where({ email })
      .select('id', fromNow(trx, `${VALID_MINUTES} minutes`));
    await trx.raw(
      `insert into password_resets (practitioner_id, expires_at) ?
       on conflict (practitioner_id)
       do update set code_hash = null, tries = 0, expires_at = excluded.expires_at`,
      [reset],
    );
    await enqueue(trx, 'mail_reset_codes');
  });
}

async function mailCode(deps: Dependencies, practitioner: PractitionerRow): Promise<void> {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const codeHash = hashCode(deps, code);
  const swapHash = async (from: string | null, to: string | null): Promise<number> =>
    deps
      .db('password_resets')
      .where({ practitioner_id: practitioner.id, code_hash: from })
      .update({ code_hash: to });

  const claimed = await swapHash(null, codeHash);
  if (!claimed) return;
  try {
    await deps.mailer.send(resetCodeMail(practitioner, code, VALID_MINUTES));
  } catch (error) {
    await swapHash(codeHash, null);
    throw error;
  }
}

export async function mailResetCodes(deps: Dependencies): Promise<void> {
  const { db } = deps;
  const waiting = db('password_resets')
    .whereNull('code_hash')
    .where('expires_at', '>', db.fn.now())
    .select('practitioner_id');
  const practitioners = await activePractitioners(db).whereIn('id', waiting);
  await attemptEach(practitioners, practitioner => mailCode(deps, practitioner));
}

export async function confirmReset(
  deps: Dependencies,
  { email, code, password }: ResetConfirmation,
): Promise<void> {
  const { db } = deps;
  await spendAttempt(db, 'resetCode', email);
  const [reset] = await db('password_resets')
    .whereIn('practitioner_id', activePractitioners(db).where({ email }).select('id'))
    .where('expires_at', '>', db.fn.now())
    .where('tries', '<', MOST_TRIES)
    .increment('tries')
    .returning(['practitioner_id', 'code_hash']);
  if (reset?.code_hash !== hashCode(deps, code)) throw wrongCode();

  const passwordHash = await hashPassword(password);
  await writeAsAccount(db, reset.practitioner_id, async ({ trx, practitionerId }) => {
    const stillUnused = await trx('password_resets').where(reset).delete();
    if (!stillUnused) throw wrongCode();
    await trx('practitioners').where({ id: practitionerId }).update('password_hash', passwordHash);
    await trx('refresh_tokens').where({ practitioner_id: practitionerId }).delete();
    // Whoever forgot a password has often used up their sign-in attempts.
    await forgetSubject(trx, email);
  });
}
