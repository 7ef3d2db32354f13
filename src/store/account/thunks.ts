import {
  CONSENT_VERSION,
  profileSchema,
  type Credentials,
  type NewAccount,
  type Profile,
  type ResetConfirmation,
  type ResetRequest,
  type SignedIn,
} from '@semblante/domain';
import noop from 'lodash-es/noop';
import { ApiError, failureCodeOf } from '../../services/api/ApiError';
import { checked, reportUnexpected, storageFailed } from '../failures';
import { enqueueChange } from '../queue/plans';
import { ACCOUNT_LANE } from '../queue/slice';
import { selectLanguage, selectLocale } from '../settings/slice';
import { restoreChoices, storeChoices } from '../settings/thunks';
import { finishWipes } from '../storage/wipe';
import { workspaceThunk, type Thunk } from '../thunk';
import { leaveAccount, openWorkspace } from './lifecycle';
import { signedOut } from './slice';

type Task = Thunk<Promise<void>>;

/** Needs no network. If the device cannot be read, it ends signed out with nothing removed. */
export const launch =
  (): Task =>
  (dispatch, _getState, { services, inTurn }) =>
    inTurn(async () => {
      try {
        const choices = dispatch(restoreChoices()).catch(services.crashReports.report);
        await Promise.all([choices, finishWipes(services)]);
        const tokens = await services.tokens.read();
        if (tokens) await dispatch(openWorkspace(tokens));
        else dispatch(signedOut(null));
      } catch (error) {
        services.crashReports.report(error);
        dispatch(signedOut(null));
      }
    });

const enter =
  ({ practitioner, accessToken, refreshToken }: SignedIn): Task =>
  (dispatch, getState, extra) =>
    extra.inTurn(async () => {
      const { services, workspace } = extra;
      if (workspace?.accountId === practitioner.id) return;
      // A slow reply must not replace whoever has signed in since.
      if (workspace) throw new ApiError('cancelled');
      const tokens = { practitionerId: practitioner.id, accessToken, refreshToken };
      await finishWipes(services).catch(storageFailed);
      if (getState().settings.choices.locale === null && practitioner.locale !== 'system') {
        await dispatch(storeChoices({ locale: practitioner.locale }));
      }
      await services.tokens.write(tokens).catch(storageFailed);
      await dispatch(openWorkspace(tokens, practitioner));
    });

export const register =
  (account: NewAccount): Task =>
  async (dispatch, getState, { services }) => {
    const reply = await services.api.register({
      ...account,
      locale: selectLocale(getState()),
      language: selectLanguage(getState()),
      lgpdConsentVersion: CONSENT_VERSION,
    });
    await dispatch(enter(reply));
  };

export const signIn =
  ({ email, password }: Credentials): Task =>
  async (dispatch, _getState, { services }) =>
    dispatch(enter(await services.api.login({ email, password })));

export const requestReset =
  (request: ResetRequest): Task =>
  (_dispatch, _getState, { services }) =>
    services.api.requestPasswordReset(request);

export const confirmReset =
  (confirmation: ResetConfirmation): Task =>
  async (dispatch, _getState, { services }) => {
    await services.api.confirmPasswordReset(confirmation);
    await dispatch(signIn(confirmation));
  };

export const updateProfile = workspaceThunk(async (workspace, changes: Partial<Profile>) => {
  const fields = checked(profileSchema.partial(), changes);
  if (Object.keys(fields).length === 0) return;
  await workspace.journal.commit(
    enqueueChange(workspace, ACCOUNT_LANE, { kind: 'updateAccount', fields }),
  );
});

/** Wipes the account from the device, unsynced work included. It works offline too. */
export const signOut = (): Task => (dispatch, _getState, extra) =>
  extra.inTurn(async () => {
    const { services, workspace } = extra;
    if (!workspace) return;
    const tokens = await services.tokens.read().catch(storageFailed);
    await dispatch(leaveAccount(workspace.accountId, null));
    if (!tokens) return;
    services.api.logout(tokens.refreshToken).catch(error => reportUnexpected(services, error));
  });

export const deleteAccount =
  (password: string): Task =>
  async (dispatch, getState, { services, workspace, inTurn }) => {
    if (!workspace) throw new ApiError('cancelled');
    const { email } = getState().account.practitioner ?? (await workspace.api.getAccount());
    try {
      const tokens = await services.api.login({ email, password });
      // On a client of its own: the workspace's closes as soon as any reply tells of the deletion.
      await services.api
        .forAccount({ tokens, onRefreshed: noop, onRejected: noop })
        .deleteAccount();
    } catch (error) {
      // If only the reply was lost, the next sync learns of the deletion and wipes the device.
      void workspace.feed.pull();
      if (failureCodeOf(error) !== 'account_deleted') throw error;
    }
    await inTurn(() => dispatch(leaveAccount(workspace.accountId, null)));
  };
