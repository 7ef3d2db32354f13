import type { FieldErrors } from '@semblante/domain';
import type { FailureCode } from '../../types/failure';

export class ApiError extends Error {
  readonly code: FailureCode;
  /** Set only when our own server answered; a proxy's or a captive portal's page has none. */
  readonly status: number | null;
  readonly fields: FieldErrors;

  constructor(code: FailureCode, status: number | null = null, fields: FieldErrors = {}) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

export const failureCodeOf = (error: unknown): FailureCode =>
  error instanceof ApiError ? error.code : 'unexpected';
