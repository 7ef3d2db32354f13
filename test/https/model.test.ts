import { createAuthority, type Authority } from '../../dev/tls';
import { createImageEditsModel } from '../../server/src/projections/imageEditsModel';
import { json, redirect, startEndpoint, startWiretap } from '../support/loopback';
import { UNTRUSTED_PEERS } from '../support/untrustedPeers';

const edited = json(200, { data: [{ b64_json: Buffer.from('the edit').toString('base64') }] });

let authority: Authority;
beforeAll(async () => {
  authority = await createAuthority();
});
afterEach(() => jest.restoreAllMocks());

const editAt = async (url: string) =>
  createImageEditsModel({ url, name: 'model', apiKey: 'the key', ca: authority.ca }).edit({
    picture: Buffer.from('the face'),
    face: { width: 8, height: 8, faceBox: null, contours: null },
    choices: [],
    prompt: 'the prompt',
    seed: 1,
    signal: new AbortController().signal,
  });

it('reaches a model under a private CA with nothing readable on the wire', async () => {
  const model = await startEndpoint(await authority.issue(), edited);
  const wire = await startWiretap(model.port);

  expect(String(await editAt(`https://127.0.0.1:${wire.port}`))).toBe('the edit');

  expect(String(model.received[0].body)).toMatch('the face');
  expect(wire.seen()).not.toMatch(/the (face|key|prompt)/);
});

it('refuses an http address', async () => {
  const model = await startEndpoint(null, edited);

  await expect(editAt(model.origin)).rejects.toThrow(/https/);
  expect(model.sockets).toHaveLength(0);
});

it.each(UNTRUSTED_PEERS)('sends no face to a model with %s', async (_fault, tls) => {
  const model = await startEndpoint(await tls(authority), edited);

  await expect(editAt(model.origin)).rejects.toThrow();

  expect(model.sockets).toHaveLength(1);
  expect(model.received).toEqual([]);
});

it('follows no redirect to http', async () => {
  const elsewhere = await startEndpoint(null, edited);
  const model = await startEndpoint(await authority.issue(), redirect(307, elsewhere.origin));

  await expect(editAt(model.origin)).rejects.toThrow();

  expect(model.received).toHaveLength(1);
  expect(elsewhere.sockets).toHaveLength(0);
});

it('uses no proxy that the environment names', async () => {
  const proxy = await startEndpoint(null, edited);
  const model = await startEndpoint(await authority.issue(), edited);
  jest.replaceProperty(process, 'env', { HTTPS_PROXY: proxy.origin });

  await editAt(model.origin);

  expect(proxy.sockets).toHaveLength(0);
});
