import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { ApiError } from '../services/api/ApiError';
import type { Services } from '../services/Services';
import type { RootState } from './state';
import type { InTurn } from './turns';
import type { Workspace } from './Workspace';

/** The extra argument of every thunk. */
export interface Extra {
  services: Services;
  workspace: Workspace | null;
  /** Orders what concerns the whole device: launch, signing in and out, tokens and settings. */
  inTurn: InTurn;
}

export type Thunk<Result> = ThunkAction<Result, RootState, Extra, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;

/** Makes a thunk that stays with the practitioner who was signed in when it was dispatched. */
export const workspaceThunk =
  <Args extends unknown[], Result>(
    work: (workspace: Workspace, ...args: Args) => Promise<Result>,
  ) =>
  (...args: Args): Thunk<Promise<Result>> =>
  async (_dispatch, _getState, { workspace }) => {
    if (!workspace) throw new ApiError('cancelled');
    return work(workspace, ...args);
  };
