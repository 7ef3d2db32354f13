import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { startStack, type Stack } from '../../dev/stack';
import { createLogger } from '../../server/src/logging/logger';
import { startWiretap } from '../support/loopback';
import { createNodeApi } from '../support/nodeApi';
import { sendHttps } from '../support/sendHttps';
import { signUp } from './signUp';

const PROXY = '127.0.0.1';
let stack: Stack;
let log = '';

beforeAll(async () => {
  stack = await startStack({ logger: createLogger('trace', { write: line => (log += line) }) });
});
afterAll(() => stack.close());

it.each(
  [
    [204, 'GET', '/health'],
    [204, 'HEAD', '/health/'],
    [200, 'OPTIONS', '/auth/login'],
    [400, 'POST', '/auth/login', '{"broken'],
    [401, 'GET', '/patients'],
    [404, 'GET', '/'],
    [413, 'POST', '/auth/login', JSON.stringify({ email: 'a'.repeat(300_000) })],
  ].map(([status, method, path, body]) => ({ status, method, path, body })),
)(
  'a $status to $method $path carries HSTS for a year and no-store',
  async ({ status, method, path, body }) => {
    const headers = { 'Content-Type': 'application/json' };

    const reply = await sendHttps(stack.origin + path, { ca: stack.ca, method, headers, body });

    expect(reply.resume().statusCode).toBe(status);
    expect(reply.headers['strict-transport-security']).toMatch(/^max-age=31536000\b/);
    expect(reply.headers['cache-control']).toBe('no-store');
  },
);

it('a whole consultation shows no secret, name or face on the wire, in a URL or in the log', async () => {
  const wire = await startWiretap(Number(new URL(stack.origin).port));
  const { api, files } = createNodeApi({ origin: `https://127.0.0.1:${wire.port}`, ca: stack.ca });
  const photo = await sharp({ create: { width: 300, height: 400, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer();
  files.contents.set('frontal.jpg', photo);
  const [patientId, sessionId, captureId] = [randomUUID(), randomUUID(), randomUUID()];
  const face = { faceBox: { x: 0.2, y: 0.2, width: 0.6, height: 0.6 }, contours: null };

  const { account, tokens, email, password } = await signUp(api);
  const createdAt = new Date().toISOString();
  await account.createPatient({ id: patientId, name: 'Ana Souza', imageConsentAt: createdAt });
  const found = await account.suggestPatients('Souza');
  await account.saveSession({
    id: sessionId,
    patientId,
    createdAt,
    selections: [],
    captureIds: [captureId],
    projectionId: null,
  });
  const { imageUrl } = await account.uploadCapture(
    sessionId,
    { id: captureId, angle: 'frontal', yawDeg: 0, ...face },
    'frontal.jpg',
  );
  await account.download(imageUrl, 'back.jpg');

  expect(found).toHaveLength(1);
  expect(await sharp(files.contents.get('back.jpg')).metadata()).toMatchObject({ width: 300 });
  for (const secret of [
    email,
    password,
    ...Object.values(tokens),
    'Souza',
    photo.toString('latin1', 0, 32),
  ]) {
    expect([wire.seen(), log, imageUrl].map(place => place.includes(secret))).toEqual([
      false,
      false,
      false,
    ]);
  }
  expect(log).toMatch('/patients/suggest');

  const authorization = `Bearer ${tokens.accessToken}`;
  const picture = await sendHttps(stack.origin + imageUrl, {
    ca: stack.ca,
    headers: { authorization },
  });
  const anonymous = await sendHttps(stack.origin + imageUrl, { ca: stack.ca });
  expect(picture.resume().headers['cache-control']).toBe('no-store');
  expect(anonymous.resume().statusCode).toBe(401);
});

it.each([
  [[], PROXY],
  [['192.0.2.1'], PROXY],
  [[PROXY], '198.51.100.9'],
])(
  'with the trusted proxies %j, a forwarded request counts as from %s',
  async (trustedProxies, caller) => {
    const { origin, ca, close } = await startStack({
      databaseUrl: stack.databaseUrl,
      stateDirectory: stack.stateDirectory,
      trustedProxies,
      front: (_server, api) => (request, response) => {
        api(request, response);
        callers.push(request.ip);
      },
    });
    const callers: string[] = [];
    const headers = { 'X-Forwarded-For': '203.0.113.5, 198.51.100.9' };

    await sendHttps(`${origin}/health`, { ca, headers }).finally(close);

    expect(callers).toEqual([caller]);
  },
);
