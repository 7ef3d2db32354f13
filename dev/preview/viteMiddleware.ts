import type { RequestHandler } from 'express';
import once from 'lodash-es/once';
import type { Server } from 'node:https';
import path from 'node:path';
import { PREVIEW_BASE_PATH } from './controls';
import { CHECKOUT, createViteConfig } from './viteConfig';

// By default, Vite serves every file in the checkout.
const ALLOWED_PATHS = [
  'App.tsx',
  'app.json',
  'src',
  'domain/src',
  'dev/browser',
  'dev/preview/controls.ts',
  'dev/sampleAccount/login.ts',
  'dev/samplePatient',
  'node_modules',
];

// The workspace symlinks in node_modules would expose every file under server/.
const DENIED_GLOBS = ['**/node_modules/@semblante/**', '.env', '.env.*', '*.{pem,key}'];

/** Hot module replacement uses the TLS port of `server`. */
async function startVite(server: Server): Promise<RequestHandler> {
  const { createServer } = await import('vite');
  const vite = await createServer({
    ...createViteConfig('development'),
    base: PREVIEW_BASE_PATH,
    appType: 'mpa',
    server: {
      middlewareMode: true,
      ws: { server },
      cors: false,
      // The certificate's subject alternative names already restrict the host names.
      allowedHosts: true,
      fs: {
        allow: ALLOWED_PATHS.map(allowedPath => path.join(CHECKOUT, allowedPath)),
        deny: DENIED_GLOBS,
      },
    },
  });
  server.once('close', () => void vite.close());
  return vite.middlewares;
}

/** Starts Vite on the first request, because its dependency optimization would delay startup. */
export function createViteMiddleware(server: Server): RequestHandler {
  const getMiddleware = once(() => startVite(server));
  return async (request, response, next) => {
    const handleRequest = await getMiddleware();
    handleRequest(request, response, next);
  };
}
