import {
  ANGLES,
  type Capture,
  type NewCapture,
  type Projection,
  type Session,
} from '@semblante/domain';
import frontalFace from '../../../dev/samplePatient/frontal.json';
import type { AccountRow, SessionRow } from './database';

export function createSessionRow(owner: AccountRow, id: string, patientId: string): SessionRow {
  return {
    owner,
    session: {
      id,
      patientId,
      createdAt: new Date().toISOString(),
      status: 'draft',
      syncedAt: null,
      errorCode: null,
      selections: [],
    },
    captures: [],
    generations: new Map(),
    projectionInputs: new Map(),
    saveRequest: null,
    images: new Map(),
  };
}

export function listProjections(row: SessionRow) {
  return [...row.generations.values()].filter(result => typeof result === 'object');
}

/** Whether `captures` includes the frontal photo that `projectionId` was generated from. */
export function hasProjectionPhoto(row: SessionRow, projectionId: string, captures: Capture[]) {
  const frontalCapture = captures.find(capture => capture.angle === 'frontal');
  if (!frontalCapture) return false;
  const { photo } = row.projectionInputs.get(projectionId)!;
  return Buffer.compare(photo, row.images.get(frontalCapture.imageUrl)!) === 0;
}

export function toSession(row: SessionRow): Session {
  const { session, saveRequest } = row;
  const projections = listProjections(row).filter(
    ({ id }) => !saveRequest || id === saveRequest.projectionId,
  );
  const captures = ANGLES.flatMap(angle => {
    const candidates = row.captures.filter(capture => capture.angle === angle);
    return candidates.find(({ id }) => saveRequest?.captureIds.includes(id)) ?? candidates[0] ?? [];
  });
  const projection = projections.at(-1);
  const isVisible = projection && hasProjectionPhoto(row, projection.id, captures);
  return { ...session, captures, projection: isVisible ? projection : null };
}

/** Does not decode `photo`: every capture reports the sample patient's dimensions. */
export function addCapture(row: SessionRow, fields: NewCapture, photo: Uint8Array) {
  const basePath = `/sessions/${row.session.id}/captures/${fields.id}`;
  const urls = { imageUrl: `${basePath}/image`, thumbnailUrl: `${basePath}/thumbnail` };
  for (const url of Object.values(urls)) row.images.set(url, photo);
  const capture = { ...fields, ...urls, width: frontalFace.width, height: frontalFace.height };
  row.captures.unshift(capture);
  return capture;
}

export function addProjection(row: SessionRow, id: string): Projection {
  const basePath = `/sessions/${row.session.id}/projections/${id}`;
  const urls = { imageUrl: `${basePath}/image`, comparisonUrl: `${basePath}/comparison` };
  for (const url of Object.values(urls)) row.images.set(url, Buffer.from(url));
  return { id, status: 'ok', ...urls, model: 'in-memory', generative: false };
}

/** `resourceId` is the id of a capture or a projection. */
export function parseImageUrl(url: string) {
  const [, , sessionId, , resourceId] = url.split('/');
  return { sessionId, resourceId };
}
