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
