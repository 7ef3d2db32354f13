import {
  accountChangesSchema,
  credentialsSchema,
  refreshTokenSchema,
  registrationSchema,
  resetConfirmationSchema,
  resetRequestSchema,
} from '@semblante/domain';
import { Router, type RequestHandler } from 'express';
import type { Dependencies } from '../dependencies';
import { spendAttempt } from '../http/rateLimits';
import { writeAsAccount } from './accountWrite';
import { practitionerOf } from './authenticate';
import { requestDeletion } from './deletion';
import { login } from './login';
import { confirmReset, requestReset } from './passwordReset';
import { register } from './register';
import { endSignIn, renewSignIn } from './signIns';
import { updateAccount } from './updateAccount';

export function accountRoutes(deps: Dependencies): Router {
  const { db } = deps;
  const router = Router();

  const limitAddress: RequestHandler = async (req, _res, next) => {
    await spendAttempt(db, 'address', String(req.ip));
    next();
  };

  router.post('/auth/register', limitAddress, async (req, res) => {
    res.status(201).json(await register(deps, registrationSchema.parse(req.body)));
  });

  router.post('/auth/login', limitAddress, async (req, res) => {
    res.json(await login(deps, credentialsSchema.parse(req.body), String(req.ip)));
  });

  router.post('/auth/refresh', async (req, res) => {
    res.json(await renewSignIn(deps, refreshTokenSchema.parse(req.body).refreshToken));
  });

  router.post('/auth/logout', async (req, res) => {
    await endSignIn(db, refreshTokenSchema.parse(req.body).refreshToken);
    res.sendStatus(204);
  });

  router.post('/auth/password-reset', limitAddress, async (req, res) => {
    await requestReset(db, resetRequestSchema.parse(req.body).email);
    res.sendStatus(204);
  });

  router.post('/auth/password-reset/confirm', limitAddress, async (req, res) => {
    await confirmReset(deps, resetConfirmationSchema.parse(req.body));
    res.sendStatus(204);
  });

  router.get('/account', (_req, res) => {
    res.json(practitionerOf(res));
  });

  router.put('/account', async (req, res) => {
    const changes = accountChangesSchema.parse(req.body);
    const { id } = practitionerOf(res);
    res.json(await writeAsAccount(db, id, write => updateAccount(write, changes)));
  });

  router.delete('/account', async (_req, res) => {
    await writeAsAccount(db, practitionerOf(res).id, requestDeletion);
    res.sendStatus(204);
  });

  return router;
}
