import { generate } from '../store/drafts/generate';
import {
  discardShot,
  keepShot,
  reserveShot,
  saveSession,
  startSession,
  toggleSessionChoice,
} from '../store/drafts/thunks';
import { removeSession } from '../store/sessions/thunks';
import { useActions, type Actions } from './useStore';

const THUNKS = {
  start: startSession,
  reserveShot,
  keepShot,
  discardShot,
  toggleChoice: toggleSessionChoice,
  generate,
  save: saveSession,
  remove: removeSession,
};

/** Each resolves once the change is stored on the device, and rejects with an `ApiError`. */
export const useSessionActions = (): Actions<typeof THUNKS> => useActions(THUNKS);
