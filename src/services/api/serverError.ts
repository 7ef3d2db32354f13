import { ERROR_STATUS, toFieldError, type ErrorCode } from '@semblante/domain';
import type { AxiosResponse } from 'axios';
import { z } from 'zod';
import { ApiError } from './ApiError';

const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    fields: z.record(z.string(), z.string().transform(toFieldError)),
  }),
});

const isKnown = (code: string): code is ErrorCode => Object.keys(ERROR_STATUS).includes(code);

/** The refusal in a reply, if our own server wrote one. A proxy's 401 or 403 is not ours. */
export function serverErrorIn({ status, data }: AxiosResponse<unknown>): ApiError | null {
  const reply = status >= 400 ? errorReplySchema.safeParse(data).data : undefined;
  if (!reply) return null;
  const { code, fields } = reply.error;
  // A server newer than this app may have a word that the app cannot translate.
  if (!isKnown(code)) return new ApiError('unexpected', status, fields);
  return ERROR_STATUS[code] === status ? new ApiError(code, status, fields) : null;
}
