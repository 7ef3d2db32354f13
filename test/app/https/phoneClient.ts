import { device } from './nativeBlobUtil';
import { createAuthority, type Authority } from '../../../dev/tls';
import { createPhoneAdapter } from '../../../src/services/api/adapters/phoneAdapter';
import { ApiError } from '../../../src/services/api/ApiError';
import { createApiClient } from '../../../src/services/api/createApiClient';
import { json, startEndpoint, type Answer } from '../../support/loopback';
import { createNodeFiles } from '../../support/nodeFiles';

export const PLATFORMS = ['ios', 'android'] as const;
export const PHOTO = Buffer.from([0xff, 0xd8, 0xff, 0x00, 0x80, 0x0d, 0x0a, 0xff, 0xd9]);
export const CAPTURE = {
  id: 'c1',
  angle: 'frontal',
  yawDeg: 1,
  faceBox: null,
  contours: null,
} as const;
export const PROJECTION = {
  id: 'g1',
  patientId: 'p1',
  selections: [],
  faceBox: null,
  contours: null,
};
export const NO_CONNECTION = { code: 'connection_failed', status: null };

export let authority: Authority;
beforeAll(async () => {
  authority = await createAuthority();
});

export const refusal = (status: number, code: string, fields = {}) =>
  json(status, { error: { code, fields } });

/** The client as the phone builds it, signed in, with one photo on its disk. */
export function phoneClient(platform: typeof device.platform, baseUrl: string) {
  const files = createNodeFiles();
  files.contents.set('drafts/frontal.jpg', PHOTO);
  Object.assign(device, {
    platform,
    files,
    trustedCa: authority.ca,
    freeBytes: Infinity,
    lateEvents: false,
  });

  const api = createApiClient({ baseUrl, adapter: createPhoneAdapter(files) });
  const access = {
    tokens: { accessToken: 'access-1', refreshToken: 'refresh-1' },
    onRefreshed: jest.fn(),
    onRejected: jest.fn(),
  };
  const account = api.forAccount(access);
  return {
    api,
    account,
    access,
    files,
    newFiles: () => [...files.contents.keys()].filter(path => path !== 'drafts/frontal.jpg'),
    /** One request of each kind that the app makes. */
    everyKind: () => [
      api.login({ email: 'dra@example.com', password: 'a long password' }),
      account.listPatients({ q: 'Ana' }),
      account.createPatient({ id: 'p1', name: 'Ana Souza' }),
      account.deletePatient('p1'),
      account.uploadCapture('s1', CAPTURE, 'drafts/frontal.jpg'),
      account.download('/pictures/1', 'cache/1.jpg'),
    ],
  };
}

/** That client, and a trusted server at its address that answers as told. */
export async function phoneAndServer(platform: typeof device.platform, reply?: Answer) {
  const server = await startEndpoint(await authority.issue(), reply);
  return { ...server, ...phoneClient(platform, server.origin) };
}

export async function expectAllToFail(calls: Promise<unknown>[], failure: object) {
  for (const outcome of await Promise.all(calls.map(call => call.catch(error => error)))) {
    expect(outcome).toBeInstanceOf(ApiError);
    expect({ ...outcome }).toMatchObject(failure);
  }
}
