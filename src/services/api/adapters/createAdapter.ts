import axios, { AxiosHeaders, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { FileStore } from '../../files/FileStore';
import { ApiError } from '../ApiError';
import { createDownloader } from './createDownloader';
import type { Outgoing, Transport } from './Transport';

function outgoing(config: InternalAxiosRequestConfig<string>): Outgoing {
  const headers = new AxiosHeaders(config.headers);
  // A form's type names its boundary, which only the transport knows.
  if (config.uploadFrom) headers.delete('Content-Type');
  return {
    method: config.method?.toUpperCase() as Outgoing['method'],
    url: axios.getUri({ url: config.url, params: config.params }),
    headers: { ...headers.toJSON(true) },
    json: config.data,
    photo: config.uploadFrom,
    signal: config.signal,
  };
}

/** The part of an axios adapter that is the same on every platform. */
export function createAdapter(files: FileStore, transport: Transport): AxiosAdapter {
  const download = createDownloader(files, transport);

  return async config => {
    const request = outgoing(config);
    // Android would send a missing file as an empty part, without a word.
    if (request.photo && !(await files.exists(request.photo))) throw new ApiError('file_missing');

    const { downloadTo } = config;
    const reply = await (downloadTo ? download(request, downloadTo) : transport(request));
    const data = reply.savedBytes ? { savedAs: downloadTo } : reply.text;
    return { status: reply.status, statusText: '', headers: reply.headers, data, config };
  };
}
