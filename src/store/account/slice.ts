import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Practitioner } from '@semblante/domain';
import type { SignOutCause } from '../../types/failure';

export interface AccountState {
  status: 'starting' | 'signedOut' | 'signedIn';
  /** Whose records the rest of the state holds. */
  id: string | null;
  /** While signed in, null only until a profile that the device lost has been fetched again. */
  practitioner: Practitioner | null;
  signedOutBecause: SignOutCause | null;
}

const initialState: AccountState = {
  status: 'starting',
  id: null,
  practitioner: null,
  signedOutBecause: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<string>) {
      state.status = 'signedIn';
      state.id = payload;
      state.signedOutBecause = null;
    },
    signedOut(state, { payload }: PayloadAction<SignOutCause | null>) {
      state.status = 'signedOut';
      state.signedOutBecause = payload;
    },
    putPractitioner(state, { payload }: PayloadAction<Practitioner>) {
      state.practitioner = payload;
    },
  },
});

export const { signedIn, signedOut, putPractitioner } = accountSlice.actions;
