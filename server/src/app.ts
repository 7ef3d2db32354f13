import express, { type Express } from 'express';
import { authenticate } from './accounts/authenticate';
import { accountRoutes } from './accounts/routes';
import { changeRoutes } from './changes/routes';
import type { Dependencies } from './dependencies';
import { HttpError } from './http/HttpError';
import { replyWithError } from './http/replyWithError';
import { parseJsonBody } from './http/requestBody';
import { securityHeaders } from './http/securityHeaders';
import { logRequests } from './logging/logRequests';
import { patientRoutes } from './patients/routes';
import { projectionRoutes } from './projections/routes';
import { sessionRoutes } from './sessions/routes';

export function createApp(deps: Dependencies): Express {
  const app = express();
  app.set('trust proxy', deps.trustedProxies);
  app.disable('etag');

  app.use(securityHeaders, logRequests(deps.logger));
  app.get('/health', (_request, response) => response.sendStatus(204));
  app.use(['/account', '/changes', '/patients', '/sessions'], authenticate(deps));
  app.use(parseJsonBody);
  app.use(
    accountRoutes(deps),
    changeRoutes(deps),
    patientRoutes(deps),
    sessionRoutes(deps),
    projectionRoutes(deps),
  );
  app.use((_request, _response, next) => next(new HttpError('not_found')));
  app.use(replyWithError);
  return app;
}
