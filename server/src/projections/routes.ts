import { projectionRequestSchema, type GeneratedProjection } from '@semblante/domain';
import { Router, type RequestHandler } from 'express';
import { practitionerOf } from '../accounts/authenticate';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { idParam } from '../http/idParam';
import { spendAttempt } from '../http/rateLimits';
import { sendPicture } from '../media/sendPicture';
import { readPhotoUpload } from '../pictures/photoUpload';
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

  router.post('/sessions/:id/projections', async (req, res) => {
    const practitioner = practitionerOf(res);
    const target = { practitionerId: practitioner.id, sessionId: idParam(req) };
    await spendAttempt(db, 'generation', practitioner.id);
    const upload = await readPhotoUpload(req, res);
    const generation = {
      language: practitioner.language,
      ...projectionRequestSchema.parse(upload.request),
      ...target,
    };

    await generate(deps, generation, upload.photo);
    const { projection, remaining } = await awaitOutcome(db, generation);
    if (projection.error_code) {
      const { status, reply } = new HttpError(projection.error_code);
      res
        .status(status)
        .json({ id: projection.id, status: projection.status, remaining, ...reply });
    } else {
      res.json({ ...toProjection(projection), remaining } satisfies GeneratedProjection);
    }
  });

  router.get('/sessions/:id/projections/:projectionId/image', send('image_key'));
  router.get('/sessions/:id/projections/:projectionId/comparison', send('comparison_key'));

  return router;
}
