import type { Projection } from '@semblante/domain';
import type { ProjectionView, ShotFiles } from '../../types/session';

// A picture's path follows from ids alone. So a photo taken here is still found once the server's
// record has replaced the draft, and no name says anything about a patient.

export const pictureFolder = (accountId: string): string => accountId;

const pathOf = (accountId: string, sessionId: string, id: string, kind: string): string =>
  `${pictureFolder(accountId)}/${sessionId}_${id}_${kind}.jpg`;

export const sessionIdOf = (file: string): string =>
  file.slice(file.lastIndexOf('/') + 1).split('_')[0];

export const shotFiles = (accountId: string, sessionId: string, id: string): ShotFiles => ({
  photo: pathOf(accountId, sessionId, id, 'photo'),
  thumbnail: pathOf(accountId, sessionId, id, 'thumbnail'),
});

export const projectionPictures = (
  accountId: string,
  sessionId: string,
  { id, imageUrl, comparisonUrl }: Projection,
): Pick<ProjectionView, 'image' | 'comparison'> => ({
  image: { file: pathOf(accountId, sessionId, id, 'image'), url: imageUrl },
  comparison: { file: pathOf(accountId, sessionId, id, 'comparison'), url: comparisonUrl },
});
