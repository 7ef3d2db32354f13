import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';

export interface NativeRequest extends https.RequestOptions {
  url: string;
  body?: string | Buffer;
  followRedirect: boolean;
  idleMs: number;
}

/**
 * A phone's network stack with no cleartext policy: it verifies certificates, but goes wherever it
 * is sent, http included. So what the tests see refused, the app's own code refused.
 */
export async function sendNatively(request: NativeRequest): Promise<IncomingMessage> {
  const { url, body, followRedirect, idleMs, ...options } = request;
  const scheme = url.startsWith('https:') ? https : http;
  const outgoing = scheme.request(url, { ...options, agent: false });
  const idle = setTimeout(() => outgoing.destroy(new Error('The request timed out.')), idleMs);
  outgoing.on('error', () => {}).end(body);
  const [response] = await once(outgoing, 'response').finally(() => clearTimeout(idle));
  const { location } = response.headers;
  return location && followRedirect ? sendNatively({ ...request, url: location }) : response;
}
