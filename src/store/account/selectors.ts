import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { AccountChanges, Practitioner } from '@semblante/domain';
import { selectQueued } from '../queue/selectors';
import { ACCOUNT_LANE } from '../queue/slice';
import type { RootState } from '../state';
import type { AccountState } from './slice';

export type AccountView = Omit<AccountState, 'id'>;

const edited = weakMapMemoize(
  (practitioner: Practitioner, fields: AccountChanges): Practitioner => ({
    ...practitioner,
    ...fields,
  }),
);

/** The server's record with the queued changes laid over it. */
export function selectPractitioner(state: RootState): Practitioner | null {
  const { practitioner } = state.account;
  const changes = selectQueued(state, ACCOUNT_LANE, 'updateAccount');
  return practitioner && changes.reduce((shown, { fields }) => edited(shown, fields), practitioner);
}

export const selectAccount = createSelector(
  [
    (state: RootState) => state.account.status,
    selectPractitioner,
    (state: RootState) => state.account.signedOutBecause,
  ],
  (status, practitioner, signedOutBecause): AccountView => ({
    status,
    practitioner,
    signedOutBecause,
  }),
);
