import type { Practitioner } from '@semblante/domain';
import type { RequestHandler, Response } from 'express';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { readAccessToken } from './accessTokens';
import { activePractitioners, tokenRefusal, toPractitioner } from './practitioners';

/** Also asks the database, so that sign-out, a reset and deletion end an access token at once. */
export function authenticate(deps: Dependencies): RequestHandler {
  const { db } = deps;
  return async (req, res, next) => {
    const token = req.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
    const signIn = readAccessToken(deps, token);
    const row = await activePractitioners(db)
      .where({ id: signIn.practitioner_id })
      .whereExists(db('refresh_tokens').where(signIn))
      .first();
    if (!row) throw await tokenRefusal(db, signIn.practitioner_id, 'unauthorized');
    res.locals.practitioner = toPractitioner(row);
    next();
  };
}

export function practitionerOf(res: Response): Practitioner {
  if (!res.locals.practitioner) throw new HttpError('unauthorized');
  return res.locals.practitioner;
}
