import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createNodeFiles } from '../../support/nodeFiles';
import { sendNatively, type NativeRequest } from './nativeNetwork';

/**
 * The native half of react-native-blob-util 0.25, under the library's real JavaScript. The quirks
 * come from ReactNativeBlobUtilReq.java, …Body.java, …Request.mm and …ReqBuilder.mm.
 */
export const device = {
  platform: 'ios' as 'ios' | 'android',
  trustedCa: '',
  files: createNodeFiles(),
  freeBytes: Infinity,
  /** The event that carries the status and headers comes after the result. */
  lateEvents: false,
};

interface Options {
  path?: string;
  followRedirect?: boolean;
  timeout?: number;
}
interface Part {
  name: string;
  data: string;
  filename?: string;
  type?: string;
}
type Callback = (error: string | null, ...result: unknown[]) => void;

const BOUNDARY = 'ReactNativeBlobUtil-boundary';
const tasks = new Map<string, AbortController>();
const inStore = (path: string) => `file://${path}`.replace(device.files.uri(''), '');
const read = (path: string) => device.files.contents.get(inStore(path));

function encodeForm(parts: Part[]) {
  const chunks = parts.flatMap(({ name, data, filename, type = 'text/plain' }) => {
    const content = filename ? read(data.replace('ReactNativeBlobUtil-file://', '')) : data;
    if (!content && device.platform === 'ios') throw new Error('failed to create request body');
    const names = `name="${name}"${filename ? `; filename="${filename}"` : ''}`;
    const head = `Content-Disposition: form-data; ${names}\r\nContent-Type: ${type}`;
    return [`--${BOUNDARY}\r\n${head}\r\n\r\n`, content ?? '', '\r\n'];
  });
  return {
    body: Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map(chunk => Buffer.from(chunk))),
    headers: {
      'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
      ...(device.platform === 'ios' && { Expect: '100-continue' }),
    },
  };
}

async function exchange(options: Options, taskId: string, request: NativeRequest) {
  const onAndroid = device.platform === 'android';
  const response = await sendNatively(request).catch(error =>
    onAndroid ? sendNatively(request) : Promise.reject(error),
  );
  const info = { taskId, status: response.statusCode, headers: response.headers };
  if (!device.lateEvents) {
    DeviceEventEmitter.emit('ReactNativeBlobUtilState', onAndroid ? info : JSON.stringify(info));
  }
  const bytes = Buffer.concat(await response.toArray());
  const iosInfo = { status: info.status };
  if (!options.path) return ['utf8', bytes.toString(), onAndroid ? undefined : iosInfo];

  device.files.contents.set(inStore(options.path), bytes.subarray(0, device.freeBytes));
  if (onAndroid && bytes.length > device.freeBytes) throw new Error('Download interrupted.');
  return ['path', options.path, onAndroid ? info : iosInfo];
}

async function fetchBlob(
  options: Options,
  taskId: string,
  method: string,
  url: string,
  headers: Record<string, string>,
  content: string | Part[] | undefined,
  callback: Callback,
) {
  const task = new AbortController();
  tasks.set(taskId, task);
  try {
    const encoded = Array.isArray(content) ? encodeForm(content) : { body: content, headers: {} };
    const result = await exchange(options, taskId, {
      method,
      url,
      headers: { ...headers, ...encoded.headers },
      body: ['POST', 'PUT', 'PATCH'].includes(method) ? encoded.body : undefined,
      followRedirect: options.followRedirect ?? true,
      idleMs: options.timeout ?? 60_000,
      ca: device.trustedCa,
      signal: task.signal,
    });
    callback(null, ...result);
  } catch (error) {
    callback(String(error));
  }
}

NativeModules.ReactNativeBlobUtil = {
  fetchBlob: jest.fn(fetchBlob),
  fetchBlobForm: fetchBlob,
  cancelRequest: (taskId: string) => tasks.get(taskId)?.abort(),
  readFile: async (path: string) => Buffer.from(read(path)!).toString(),
  stat: (path: string, callback: Callback) => callback(null, { size: `${read(path)?.length}` }),
  getConstants: () => ({}),
  addListener: () => {},
  removeListeners: () => {},
};
