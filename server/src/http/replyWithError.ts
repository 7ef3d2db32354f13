import { fieldErrorsOf, LIMITS, type FieldError } from '@semblante/domain';
import type { ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';
import { isDatabaseOutage } from '../database/isDatabaseOutage';
import { HttpError } from './HttpError';
import { createJsonTooLargeError } from './requestBody';

const FIELD_LIMITS: Partial<Record<FieldError, number>> = {
  name_too_short: LIMITS.nameMinLength,
  name_too_long: LIMITS.nameLength,
  text_too_long: LIMITS.notesLength,
  search_too_long: LIMITS.searchLength,
  page_too_large: LIMITS.pageSize,
  password_too_short: LIMITS.passwordMinLength,
  password_too_long: LIMITS.passwordBytes,
};

const MAX_REPORTED_ISSUES = 20;

function createValidationError({ issues }: ZodError): HttpError {
  const fields = fieldErrorsOf(new ZodError(issues.slice(0, MAX_REPORTED_ISSUES)));
  const limits = Object.values(fields).flatMap(fieldError => FIELD_LIMITS[fieldError] ?? []);
  return new HttpError('invalid_request', { fields, limit: limits[0] });
}

function toHttpError(cause: unknown): HttpError {
  if (cause instanceof HttpError) return cause;
  if (cause instanceof ZodError) return createValidationError(cause);
  // body-parser sets `expose` on client errors; the router throws URIError for a malformed path.
  const { type, expose } = Object(cause) as { type?: string; expose?: boolean };
  if (type === 'entity.too.large') return createJsonTooLargeError();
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
