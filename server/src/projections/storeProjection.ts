import { randomUUID } from 'node:crypto';
import { choiceKey } from '@semblante/domain';
import type { Dependencies } from '../dependencies';
import { writeWithPictures } from '../media/writeWithPictures';
import type { PreparedPhoto } from '../pictures/preparePhoto';
import { insertCapture } from '../sessions/captures';
import { requireSession } from '../sessions/guards';
import { replaceSelections } from '../sessions/selections';
import type { Generation } from './claimGeneration';
import { settleSession } from './ledger';
import type { ProjectionImages } from './render/composeProjection';

/**
 * Stores `images` with the photo and selections that they were generated from. The guards run
 * again, because a deletion or a consent withdrawal may have committed during the generation.
 */
export function storeProjection(
  deps: Dependencies,
  { id, practitionerId, sessionId, selections, faceBox, contours }: Generation,
  { jpeg, thumbnail, photoHash, width, height }: PreparedPhoto,
  images: ProjectionImages,
): Promise<void> {
  const files = { ...images, photo: jpeg, thumbnail };
  return writeWithPictures(deps, practitionerId, files, async (write, storeImage) => {
    const { trx } = write;
    const session = await requireSession(write, sessionId);
    const pendingRow = await trx('projections').where({ id, status: 'pending' }).first('id');
    if (!pendingRow) return;

    await trx('projections')
      .where({ id })
      .update({
        status: 'ok',
        photo_hash: photoHash,
        choice_keys: selections.map(choiceKey),
        image_key: await storeImage('image'),
        comparison_key: await storeImage('comparison'),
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
      photoHash,
      photoKey: await storeImage('photo'),
      thumbnailKey: await storeImage('thumbnail'),
    });
    const hasSaveStarted = session.capture_ids !== null;
    if (!hasSaveStarted) await replaceSelections(trx, sessionId, selections);
    await settleSession(trx, sessionId, null);
  });
}
