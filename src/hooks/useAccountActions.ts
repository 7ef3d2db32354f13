import {
  confirmReset,
  deleteAccount,
  register,
  requestReset,
  signIn,
  signOut,
  updateProfile,
} from '../store/account/thunks';
import { useActions, type Actions } from './useStore';

const THUNKS = {
  register,
  signIn,
  requestReset,
  confirmReset,
  updateProfile,
  signOut,
  deleteAccount,
};

export const useAccountActions = (): Actions<typeof THUNKS> => useActions(THUNKS);
