import type { PatientFields, PatientRow } from '@semblante/domain';

/** A patient as screens show them: the server's record with the queued changes laid over it. */
export interface PatientView extends PatientRow {
  /** Null until the patient has been opened once with a connection. */
  details: Pick<PatientFields, 'sex' | 'phone' | 'notes'> | null;
  /** Some change of theirs has not reached the server. */
  waiting: boolean;
}
