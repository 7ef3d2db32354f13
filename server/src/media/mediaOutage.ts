import { HttpError } from '../http/HttpError';

export function mediaOutage(cause: unknown): never {
  throw new HttpError('unavailable', { cause });
}
