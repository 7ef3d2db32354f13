import type { Capture, NewCapture, Size } from '@semblante/domain';
import type { AccountWrite } from '../accounts/accountWrite';
import type { CaptureRow } from '../database/tables';

interface StoredCapture extends NewCapture, Size {
  photoHash: string;
  photoKey: string;
  thumbnailKey: string;
  /** True for a generation's frontal photo, which the session shows until it is saved. */
  provisional: boolean;
}

/** Replaces the capture with the same `angle` and `provisional`, unless it is in `capture_ids`. */
export async function insertCapture(
  { trx, practitionerId }: AccountWrite,
  sessionId: string,
  capture: StoredCapture,
): Promise<CaptureRow> {
  const { id, angle, provisional, width, height, contours } = capture;
  const referencedIds = trx('sessions')
    .where({ id: sessionId })
    .select(trx.raw('unnest(capture_ids)'));
  const slot = { session_id: sessionId, angle, provisional };
  await trx('captures').where(slot).whereNotIn('id', referencedIds).delete();
  const [row] = await trx('captures')
    .insert({
      ...slot,
      id,
      width,
      height,
      contours,
      practitioner_id: practitionerId,
      photo_hash: capture.photoHash,
      photo_key: capture.photoKey,
      thumbnail_key: capture.thumbnailKey,
      yaw_deg: capture.yawDeg,
      face_box: capture.faceBox,
    })
    .returning('*');
  return row;
}

export function toCapture(row: CaptureRow): Capture {
  const path = `/sessions/${row.session_id}/captures/${row.id}`;
  return {
    id: row.id,
    angle: row.angle,
    width: row.width,
    height: row.height,
    yawDeg: row.yaw_deg,
    faceBox: row.face_box,
    contours: row.contours,
    imageUrl: `${path}/image`,
    thumbnailUrl: `${path}/thumbnail`,
  };
}
