import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import type { RefreshTokenRow } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';

const ALGORITHM = 'HS256';

// `jwt.verify` checks `exp` only when it is present.
const claimsSchema = z.object({ sub: z.string(), sid: z.string(), exp: z.number() });

/** One device's sign-in, which all of its access and refresh tokens share. */
export type SignIn = Pick<RefreshTokenRow, 'practitioner_id' | 'sign_in_id'>;

export function signAccessToken(deps: Dependencies, signIn: SignIn): string {
  return jwt.sign({ sid: signIn.sign_in_id }, createSecretKey(deps.tokenSecret, 'utf8'), {
    algorithm: ALGORITHM,
    subject: signIn.practitioner_id,
    expiresIn: deps.accessTokenSeconds,
  });
}

/** Synchronous, so that a request does not wait for a libuv thread behind sharp or bcrypt. */
export function readAccessToken(deps: Dependencies, token: string): SignIn {
  try {
    const key = createSecretKey(deps.tokenSecret, 'utf8');
    const claims = claimsSchema.parse(jwt.verify(token, key, { algorithms: [ALGORITHM] }));
    return { practitioner_id: claims.sub, sign_in_id: claims.sid };
  } catch {
    throw new HttpError('unauthorized');
  }
}
