import { ApiError } from '../../services/api/ApiError';
import type { Picture } from '../../types/session';
import { requireConsent } from '../patients/plans';
import { selectPatientIdOf } from '../sessions/selectors';
import { workspaceThunk, type Thunk } from '../thunk';
import { sessionIdOf } from './paths';

/** Answers at once, so that a picture seen before is drawn with no loading state. */
export const hasPicture =
  (file: string): Thunk<boolean> =>
  (_dispatch, _getState, { workspace }) =>
    workspace?.imageCache.hasImage(file) ?? false;

export const fetchPicture = workspaceThunk(({ imageCache }, picture: Picture) =>
  imageCache.fetchImage(picture),
);

/** Gives the file of a picture that is about to leave the app, which takes the patient's consent. */
export const exportPicture = workspaceThunk(async ({ imageCache, journal }, picture: Picture) => {
  await imageCache.fetchImage(picture);
  const patientId = selectPatientIdOf(journal.state(), sessionIdOf(picture.file));
  if (!patientId) throw new ApiError('not_found');
  requireConsent(journal.state(), patientId);
  return picture.file;
});
