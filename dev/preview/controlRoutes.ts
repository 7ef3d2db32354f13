import { Router } from 'express';
import { z } from 'zod';
import type { Stack } from '../stack';
import { MODEL_BEHAVIOURS, type ServerState } from './controls';

export function createControlRoutes({ retoucher, inbox }: Stack, usesRetoucher: boolean): Router {
  const router = Router();

  // The inbox contains password reset codes, so a client on another host receives null.
  router.use(({ socket }, response, next) => {
    if (socket.remoteAddress === socket.localAddress) next();
    else response.json(null);
  });

  router.get('/', (_request, response) => {
    const modelBehaviour = usesRetoucher ? retoucher.behaviour : null;
    response.json({ modelBehaviour, messages: inbox.messages } satisfies ServerState);
  });

  router.put('/:behaviour', ({ params }, response) => {
    retoucher.behaviour = z.enum(MODEL_BEHAVIOURS).parse(params.behaviour);
    response.sendStatus(204);
  });

  return router;
}
