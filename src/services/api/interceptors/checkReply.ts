import { isCancel, type AxiosInstance, type AxiosResponse } from 'axios';
import { ApiError } from '../ApiError';
import { serverErrorIn } from '../serverError';

const DONE_WITHOUT_BODY = [202, 204];

function isWhatWasAsked({ status, data, config }: AxiosResponse<unknown>): boolean {
  if (!config.expects) return DONE_WITHOUT_BODY.includes(status) && data === '';
  const succeeded = status >= 200 && status < 300;
  return succeeded && typeof data === 'object' && data !== null && config.expects in data;
}

/**
 * Turns every failure into an `ApiError`. What our server did not write (a portal's page, a proxy's
 * refusal, a redirect) counts as no reply at all, so it never completes or drops queued work.
 */
export function checkReply(http: AxiosInstance): void {
  http.interceptors.response.use(
    response => {
      if (isWhatWasAsked(response)) return response;
      throw serverErrorIn(response) ?? new ApiError('connection_failed');
    },
    (error: unknown) => {
      if (error instanceof ApiError) throw error;
      // The cause is left behind: it can hold the token and the request's body.
      throw new ApiError(isCancel(error) ? 'cancelled' : 'connection_failed');
    },
  );
}
