import type { Thunk } from '../thunk';
import { nextRound, putOnline } from './slice';

/** Sends what is queued, takes in what other devices did, and reloads what is on screen. */
export const syncNow =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { workspace }) => {
    if (!workspace) return;
    dispatch(nextRound());
    workspace.outbox.sendAll();
    await workspace.feed.pull();
  };

export const connectivityChanged =
  (online: boolean): Thunk<void> =>
  (dispatch, getState) => {
    if (online === getState().sync.online) return;
    dispatch(putOnline(online));
    if (online) void dispatch(syncNow());
  };
