import type { FailureCode, Notice } from '../../types/failure';
import { selectPatient } from '../patients/selectors';
import type { Plan } from '../plan';
import { putNotices } from './slice';

/** Tells the user that a piece of work, a change or a draft, will not reach the server. */
export const notify =
  (work: { id: string; patientId: string }, change: Notice['change'], code: FailureCode): Plan =>
  state => {
    const { id, patientId } = work;
    const patient = selectPatient(state, patientId) ?? state.patients[patientId];
    return putNotices([{ id, patientId, change, code, patientName: patient?.name ?? '' }]);
  };
