import { randomUUID } from 'node:crypto';
import { Agent, request as createRequest } from 'node:https';
import { LIMITS } from '@semblante/domain';
import { lockTable } from '../support/testDatabase';
import {
  createPhotoForm,
  createTestAccount,
  setUpTestStack,
  type TestAccount,
} from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { createPatient, startSessionSave, testPhoto } from './fixtures';

/** The number of 15 MB uploads that fit in the limit of 192 MB. */
const MAX_UPLOAD_COUNT = 12;
const stack = setUpTestStack();
const agent = new Agent();
let account: TestAccount;

/** Sends only the headers of `count` 15 MB uploads. The returned array collects their statuses. */
function startStalledUploads(count: number) {
  const statuses: (number | undefined)[] = [];
  const url = `${stack.origin}/sessions/${randomUUID()}/projections`;
  const headers = {
    Authorization: `Bearer ${account.accessToken}`,
    'Content-Type': 'multipart/form-data; boundary=b',
    'Content-Length': LIMITS.imageBytes,
  };
  for (let index = 0; index < count; index += 1) {
    createRequest(url, { agent, headers, ca: stack.ca, method: 'POST' })
      .on('response', response => statuses.push(response.statusCode))
      // Destroying `agent` emits an error on each request.
      .on('error', () => {})
      .flushHeaders();
  }
  return statuses;
}

async function expectLargeUploadToSucceed() {
  const { id, captureIds } = await startSessionSave(account, (await createPatient(account)).id);
  const photo = Buffer.concat([await testPhoto], LIMITS.imageBytes);
  const form = createPhotoForm({ id: captureIds[0], angle: 'frontal' }, photo);
  await waitUntil(async () => {
    expect((await account.post(`/sessions/${id}/captures`, form)).outcome).toBe('201');
  });
}

/** Starts an upload and disconnects while the server is still checking its rate limit. */
async function disconnectBeforeBodyIsRead() {
  const lock = await lockTable(stack, 'rate_limits');
  startStalledUploads(1);
  await lock.waitForBlockedQueries(1);
  agent.destroy();
  // A round trip gives the server time to observe the disconnect.
  await account.get('/health');
  await lock.release();
}

beforeEach(async () => {
  account = await createTestAccount(stack);
});
afterEach(() => agent.destroy());

it('responds 503 to the uploads that exceed 192 MB in total, before their bodies are sent', async () => {
  const statuses = startStalledUploads(MAX_UPLOAD_COUNT + 2);

  await waitUntil(() => expect(statuses).toEqual([503, 503]));
});

it('releases the bytes of uploads that disconnect while their body is read', async () => {
  const statuses = startStalledUploads(MAX_UPLOAD_COUNT + 1);
  await waitUntil(() => expect(statuses).toContain(503));

  agent.destroy();

  await expectLargeUploadToSucceed();
});

it('releases the bytes of uploads that disconnect before their body is read', async () => {
  for (let index = 0; index < MAX_UPLOAD_COUNT; index += 1) await disconnectBeforeBodyIsRead();

  await expectLargeUploadToSucceed();
});
