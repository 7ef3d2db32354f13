import { ERROR_STATUS, fieldErrorsOf, type ErrorCode, type FieldErrors } from '@semblante/domain';
import type { z } from 'zod';
import { ApiError } from '../../../src/services/api/ApiError';

export function createServerError(code: ErrorCode, fields?: FieldErrors) {
  return new ApiError(code, ERROR_STATUS[code], fields);
}

export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown) {
  const { data, error } = schema.safeParse(input);
  if (error) throw createServerError('invalid_request', fieldErrorsOf(error));
  return data;
}
