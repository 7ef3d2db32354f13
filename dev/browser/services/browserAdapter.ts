import type { AxiosAdapter } from 'axios';
import { createAdapter } from '../../../src/services/api/adapters/createAdapter';
import type { BrowserFiles } from './browserFiles';

export function createBrowserAdapter(files: BrowserFiles): AxiosAdapter {
  function form(photo: string, json = ''): FormData {
    const parts = new FormData();
    parts.append('request', json);
    parts.append('photo', files.read(photo) ?? new Blob(), 'photo.jpg');
    return parts;
  }

  return createAdapter(files, async ({ method, url, headers, json, photo, saveTo, signal }) => {
    const response = await fetch(url, {
      method,
      headers,
      body: photo ? form(photo, json) : json,
      signal: signal as AbortSignal,
      redirect: 'error',
      credentials: 'omit',
    });
    const reply = { status: response.status, headers: Object.fromEntries(response.headers) };
    if (!saveTo || reply.status !== 200) return { ...reply, text: await response.text() };

    const picture = await response.blob();
    await files.write(saveTo, picture);
    return { ...reply, savedBytes: picture.size };
  });
}
