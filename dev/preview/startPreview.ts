import express, { Router, type RequestHandler } from 'express';
import type { Server } from 'node:https';
import { startStack, type Stack, type StackOptions } from '../stack';
import { createControlRoutes } from './controlRoutes';
import { CONTROLS_PATH, PREVIEW_BASE_PATH } from './controls';

/** Creates the middleware that serves the web build under `PREVIEW_BASE_PATH`. */
type MiddlewareFactory = (server: Server) => RequestHandler;

/** Starts the stack with the app's web build and the API on one origin. */
export async function startPreview(
  createAppMiddleware: MiddlewareFactory,
  options: StackOptions = {},
): Promise<Stack> {
  const controlRouter = Router();
  const stack = await startStack({
    ...options,
    front(server, handleApiRequest) {
      const handlePreviewRequest = express()
        .use(CONTROLS_PATH, controlRouter)
        .use(createAppMiddleware(server));
      return (request, response) => {
        if (request.url === '/') request.url = PREVIEW_BASE_PATH;
        if (request.url?.startsWith(PREVIEW_BASE_PATH)) handlePreviewRequest(request, response);
        else handleApiRequest(request, response);
      };
    },
  });
  controlRouter.use(createControlRoutes(stack, !options.model));
  return stack;
}
