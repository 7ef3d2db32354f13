import type { FailureCode } from '../../types/failure';
import { notify } from '../notices/plans';
import { selectPatient } from '../patients/selectors';
import type { Plan } from '../plan';
import { rowsOf } from '../table';
import type { Scope } from '../Workspace';
import { dropChanges, putChanges, type Change, type Intent } from './slice';

export const enqueueChange =
  ({ services }: Scope, patientId: string, intent: Intent): Plan =>
  ({ queue }) => {
    const maxPosition = Math.max(0, ...rowsOf(queue).map(change => change.position));
    // The timestamp also orders this change after stored changes that this launch could not read.
    const position = Math.max(maxPosition + 1, Date.now());
    return putChanges([{ ...intent, id: services.newId(), patientId, position }]);
  };

export const isDeletion = ({ kind }: Change): boolean =>
  kind === 'deletePatient' || kind === 'deleteSession';

/** Takes changes out of the queue unsent, and says so. A save's photos stay, as a draft. */
export const giveUp = (changes: Change[], code: FailureCode): Plan => [
  changes.map(change => notify(change, change.kind, code)),
  dropChanges(changes.map(({ id }) => id)),
];

export const cancelUploadsWithoutConsent: Plan = state =>
  giveUp(
    rowsOf(state.queue).filter(
      ({ kind, patientId }) =>
        kind === 'saveSession' && selectPatient(state, patientId)?.imageConsentAt === null,
    ),
    'consent_required',
  );
