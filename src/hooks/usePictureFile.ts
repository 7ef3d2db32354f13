import { exportPicture } from '../store/pictures/thunks';
import type { Picture } from '../types/session';
import { useActions } from './useStore';

const THUNKS = { exportPicture };

/** For Share and Save to photos. Without the patient's consent it rejects: `consent_required`. */
export const usePictureFile = (): ((picture: Picture) => Promise<string>) =>
  useActions(THUNKS).exportPicture;
