import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { describeError } from './describeError';

/** One line a request. It names the route's pattern, because a URL can hold a patient's name. */
export const logRequests = (logger: Logger): RequestHandler =>
  pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (req: Request) => ({ id: req.id, method: req.method }),
      res: (res: Response) => ({ route: res.req.route?.path, status: res.statusCode }),
      err: describeError,
    },
    customLogLevel: (_req, res) => (res.statusCode >= 500 ? 'error' : 'info'),
    autoLogging: { ignore: req => req.path === '/health' },
  });
