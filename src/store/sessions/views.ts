import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Projection, Session } from '@semblante/domain';
import type { CaptureView, ProjectionView, SessionView } from '../../types/session';
import { projectionOf, statusOf } from '../drafts/draft';
import type { Draft, KeptShot } from '../drafts/slice';
import { projectionPictures, shotFiles } from '../pictures/paths';

// Each part is memoised by its record, so that choosing a procedure redraws no photo.

const byAngle = (captures: CaptureView[]): SessionView['captures'] =>
  Object.fromEntries(captures.map(capture => [capture.angle, capture]));

const shotView = weakMapMemoize(({ files, ...shot }: KeptShot): CaptureView => ({
  ...shot,
  photo: { file: files.photo, url: null },
  thumbnail: { file: files.thumbnail, url: null },
}));

const shotsView = weakMapMemoize((shots: KeptShot[]) => byAngle(shots.map(shot => shotView(shot))));

const projectionView = weakMapMemoize(
  (projection: Projection, accountId: string, sessionId: string): ProjectionView => ({
    id: projection.id,
    generative: projection.generative,
    ...projectionPictures(accountId, sessionId, projection),
  }),
);

export const draftView = weakMapMemoize(
  (draft: Draft, accountId: string, queued: boolean): SessionView => {
    const { id, patientId, createdAt, selections, errorCode, generationsLeft } = draft;
    const projection = projectionOf(draft);
    return {
      id,
      patientId,
      createdAt,
      status: statusOf(draft),
      place: queued ? 'queued' : 'draft',
      captures: shotsView(draft.shots),
      selections,
      projection: projection && projectionView(projection, accountId, id),
      errorCode,
      generationsLeft,
    };
  },
);

export const sessionView = weakMapMemoize((session: Session, accountId: string): SessionView => {
  const { id, patientId, createdAt, status, selections, projection, errorCode } = session;
  const captures = session.captures.map(({ imageUrl, thumbnailUrl, ...shot }) => {
    const { photo, thumbnail } = shotFiles(accountId, id, shot.id);
    return {
      ...shot,
      photo: { file: photo, url: imageUrl },
      thumbnail: { file: thumbnail, url: thumbnailUrl },
    };
  });
  return {
    id,
    patientId,
    createdAt,
    status,
    place: status === 'saved' ? 'saved' : 'elsewhere',
    captures: byAngle(captures),
    selections,
    projection: projection && projectionView(projection, accountId, id),
    errorCode,
    generationsLeft: 0,
  };
});
