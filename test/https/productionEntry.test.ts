import { once } from 'node:events';
import { request } from 'node:https';
import { json } from 'node:stream/consumers';
import { createScratchDatabase } from '../../dev/database';
import { startStack, type Stack } from '../../dev/stack';
import { createAuthority } from '../../dev/tls';
import { createNodeApi } from '../support/nodeApi';
import { getProductionSettings, spawnServer } from '../support/serverProcess';
import { signUp } from './signUp';
import { writeKeyPair } from './testListener';

let stack: Stack;
let database: Awaited<ReturnType<typeof createScratchDatabase>>;
let settings: Record<string, string>;

beforeAll(async () => {
  // The stack lends its keys and inbox. With a database apart, only the entry can have sent a mail.
  [stack, database] = await Promise.all([startStack(), createScratchDatabase()]);
  settings = { ...(await getProductionSettings(stack)), DATABASE_URL: database.url };
});
afterAll(() => Promise.all([stack.close(), database.drop()]));

async function refusalOf(given: Record<string, string>) {
  const server = spawnServer(given);
  expect(await server.exited).toBe(1);
  expect(server.output()).not.toMatch(/\n +at /);
  return server.output();
}

it('names its missing and bad settings together, and stops', async () => {
  const said = await refusalOf({
    ...settings,
    SMTP_URL: '',
    MODEL_URL: stack.origin.replace('https', 'http'),
  });

  expect(said).toMatch(/SMTP_URL is not set.\nMODEL_URL must be an https/);
});

it('does not start with an expired certificate', async () => {
  const expired = await (await createAuthority()).issue({ validFromDay: -9, validToDay: -1 });
  const { certFile, keyFile } = writeKeyPair(expired);

  expect(await refusalOf({ ...settings, TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile })).toMatch(
    `${certFile} expired on`,
  );
});

it('lets go of everything and stops when its port is taken', async () => {
  expect(await refusalOf({ ...settings, PORT: new URL(stack.origin).port })).toMatch(
    'address already in use',
  );
});

it('serves, mails, outlives cut database connections, and finishes its requests on SIGTERM', async () => {
  const server = spawnServer(settings);
  const origin = await server.ready;
  const { api } = createNodeApi({ origin, ca: stack.ca });
  const { email, password } = await signUp(api);
  await api.requestPasswordReset({ email });
  expect((await stack.inbox.next(email)).text).toMatch(/\d{6}/);

  const { rowCount } = await stack.db.raw(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = ?',
    [/semblante_scratch_\w+/.exec(database.url)![0]],
  );
  expect(rowCount).toBeGreaterThan(1);
  const login = (): Promise<unknown> =>
    api
      .login({ email, password })
      .catch(error => (error.code === 'unavailable' ? login() : Promise.reject(error)));
  await login();

  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const inFlight = request(`${origin}/auth/login`, { method: 'POST', ca: stack.ca, headers });
  await once(inFlight, 'continue');
  server.child.kill('SIGTERM');
  await server.printed(/Stopping/);
  server.child.kill('SIGTERM');
  const [reply] = await once(inFlight.end(JSON.stringify({ email, password })), 'response');

  expect(await json(reply)).toMatchObject({ practitioner: { email } });
  expect(await server.exited).toBe(0);
});

it('several servers can start at once on one empty database', async () => {
  const empty = await createScratchDatabase();
  const options = { databaseUrl: empty.url, stateDirectory: stack.stateDirectory };

  const starts = await Promise.allSettled([1, 2, 3].map(() => startStack(options)));
  await Promise.all(starts.map(start => start.status === 'fulfilled' && start.value.close()));
  await empty.drop();

  expect(starts.filter(({ status }) => status === 'rejected')).toEqual([]);
});
