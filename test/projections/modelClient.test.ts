import { inspect } from 'node:util';
import { LIMITS } from '@semblante/domain';
import { createAuthority, type Authority, type KeyPair } from '../../dev/tls';
import { createImageEditsModel } from '../../server/src/projections/imageEditsModel';
import type { ModelRequest } from '../../server/src/projections/ProjectionModel';
import { answer, json, startEndpoint, type Answer } from '../support/loopback';
import { waitUntil } from '../support/waitUntil';

const OUTPUT_IMAGE = Buffer.from('output image');
const SUCCESS = json(200, { data: [{ b64_json: OUTPUT_IMAGE.toString('base64'), url: null }] });
const REQUEST: ModelRequest = {
  picture: Buffer.from('input image'),
  face: { width: 1024, height: 1024, faceBox: null, contours: null },
  choices: [],
  prompt: 'Fuller lips.',
  seed: 1234,
  signal: new AbortController().signal,
};

let authority: Authority;
let keyPair: KeyPair;
beforeAll(async () => {
  authority = await createAuthority();
  keyPair = await authority.issue();
});

async function startModelServer(handler: Answer, { path = '', apiKey = '' } = {}) {
  const { origin, received: requests, sockets } = await startEndpoint(keyPair, handler);
  const settings = { url: origin + path, name: 'clinic-model', apiKey, ca: authority.ca };
  return { model: createImageEditsModel(settings), requests, sockets };
}

async function captureRequestForm() {
  const { model, requests } = await startModelServer(SUCCESS);
  await model.edit(REQUEST);
  const headers = { 'Content-Type': String(requests[0].headers['content-type']) };
  return new Response(new Uint8Array(requests[0].body), { headers }).formData();
}

describe('the request', () => {
  it('contains the shared fields and the seed in both of its encodings', async () => {
    const { image, ...textFields } = Object.fromEntries(await captureRequestForm());

    expect(textFields).toEqual({
      prompt: 'Fuller lips. <sd_cpp_extra_args>{"seed":1234}</sd_cpp_extra_args>',
      seed: '1234',
      model: 'clinic-model',
      n: '1',
      size: '1024x1024',
      output_format: 'png',
      response_format: 'b64_json',
    });
  });

  it('contains the input image as a PNG file', async () => {
    const image = (await captureRequestForm()).get('image') as File;

    expect(image.type).toBe('image/png');
    expect(await image.text()).toBe('input image');
  });

  it.each([
    ['', '/v1/images/edits'],
    ['/v1/', '/v1/images/edits'],
    ['/v1/images/edits', '/v1/images/edits'],
    ['/gpu-2', '/gpu-2/v1/images/edits'],
  ])('for base path "%s" is a POST to %s', async (path, expectedUrl) => {
    const { model, requests } = await startModelServer(SUCCESS, { path });

    await model.edit(REQUEST);

    expect(requests).toMatchObject([{ method: 'POST', url: expectedUrl }]);
  });

  it.each([
    ['secret-key', 'Bearer secret-key'],
    ['', undefined],
  ])('for API key "%s" has Authorization %s', async (apiKey, expectedHeader) => {
    const { model, requests } = await startModelServer(SUCCESS, { apiKey });

    await model.edit(REQUEST);

    expect(requests[0].headers.authorization).toBe(expectedHeader);
  });

  it('is cancelled when its signal aborts', async () => {
    const controller = new AbortController();
    const { model, sockets } = await startModelServer(() => controller.abort());

    const result = model.edit({ ...REQUEST, signal: controller.signal });

    await expect(result).rejects.toMatchObject({ code: 'ERR_CANCELED' });
    await waitUntil(() => expect(sockets[0].destroyed).toBe(true));
  });
});

describe('the result', () => {
  it('is the decoded image of a 200 response', async () => {
    const { model } = await startModelServer(SUCCESS);

    expect(await model.edit(REQUEST)).toEqual(OUTPUT_IMAGE);
  });

  it.each(['moderation_blocked', 'content_policy_violation'])(
    'is a refusal for error code %s',
    async code => {
      const { model } = await startModelServer(json(400, { error: { code } }));

      expect(await model.edit(REQUEST)).toBeNull();
    },
  );

  it.each([
    ['STATUS_400', "sd-server's error body", json(400, { error: 'invalid params' })],
    ['STATUS_422', 'a validation error', json(422, { detail: 'Field required' })],
    ['STATUS_502', "a proxy's HTML page", answer(502, 'text/html', '<h1>Bad Gateway</h1>')],
    ['NO_PICTURE', 'an empty image list', json(200, { data: [] })],
    ['NO_PICTURE', 'an image URL', json(200, { data: [{ url: '/1.png', b64_json: null }] })],
    ['NO_PICTURE', 'malformed JSON', answer(200, 'application/json', '{"data":[')],
  ])('is error %s for %s', async (expectedCode, _description, handler) => {
    const { model } = await startModelServer(handler);

    await expect(model.edit(REQUEST)).rejects.toMatchObject({ code: expectedCode });
  });

  it('is an error for a response above the size limit', async () => {
    const oversizedBody = Buffer.alloc(2 * LIMITS.imageBytes + 1);
    const { model } = await startModelServer(answer(200, 'application/json', oversizedBody));

    await expect(model.edit(REQUEST)).rejects.toMatchObject({ code: 'ERR_BAD_RESPONSE' });
  });

  it('is an error without the API key or the prompt when the connection drops', async () => {
    const { model } = await startModelServer(response => response.destroy(), {
      apiKey: 'secret-key',
    });

    const error = await model.edit(REQUEST).catch(reason => reason);

    expect(error.code).toBe('ECONNRESET');
    expect(inspect(error, { depth: null })).not.toMatch(/secret-key|Fuller lips/);
  });
});
