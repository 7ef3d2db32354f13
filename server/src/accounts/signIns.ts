import { hash, randomBytes, randomUUID } from 'node:crypto';
import { idSchema, type SignedIn, type Tokens } from '@semblante/domain';
import type { Knex } from 'knex';
import { fromNow } from '../database/fromNow';
import type { PractitionerRow } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { signAccessToken, type SignIn } from './accessTokens';
import { writeAsAccount } from './accountWrite';
import { tokenRefusal, toPractitioner } from './practitioners';

const REFRESH_LIFETIME = '60 days';
const SECRET_BYTES = 32;

const byToken = (token: string): { token_hash: string } => ({ token_hash: hash('sha256', token) });

async function issueTokens(
  deps: Dependencies,
  trx: Knex.Transaction,
  signIn: SignIn,
  generation: number,
): Promise<Tokens> {
  // The token names its owner, so that it can be told of a deletion after all its rows are gone.
  const refreshToken = `${signIn.practitioner_id}.${randomBytes(SECRET_BYTES).toString('base64url')}`;
  await trx('refresh_tokens').insert({
    ...signIn,
    ...byToken(refreshToken),
    generation,
    expires_at: fromNow(trx, REFRESH_LIFETIME),
  });
  return { accessToken: signAccessToken(deps, signIn), refreshToken };
}

export async function startSignIn(
  deps: Dependencies,
  trx: Knex.Transaction,
  practitioner: PractitionerRow,
): Promise<SignedIn> {
  const signIn = { practitioner_id: practitioner.id, sign_in_id: randomUUID() };
  const tokens = await issueTokens(deps, trx, signIn, 0);
  return { ...tokens, practitioner: toPractitioner(practitioner) };
}

/**
 * Trades a refresh token for its successor. A token is retired only when a successor is used, which
 * proves that the device received one; so a lost reply or two refreshes at once sign no one out.
 */
export async function renewSignIn(deps: Dependencies, refreshToken: string): Promise<Tokens> {
  const { db } = deps;
  const owner = idSchema.safeParse(refreshToken.split('.')[0]).data;
  if (!owner) throw new HttpError('invalid_refresh_token');
  const known = await db('refresh_tokens').where(byToken(refreshToken)).first();
  if (!known) throw await tokenRefusal(db, owner, 'invalid_refresh_token');

  return writeAsAccount(db, owner, async ({ trx }) => {
    // Asked again under the lock, so that no successor slips past a revocation.
    const live = await trx('refresh_tokens')
      .where(byToken(refreshToken))
      .where('expires_at', '>', trx.fn.now())
      .first();
    if (!live) throw new HttpError('invalid_refresh_token');
    await trx('refresh_tokens')
      .where({ sign_in_id: live.sign_in_id })
      .where('generation', '<', live.generation)
      .delete();
    return issueTokens(deps, trx, live, live.generation + 1);
  });
}

export async function endSignIn(db: Knex, refreshToken: string): Promise<void> {
  const token = await db('refresh_tokens').where(byToken(refreshToken)).first();
  if (!token) return;
  await writeAsAccount(db, token.practitioner_id, async ({ trx }) => {
    await trx('refresh_tokens').where({ sign_in_id: token.sign_in_id }).delete();
  });
}
