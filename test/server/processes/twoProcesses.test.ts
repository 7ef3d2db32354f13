import { randomUUID } from 'node:crypto';
import { ANGLES, type Patient } from '@semblante/domain';
import { expectNoOrphanedFiles } from '../../support/testDatabase';
import {
  createHttpClient,
  createTestAccount,
  type HttpClient,
  type HttpResponse,
  type TestAccount,
} from '../../support/testServer';
import {
  createPatient,
  createSavedSession,
  getSession,
  requestProjection,
  startSessionSave,
  uploadCapture,
  waitForAccountDeletion,
} from '../fixtures';
import { createDeployment, type Deployment, type ServerProcess } from './deployment';

let deployment: Deployment;
let servers: ServerProcess[];
// The same account and access token, connected to different processes.
let firstClient: TestAccount;
let secondClient: HttpClient;
let patient: Patient;

/** Sends `count` concurrent requests, alternating processes, and counts each outcome. */
async function countOutcomes(
  count: number,
  sendRequest: (client: HttpClient, index: number) => Promise<HttpResponse>,
) {
  const requests = Array.from({ length: count }, (_value, index) =>
    sendRequest(index % 2 === 0 ? firstClient : secondClient, index),
  );
  const outcomeCounts: Record<string, number> = {};
  for (const { outcome } of await Promise.all(requests)) {
    outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
  }
  return outcomeCounts;
}

beforeAll(async () => {
  deployment = await createDeployment();
  servers = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
});
beforeEach(async () => {
  deployment.onModelRequest.mockClear();
  firstClient = await createTestAccount(servers[0]);
  secondClient = createHttpClient(servers[1], firstClient.accessToken);
  patient = await createPatient(firstClient);
});
afterEach(() => expectNoOrphanedFiles(deployment));
afterAll(() => deployment.close());

it('saves one consultation whose requests alternate between the processes', async () => {
  const id = randomUUID();
  const captureIds = ANGLES.map(() => randomUUID());

  const projectionId = (await requestProjection(secondClient, id, patient.id)).body.id;
  await startSessionSave(firstClient, patient.id, { id, captureIds, projectionId });
  const uploadOutcomes = await countOutcomes(ANGLES.length, (client, index) =>
    uploadCapture(client, id, captureIds[index], { angle: ANGLES[index] }),
  );

  expect(uploadOutcomes).toEqual({ '201': 5 });
  expect(await getSession(secondClient, id)).toMatchObject({
    status: 'saved',
    captures: captureIds.map(captureId => ({ id: captureId })),
    projection: { id: projectionId },
  });
});

it('serves an image that the other process stored', async () => {
  const { captures } = await createSavedSession(firstClient, patient.id);

  const response = await secondClient.get(captures[0].imageUrl);

  expect(response.headers['content-type']).toBe('image/jpeg');
});

it('allows exactly 10 of 12 concurrent generations in one session', async () => {
  const sessionId = randomUUID();

  const outcomes = await countOutcomes(12, client =>
    requestProjection(client, sessionId, patient.id),
  );

  expect(outcomes).toEqual({ '200': 10, '429 generation_limit': 2 });
});

it('calls the model once for a projection id sent to both processes', async () => {
  const [sessionId, projectionId] = [randomUUID(), randomUUID()];

  const outcomes = await countOutcomes(2, client =>
    requestProjection(client, sessionId, patient.id, projectionId),
  );

  expect(outcomes).toEqual({ '200': 2 });
  expect(deployment.onModelRequest).toHaveBeenCalledTimes(1);
});

it('shares the sign-in rate limit', async () => {
  const credentials = { email: firstClient.email, password: 'wrong password' };

  const outcomes = await countOutcomes(12, client => client.post('/auth/login', credentials));

  expect(outcomes).toEqual({ '401 invalid_credentials': 10, '429 rate_limited': 2 });
});

it('rejects an access token that was revoked through the other process', async () => {
  await firstClient.post('/auth/logout', { refreshToken: firstClient.refreshToken });

  expect((await secondClient.get('/patients')).outcome).toBe('401 unauthorized');
});

it('sends one deletion confirmation although both processes run jobs', async () => {
  await secondClient.delete('/account');
  await waitForAccountDeletion(deployment, firstClient.id);

  expect(deployment.inbox.messages).toMatchObject([{ to: firstClient.email }]);
});
