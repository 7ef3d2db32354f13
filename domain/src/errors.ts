/** Every error the API answers with, and its HTTP status. The app translates the code. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_code: 400,
  image_empty: 400,
  image_unreadable: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  account_deleted: 401,
  forbidden: 403,
  consent_required: 403,
  not_found: 404,
  email_taken: 409,
  session_saved: 409,
  conflict: 409,
  gone: 410,
  json_too_large: 413,
  image_too_large: 413,
  image_too_many_pixels: 413,
  image_unsupported: 415,
  generation_refused: 422,
  generation_limit: 429,
  rate_limited: 429,
  server_error: 500,
  generation_failed: 502,
  unavailable: 503,
  generation_timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const FIELD_ERRORS = [
  'invalid',
  'required',
  'name_too_short',
  'name_too_long',
  'text_too_long',
  'search_too_long',
  'page_too_large',
  'email_invalid',
  'email_taken',
  'password_too_short',
  'password_too_long',
  'credentials_wrong',
  'code_invalid',
  'date_invalid',
  'date_in_future',
  'procedure_not_offered',
] as const;
export type FieldError = (typeof FIELD_ERRORS)[number];
export type FieldErrors = Record<string, FieldError>;

export interface ErrorReply {
  /** `limit` is the number that was exceeded, when the error is about one. */
  error: { code: ErrorCode; fields: FieldErrors; limit?: number };
}
