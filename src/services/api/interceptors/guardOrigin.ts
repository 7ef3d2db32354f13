import type { AxiosInstance } from 'axios';
import { ApiError } from '../ApiError';

// One slash, then only characters that every URL parser reads alike: no "\", "@" or space.
const PLAIN_PATH = /^\/(?!\/)[\w\-.~/%?=&+:,$]*$/;

/** Lets a request out only to our own https origin, whoever supplied its address. */
export function guardOrigin(http: AxiosInstance, origin: string): void {
  http.interceptors.request.use(config => {
    const { url = '' } = config;
    const path = url.startsWith(`${origin}/`) ? url.slice(origin.length) : url;
    if (!PLAIN_PATH.test(path)) throw new ApiError('insecure_url');
    config.url = origin + path;
    return config;
  });
}
