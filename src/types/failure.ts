import type { ErrorCode } from '@semblante/domain';

/** Why something failed: the server's word for it, or the device's own. Each has a translation. */
export type FailureCode =
  | ErrorCode
  | 'offline'
  | 'connection_failed'
  | 'timeout'
  | 'insecure_url'
  | 'cancelled'
  | 'file_missing'
  | 'storage_failed'
  | 'unexpected';

export type LoadStatus = 'loading' | 'ready' | 'failed';

type ChangeKind =
  | 'createPatient'
  | 'updatePatient'
  | 'deletePatient'
  | 'saveSession'
  | 'deleteSession'
  | 'updateAccount';

/** Tells of work that will not reach the server. It stays until it is dismissed. */
export interface Notice {
  id: string;
  /** `unreadable` is a draft or a queued change that was found damaged in the device's storage. */
  change: ChangeKind | 'unreadable';
  patientId: string;
  /** Empty when it concerns no patient. */
  patientName: string;
  code: FailureCode;
}

/** Why the app signed out by itself. */
export type SignOutCause = Extract<ErrorCode, 'invalid_refresh_token' | 'account_deleted'>;
