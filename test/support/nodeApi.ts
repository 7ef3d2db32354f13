import { Agent } from 'node:https';
import { buffer } from 'node:stream/consumers';
import { createAdapter } from '../../src/services/api/adapters/createAdapter';
import { createApiClient } from '../../src/services/api/createApiClient';
import { createNodeFiles, type NodeFiles } from './nodeFiles';
import { sendHttps } from './sendHttps';

/** The app's real API client over Node's TLS. A stack is such a server: `createNodeApi(stack)`. */
export function createNodeApi(
  { origin, ca }: { origin: string; ca: string },
  files: NodeFiles = createNodeFiles(),
) {
  const agent = new Agent({ keepAlive: true });

  function form(photo: string, json = '') {
    const parts = new FormData();
    parts.append('request', json);
    parts.append(
      'photo',
      new Blob([files.contents.get(photo)!], { type: 'image/jpeg' }),
      'photo.jpg',
    );
    return parts;
  }

  const adapter = createAdapter(files, async ({ url, json, photo, saveTo, ...options }) => {
    const body = photo ? form(photo, json) : json;
    const signal = options.signal as AbortSignal;
    const response = await sendHttps(url, { ...options, signal, agent, ca, body });
    const bytes = await buffer(response);
    const reply = {
      status: response.statusCode,
      headers: { ...response.headers } as Record<string, string>,
    };
    if (!saveTo || reply.status !== 200) return { ...reply, text: bytes.toString() };
    files.contents.set(saveTo, bytes);
    return { ...reply, savedBytes: bytes.length };
  });

  return { api: createApiClient({ baseUrl: origin, adapter }), files };
}
