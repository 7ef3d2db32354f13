import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { request, type RequestOptions } from 'node:https';

interface Sending extends RequestOptions {
  ca: string;
  body?: string | FormData;
}

/** One verified request. Node's own `fetch` cannot be given a CA. */
export async function sendHttps(url: string, { body, ...options }: Sending) {
  const encoded = new Response(body);
  const bytes = body === undefined ? undefined : Buffer.from(await encoded.arrayBuffer());
  const outgoing = request(url, { agent: false, ...options });
  if (typeof body === 'object')
    outgoing.setHeader('Content-Type', encoded.headers.get('Content-Type')!);
  // A fault after the headers shows up where the body is read.
  outgoing.on('error', () => {}).end(bytes);
  const [response] = await once(outgoing, 'response');
  return response as IncomingMessage & { statusCode: number };
}
