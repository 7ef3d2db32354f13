import { keptState } from '../../dev/tls';
import { enqueue } from '../../server/src/jobs/enqueue';
import { startEndpoint } from '../support/loopback';
import { setUpMockModel } from '../support/mockModel';
import { getProductionSettings, spawnServer } from '../support/serverProcess';
import { createHttpClient, createTestAccount, setUpTestStack } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { createTestSession, type TestSession } from './support/testSession';

const model = setUpMockModel();
const stack = setUpTestStack({ model });

/** Each has one pending projection whose server process was killed. One per test. */
const interruptedSessions: TestSession[] = [];
const TEST_COUNT = 3;

beforeAll(async () => {
  const { certificate } = await keptState(stack.stateDirectory);
  const unresponsiveModel = await startEndpoint(certificate, () => {});
  const settings = { ...(await getProductionSettings(stack)), MODEL_URL: unresponsiveModel.origin };
  const server = spawnServer(settings);
  const account = await createTestAccount(stack);
  const client = createHttpClient(
    { origin: await server.ready, ca: stack.ca },
    account.accessToken,
  );

  const requests = [];
  for (let index = 0; index < TEST_COUNT; index += 1) {
    const session = await createTestSession(account);
    const form = await session.createProjectionForm();
    requests.push(client.post(`/sessions/${session.id}/projections`, form));
    interruptedSessions.push(session);
  }
  const requestsSettled = Promise.allSettled(requests);
  await waitUntil(() => expect(unresponsiveModel.received).toHaveLength(TEST_COUNT));
  server.child.kill('SIGKILL');
  await requestsSettled;
});

let session: TestSession;
let projectionId: string;
beforeEach(async () => {
  session = interruptedSessions.pop()!;
  // Equivalent to waiting for the 60 s timeout and the 5 s grace period.
  const [projection] = await stack
    .db('projections')
    .where({ session_id: session.id, status: 'pending' })
    .update({ expires_at: stack.db.raw("expires_at - interval '65 seconds'") })
    .returning('id');
  projectionId = projection.id;
});

describe('65 s after a server is killed mid-generation', () => {
  it('the periodic job marks the projection and its session as failed', async () => {
    await enqueue(stack.db, 'expire_projections');

    await waitUntil(async () => {
      expect(await session.fetchSession()).toMatchObject({ status: 'failed' });
    });
    expect(await stack.db('projections').where({ id: projectionId })).toMatchObject([
      { status: 'error', error_code: 'generation_timeout' },
    ]);
  });

  it('a repeated request receives 504', async () => {
    const response = await session.generateProjection({ id: projectionId });

    expect(response.outcome).toBe('504 generation_timeout');
  });

  it('the interrupted generation does not count toward the limit', async () => {
    const response = await session.generateProjection();

    expect(response.body).toMatchObject({ status: 'ok', remaining: 9 });
  });
});
