import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import type { TokenKeeper } from './createTokenKeeper';
import { DEADLINE_MS, withDeadline } from './deadline';
import { checkReply } from './interceptors/checkReply';
import { guardOrigin } from './interceptors/guardOrigin';
import { refreshOnce } from './interceptors/refreshOnce';
import { sendToken } from './interceptors/sendToken';

interface HttpOptions {
  origin: string;
  adapter: AxiosAdapter;
  /** Cancels every request, present and future. */
  signal?: AbortSignal;
  keeper?: TokenKeeper;
}

/** The only way out of the app: JSON, uploads and downloads all pass these interceptors. */
export function createHttp({ origin, adapter, signal, keeper }: HttpOptions): AxiosInstance {
  const http = axios.create({ adapter: withDeadline(adapter), timeout: DEADLINE_MS.json, signal });
  guardOrigin(http, origin);
  if (keeper) {
    sendToken(http, keeper);
    refreshOnce(http, keeper);
  }
  checkReply(http);
  return http;
}

export const bodyOf = async <Body>(reply: Promise<{ data: Body }>): Promise<Body> =>
  (await reply).data;

export async function done(reply: Promise<unknown>): Promise<void> {
  await reply;
}
