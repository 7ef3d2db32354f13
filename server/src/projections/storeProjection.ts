import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../dependencies';
import { writeWithPictures } from '../media/writeWithPictures';
import type { PreparedPhoto } from '../pictures/preparePhoto';
import { insertCapture } from '../sessions/captures';
import { requireSession } from '../sessions/guards';
import { replaceSelections } from '../sessions/selections';
import type { Generation } from './claimGeneration';
import { settleSession } from './ledger';
import type { ProjectionPictures } from './render/renderProjection';

/**
 * Stores the pictures together with the photo and selections that they belong to. The guards run
 * again, since a deletion or a withdrawal of consent may have come while the model worked.
 */
export function storeProjection(
  deps: Dependencies,
  { id, practitionerId, sessionId, selections, faceBox, contours }: Generation,
  { jpeg, thumbnail, width, height }: PreparedPhoto,
  pictures: ProjectionPictures,
): Promise<void> {
  const files = { ...pictures, photo: jpeg, thumbnail };
  return writeWithPictures(deps, practitionerId, files, async (write, keep) => {
    const { trx } = write;
    const session = await requireSession(write, sessionId);
    const stillPending = await trx('projections').where({ id, status: 'pending' }).first('id');
    if (!stillPending) return;

    await trx('projections')
      .where({ id })
      .update({
        status: 'ok',
        image_key: await keep('image'),
        comparison_key: await keep('comparison'),
        // An unsaved session shows its newest projection, which must be the last one stored.
        created_at: trx.raw('clock_timestamp()'),
      });
    await insertCapture(write, sessionId, {
      id: randomUUID(),
      angle: 'frontal',
      provisional: true,
      yawDeg: null,
      faceBox,
      contours,
      width,
      height,
      photoKey: await keep('photo'),
      thumbnailKey: await keep('thumbnail'),
    });
    const saveHasBegun = session.capture_ids !== null;
    if (!saveHasBegun) await replaceSelections(trx, sessionId, selections);
    await settleSession(trx, sessionId, null);
  });
}
