import type { AxiosAdapter } from 'axios';
import { DeviceEventEmitter } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileStore } from '../../files/FileStore';
import { ApiError } from '../ApiError';
import { DEADLINE_MS } from '../deadline';
import { createAdapter } from './createAdapter';

// Longer than any deadline of ours, because Android answers its own timeout by sending again.
const NATIVE_IDLE_MS = 2 * DEADLINE_MS.generation;

/** Sends through blob-util, because React Native's own fetch and XHR follow every redirect. */
export function createPhoneAdapter(files: FileStore): AxiosAdapter {
  const onDisk = (file: string): string => files.uri(file).replace(/^file:\/\//, '');
  const form = (photo: string, json?: string): object[] => [
    { name: 'request', data: json },
    {
      name: 'photo',
      filename: 'photo.jpg',
      type: 'image/jpeg',
      data: BlobUtil.wrap(onDisk(photo)),
    },
  ];

  return createAdapter(files, async ({ method, url, headers, json, photo, saveTo, signal }) => {
    if (signal?.aborted) throw new ApiError('cancelled');
    const path = saveTo && onDisk(saveTo);
    const task = BlobUtil.config({
      followRedirect: false,
      timeout: NATIVE_IDLE_MS,
      ...(path && { path }),
    }).fetch(method, url, headers, photo ? form(photo, json) : json);
    signal?.addEventListener?.('abort', () => task.cancel());
    // blob-util never removes this listener, which would keep every request and reply in memory.
    DeviceEventEmitter.removeAllListeners('ReactNativeBlobUtilProgress');

    const response = await task;
    const reply = { status: response.info().status, headers: response.info().headers };
    if (!path) return { ...reply, text: await response.text() };
    // With a path, the body goes there whatever the status.
    if (reply.status !== 200) return { ...reply, text: await BlobUtil.fs.readFile(path, 'utf8') };
    return { ...reply, savedBytes: Number((await BlobUtil.fs.stat(path)).size) };
  });
}
