import { LIMITS } from '@semblante/domain';
import type { AxiosAdapter } from 'axios';
import { ApiError } from './ApiError';

const PICTURE_MS = 90_000;

export const DEADLINE_MS = {
  json: 20_000,
  picture: PICTURE_MS,
  /** The photo goes up first, and only then does the server's own limit start. */
  generation: PICTURE_MS + LIMITS.generationMs,
};

/**
 * Makes `timeout` a limit on the whole exchange. The phones' own limits count only silence, and
 * Android has none at all for a download.
 */
export function withDeadline(adapter: AxiosAdapter): AxiosAdapter {
  return async config => {
    const exchange = new AbortController();
    const abort = (): void => exchange.abort();
    const timer = setTimeout(abort, config.timeout);
    config.signal?.addEventListener?.('abort', abort);
    try {
      return { ...(await adapter({ ...config, signal: exchange.signal })), config };
    } catch (error) {
      // When the caller's own signal was the cause, axios reports a cancellation instead.
      throw exchange.signal.aborted ? new ApiError('timeout') : error;
    } finally {
      clearTimeout(timer);
      config.signal?.removeEventListener?.('abort', abort);
    }
  };
}
