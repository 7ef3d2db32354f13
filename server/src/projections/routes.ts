import { projectionRequestSchema, type GeneratedProjection } from '@semblante/domain';
import { Router, type RequestHandler } from 'express';
import { practitionerOf } from '../accounts/authenticate';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { idParam } from '../http/idParam';
import { spendAttempt } from '../http/rateLimits';
import { sendPicture } from '../media/sendPicture';
import { processPhotoUpload } from '../pictures/photoUpload';
import { awaitOutcome } from './awaitOutcome';
import { generate } from './generate';
import { toProjection } from './projectionView';

export function projectionRoutes(deps: Dependencies): Router {
  const { db, media } = deps;
  const router = Router();

  function send(column: 'image_key' | 'comparison_key'): RequestHandler {
    return async (req, res) => {
      const owned = { session_id: idParam(req), practitioner_id: practitionerOf(res).id };
      const id = idParam(req, 'projectionId');
      const row = await db('projections').where(owned).where({ id }).first();
      await sendPicture(res, media, row?.[column]);
    };
  }

  router.post('/sessions/:id/projections', async (request, response) => {
    const { id: practitionerId, language } = practitionerOf(response);
    const sessionId = idParam(request);
    await spendAttempt(db, 'generation', practitionerId);
    const { projection, remaining } = await processPhotoUpload(request, response, async upload => {
      const fields = projectionRequestSchema.parse(upload.request);
      const generation = { language, ...fields, practitionerId, sessionId };
      await generate(deps, generation, upload.photo);
      return awaitOutcome(db, generation);
    });

    if (projection.error_code) {
      const { status, reply } = new HttpError(projection.error_code);
      response
        .status(status)
        .json({ id: projection.id, status: projection.status, remaining, ...reply });
    } else {
      response.json({ ...toProjection(projection), remaining } satisfies GeneratedProjection);
    }
  });

  router.get('/sessions/:id/projections/:projectionId/image', send('image_key'));
  router.get('/sessions/:id/projections/:projectionId/comparison', send('comparison_key'));

  return router;
}
