import type { Practitioner } from '@semblante/domain';
import type { StoredTokens } from '../../services/tokens/TokenVault';
import type { SignOutCause } from '../../types/failure';
import { resumeGenerations } from '../drafts/generate';
import { reportUnexpected } from '../failures';
import { createImageCache } from '../pictures/imageCache';
import { createOutbox } from '../queue/outbox';
import { openJournal } from '../storage/journal';
import { restoreAccount } from '../storage/restore';
import { wipeAccount } from '../storage/wipe';
import { createFeed } from '../sync/feed';
import { trackFreshness } from '../sync/freshness';
import type { Extra, Thunk } from '../thunk';
import type { Scope, Workspace } from '../Workspace';
import { receivePractitioner } from './plans';
import { signedIn, signedOut } from './slice';

/** Ends the requests, timers and writes of whoever is signed in, leaving all that is stored. */
export async function closeWorkspace(extra: Extra): Promise<void> {
  const { workspace } = extra;
  if (!workspace) return;
  extra.workspace = null;
  const written = workspace.journal.close();
  workspace.api.close();
  workspace.feed.stop();
  workspace.outbox.stop();
  await written;
}

/** A refused token leaves the account's work on the device for its next sign-in. */
export const leaveAccount =
  (accountId: string, because: SignOutCause | null): Thunk<Promise<void>> =>
  async (dispatch, _getState, extra) => {
    const { services } = extra;
    const isCurrent = extra.workspace?.accountId === accountId;
    if (isCurrent) await closeWorkspace(extra);
    const leaving =
      because === 'invalid_refresh_token'
        ? services.tokens.clear()
        : wipeAccount(services, accountId);
    await leaving.catch(services.crashReports.report);
    if (isCurrent) dispatch(signedOut(because));
  };

const openScope =
  ({ practitionerId, ...tokens }: StoredTokens): Thunk<Scope> =>
  (dispatch, getState, { services, inTurn }) => {
    const journal = openJournal(practitionerId, { dispatch, getState }, services);
    const unlessClosed = (task: () => Promise<void>): void => {
      inTurn(async () => journal.isOpen() && task()).catch(error =>
        reportUnexpected(services, error),
      );
    };
    const api = services.api.forAccount({
      tokens,
      onRefreshed: fresh => unlessClosed(() => services.tokens.write({ ...fresh, practitionerId })),
      onRejected: because => unlessClosed(() => dispatch(leaveAccount(practitionerId, because))),
    });
    return { accountId: practitionerId, services, api, journal, freshness: trackFreshness() };
  };

/** Restores the stored state of `tokens.practitionerId`, then starts syncing it. */
export const openWorkspace =
  (tokens: StoredTokens, practitioner?: Practitioner): Thunk<Promise<void>> =>
  async (dispatch, _getState, extra) => {
    const scope = dispatch(openScope(tokens));
    await restoreAccount(scope);
    if (practitioner) await scope.journal.absorb(receivePractitioner(scope, practitioner));

    const feed = createFeed(scope);
    const workspace: Workspace = {
      ...scope,
      imageCache: createImageCache(scope),
      feed,
      outbox: createOutbox(scope, feed),
      generations: new Map(),
    };
    extra.workspace = workspace;
    dispatch(signedIn(scope.accountId));

    void feed.pull();
    workspace.outbox.sendAll();
    workspace.imageCache.deleteOrphans();
    resumeGenerations(workspace);
  };
