import { fieldErrorsOf, LIMITS, type FieldError } from '@semblante/domain';
import type { ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';
import { isDatabaseOutage } from '../database/isDatabaseOutage';
import { HttpError } from './HttpError';

const FIELD_LIMITS: Partial<Record<FieldError, number>> = {
  name_too_short: LIMITS.nameMinLength,
  name_too_long: LIMITS.nameLength,
  text_too_long: LIMITS.notesLength,
  search_too_long: LIMITS.searchLength,
  page_too_large: LIMITS.pageSize,
  password_too_short: LIMITS.passwordMinLength,
  password_too_long: LIMITS.passwordBytes,
};

function invalidFields(error: ZodError): HttpError {
  const fields = fieldErrorsOf(error);
  const limits = Object.values(fields).flatMap(fault => FIELD_LIMITS[fault] ?? []);
  return new HttpError('invalid_request', { fields, limit: limits[0] });
}

function toHttpError(cause: unknown): HttpError {
  if (cause instanceof HttpError) return cause;
  if (cause instanceof ZodError) return invalidFields(cause);
  // Express's router throws URIError for a bad escape; its JSON parser exposes the client's faults.
  const { type, expose } = Object(cause) as { type?: string; expose?: boolean };
  if (type === 'entity.too.large') {
    return new HttpError('json_too_large', { limit: LIMITS.jsonBytes });
  }
  if (expose || cause instanceof URIError) return new HttpError('invalid_request');
  return new HttpError(isDatabaseOutage(cause) ? 'unavailable' : 'server_error', { cause });
}

export const replyWithError: ErrorRequestHandler = (cause, _req, res, _next) => {
  const error = toHttpError(cause);
  if (error.status >= 500) res.err = error;
  // Express's own handler would cut the connection too, and print the error's message.
  if (res.headersSent) res.destroy();
  else res.status(error.status).set(error.headers).json(error.reply);
};
