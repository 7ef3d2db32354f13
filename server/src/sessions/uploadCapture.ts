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
  const { jpeg, thumbnail, photoHash, width, height } = await preparePhoto(photo);
  const images = { photo: jpeg, thumbnail };

  return writeWithPictures(deps, practitionerId, images, async (write, storeImage) => {
    const session = await requireSession(write, sessionId);
    const existingCapture = await write.trx('captures').where({ id: capture.id }).first();
    if (existingCapture) {
      requirePartOf(session, existingCapture, 'id');
      return toCapture(existingCapture);
    }
    if (session.status === 'saved') throw new HttpError('session_saved');

    const row = await insertCapture(write, sessionId, {
      ...capture,
      width,
      height,
      provisional: false,
      photoHash,
      photoKey: await storeImage('photo'),
      thumbnailKey: await storeImage('thumbnail'),
    });
    await finishSave(write, session);
    return toCapture(row);
  });
}
