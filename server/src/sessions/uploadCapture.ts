import type { Capture, NewCapture } from '@semblante/domain';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { writeWithPictures } from '../media/writeWithPictures';
import { preparePhoto } from '../pictures/preparePhoto';
import { insertCapture, toCapture } from './captures';
import { requirePartOf, requireSession } from './guards';
import { finishSave } from './saveSession';

interface Upload {
  practitionerId: string;
  sessionId: string;
  capture: NewCapture;
  photo: Buffer;
}

export async function uploadCapture(
  deps: Dependencies,
  { practitionerId, sessionId, capture, photo }: Upload,
): Promise<Capture> {
  const { jpeg, thumbnail, width, height } = await preparePhoto(photo);
  const pictures = { photo: jpeg, thumbnail };

  return writeWithPictures(deps, practitionerId, pictures, async (write, keep) => {
    const session = await requireSession(write, sessionId);
    const repeated = await write.trx('captures').where({ id: capture.id }).first();
    if (repeated) {
      requirePartOf(session, repeated, 'id');
      return toCapture(repeated);
    }
    if (session.status === 'saved') throw new HttpError('session_saved');

    const row = await insertCapture(write, sessionId, {
      ...capture,
      width,
      height,
      provisional: false,
      photoKey: await keep('photo'),
      thumbnailKey: await keep('thumbnail'),
    });
    await finishSave(write, session);
    return toCapture(row);
  });
}
