import { ERROR_STATUS, type ErrorCode, type ErrorReply, type FieldErrors } from '@semblante/domain';

interface Details {
  fields?: FieldErrors;
  limit?: number;
  cause?: unknown;
}

/** Thrown anywhere below a route, it becomes the reply. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly reply: ErrorReply;
  readonly headers: Record<string, string> = {};

  constructor(code: ErrorCode, { fields = {}, limit, cause }: Details = {}) {
    super(code, { cause });
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.reply = { error: { code, fields, limit } };
  }
}
