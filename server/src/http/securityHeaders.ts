import type { RequestHandler } from 'express';
import helmet from 'helmet';

const YEAR_SECONDS = 365 * 24 * 60 * 60;

export const securityHeaders: RequestHandler[] = [
  helmet({ strictTransportSecurity: { maxAge: YEAR_SECONDS } }),
  (_req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
  },
];
