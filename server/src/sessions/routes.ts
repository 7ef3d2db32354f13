import { newCaptureSchema, pageQuerySchema, sessionSaveSchema } from '@semblante/domain';
import { Router, type RequestHandler } from 'express';
import { writeAsAccount } from '../accounts/accountWrite';
import { practitionerOf } from '../accounts/authenticate';
import type { Dependencies } from '../dependencies';
import { idParam } from '../http/idParam';
import { sendPicture } from '../media/sendPicture';
import { processPhotoUpload } from '../pictures/photoUpload';
import { deleteSession } from './deleteSession';
import { listSessions, readSession } from './readSessions';
import { saveSession } from './saveSession';
import { uploadCapture } from './uploadCapture';

// A session is read from four tables, which must all show the same moment.
const SNAPSHOT = { isolationLevel: 'repeatable read', readOnly: true } as const;

export function sessionRoutes(deps: Dependencies): Router {
  const { db, media } = deps;
  const router = Router();

  function sendCapture(column: 'photo_key' | 'thumbnail_key'): RequestHandler {
    return async (req, res) => {
      const [key] = await db('captures')
        .where({ id: idParam(req, 'captureId'), session_id: idParam(req) })
        .where({ practitioner_id: practitionerOf(res).id })
        .pluck(column);
      await sendPicture(res, media, key);
    };
  }

  router.get('/patients/:id/sessions', async (req, res) => {
    const page = pageQuerySchema.parse(req.query);
    const { id } = practitionerOf(res);
    res.json(await db.transaction(trx => listSessions(trx, id, idParam(req), page), SNAPSHOT));
  });

  router.get('/sessions/:id', async (req, res) => {
    const { id } = practitionerOf(res);
    res.json(await db.transaction(trx => readSession(trx, id, idParam(req)), SNAPSHOT));
  });

  router.post('/sessions', async (req, res) => {
    const save = sessionSaveSchema.parse(req.body);
    const { id } = practitionerOf(res);
    res.status(201).json(await writeAsAccount(db, id, write => saveSession(write, save)));
  });

  router.delete('/sessions/:id', async (req, res) => {
    await writeAsAccount(db, practitionerOf(res).id, write => deleteSession(write, idParam(req)));
    res.sendStatus(204);
  });

  router.post('/sessions/:id/captures', async (request, response) => {
    const practitionerId = practitionerOf(response).id;
    const sessionId = idParam(request);
    const storedCapture = await processPhotoUpload(request, response, upload => {
      const capture = newCaptureSchema.parse(upload.request);
      return uploadCapture(deps, { practitionerId, sessionId, capture, photo: upload.photo });
    });
    response.status(201).json(storedCapture);
  });

  router.get('/sessions/:id/captures/:captureId/image', sendCapture('photo_key'));
  router.get('/sessions/:id/captures/:captureId/thumbnail', sendCapture('thumbnail_key'));

  return router;
}
