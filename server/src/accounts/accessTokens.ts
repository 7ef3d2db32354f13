import { jwtVerify, SignJWT } from 'jose';
import type { RefreshTokenRow } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';

const ALGORITHM = 'HS256';

/** One device's sign-in, which all of its access and refresh tokens share. */
export type SignIn = Pick<RefreshTokenRow, 'practitioner_id' | 'sign_in_id'>;

export const signAccessToken = (deps: Dependencies, signIn: SignIn): Promise<string> =>
  new SignJWT({ sid: signIn.sign_in_id })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(signIn.practitioner_id)
    .setIssuedAt()
    .setExpirationTime(`${deps.accessTokenSeconds}s`)
    .sign(Buffer.from(deps.tokenSecret));

export async function readAccessToken(deps: Dependencies, token: string): Promise<SignIn> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      token,
      Buffer.from(deps.tokenSecret),
      { algorithms: [ALGORITHM], requiredClaims: ['sub', 'sid', 'exp'] },
    );
    return { practitioner_id: payload.sub, sign_in_id: payload.sid };
  } catch {
    throw new HttpError('unauthorized');
  }
}
