import { fieldErrorsOf } from '@semblante/domain';
import type { z } from 'zod';
import { ApiError } from '../services/api/ApiError';
import type { Services } from '../services/Services';

const PASSING_STATUSES = [401, 408, 429];

/** Our own server said no, and would say so again. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status !== null &&
  error.status >= 400 &&
  error.status < 500 &&
  !PASSING_STATUSES.includes(error.status);

/** Our own server said that it has no such record. */
export const isMissing = (error: unknown): boolean =>
  isRefusal(error) && (error.code === 'not_found' || error.code === 'gone');

/** An `ApiError` is part of life on a phone. Anything else is a fault in the app. */
export function reportUnexpected({ crashReports }: Services, error: unknown): void {
  if (!(error instanceof ApiError)) crashReports.report(error);
}

/** For `catch`, on a call to the device's storage, files or keychain. */
export function storageFailed(): never {
  throw new ApiError('storage_failed');
}

/** Input as the server will store it, so that nothing is queued only to be refused later. */
export function checked<Fields extends object>(schema: z.ZodType<Fields>, input: Fields): Fields {
  const given = Object.entries(input).filter(([, value]) => value !== undefined);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) throw new ApiError('invalid_request', null, fieldErrorsOf(error));
  return data;
}
