import type { Practitioner } from '@semblante/domain';
import isEqual from 'lodash-es/isEqual';
import type { Plan } from '../plan';
import { enqueueChange } from '../queue/plans';
import { ACCOUNT_LANE } from '../queue/slice';
import { selectLanguage, selectLocale } from '../settings/slice';
import type { Scope } from '../Workspace';
import { selectPractitioner } from './selectors';
import { putPractitioner } from './slice';

export const receivePractitioner =
  ({ freshness }: Scope, practitioner: Practitioner): Plan =>
  ({ account }) => {
    freshness.markUpdated(practitioner.id);
    return isEqual(practitioner, account.practitioner) ? [] : putPractitioner(practitioner);
  };

/** The server writes mail and watermarks in the language that the app was last used in. */
export const tellLanguage =
  (scope: Scope): Plan =>
  state => {
    const told = selectPractitioner(state);
    const fields = { locale: selectLocale(state), language: selectLanguage(state) };
    if (!told || (told.locale === fields.locale && told.language === fields.language)) return [];
    return enqueueChange(scope, ACCOUNT_LANE, { kind: 'updateAccount', fields });
  };
