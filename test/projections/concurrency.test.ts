import { randomUUID } from 'node:crypto';
import { createDeferred } from '../support/deferred';
import { setUpMockModel } from '../support/mockModel';
import { listMediaFiles } from '../support/testDatabase';
import { createTestAccount, setUpTestStack, type TestAccount } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { createTestSession, type TestSession } from './support/testSession';

const model = setUpMockModel();
const stack = setUpTestStack({ model });

let account: TestAccount;
let session: TestSession;
beforeEach(async () => {
  account = await createTestAccount(stack);
  session = await createTestSession(account);
});

const waitForEditCalls = (expectedCount: number) =>
  waitUntil(() => expect(model.edit).toHaveBeenCalledTimes(expectedCount));

/** Blocks every `edit` call until the returned function refuses them, which skips the rendering. */
function pauseEditsUntilRefused() {
  const refused = createDeferred();
  model.edit.mockImplementation(() => refused.promise.then(() => null));
  return refused.resolve;
}

it('runs exactly 10 of 14 concurrent generations in one session', async () => {
  const refuseEdits = pauseEditsUntilRefused();
  const outcomes: string[] = [];
  const requests = Array.from({ length: 14 }, async () => {
    const response = await session.generateProjection();
    outcomes.push(response.outcome);
  });

  await waitUntil(() => expect(outcomes).toEqual(Array(4).fill('429 generation_limit')));
  refuseEdits();
  await Promise.all(requests);

  expect(model.edit).toHaveBeenCalledTimes(10);
});

it('responds 503 while 32 generations are running', async () => {
  const refuseEdits = pauseEditsUntilRefused();
  const requests = Array.from({ length: 32 }, async () => {
    const otherSession = await createTestSession(account);
    return otherSession.generateProjection();
  });
  await waitForEditCalls(32);

  const response = await session.generateProjection();
  refuseEdits();
  await Promise.all(requests);

  expect(response.outcome).toBe('503 unavailable');
});

describe('a repeated request id', () => {
  it('returns the stored result without another generation', async () => {
    const id = randomUUID();
    const first = await session.generateProjection({ id });

    const second = await session.generateProjection({ id });

    expect(second.body).toEqual({ ...first.body, status: 'ok', remaining: 9 });
    expect(model.edit).toHaveBeenCalledTimes(1);
  });

  it('counts once when the requests are concurrent', async () => {
    const id = randomUUID();
    const requests = Array.from({ length: 3 }, () => session.generateProjection({ id }));

    const responses = await Promise.all(requests);

    for (const { body } of responses) {
      expect(body).toMatchObject({ id, status: 'ok', remaining: 9 });
    }
    expect(model.edit).toHaveBeenCalledTimes(1);
  });

  it('is a conflict in another session', async () => {
    const id = randomUUID();
    model.edit.mockResolvedValue(null);
    await session.generateProjection({ id });
    const otherSession = await createTestSession(account);

    const response = await otherSession.generateProjection({ id });

    expect(response.outcome).toBe('409 conflict');
  });
});

it.each([
  {
    event: 'the session is deleted',
    sendRequest: () => account.delete(`/sessions/${session.id}`),
    expectedOutcome: '410 gone',
  },
  {
    event: 'image consent is withdrawn',
    sendRequest: () => account.put(`/patients/${session.patientId}`, { imageConsentAt: null }),
    expectedOutcome: '403 consent_required',
  },
])('discards the result when $event mid-generation', async ({ sendRequest, expectedOutcome }) => {
  const previousFiles = await listMediaFiles(stack);
  const resumeEdits = model.pauseEdits();
  const generation = session.generateProjection();
  await waitForEditCalls(1);

  await sendRequest();
  resumeEdits();

  expect((await generation).outcome).toBe(expectedOutcome);
  expect(await stack.db('projections').where({ session_id: session.id })).toEqual([]);
  const newFiles = (await listMediaFiles(stack)).filter(file => !previousFiles.includes(file));
  expect(newFiles).toEqual([]);
});

it('sends no image to the model for a patient without image consent', async () => {
  const unconsentedSession = await createTestSession(account, { imageConsentAt: null });

  const response = await unconsentedSession.generateProjection();

  expect(response.outcome).toBe('403 consent_required');
  expect(model.edit).not.toHaveBeenCalled();
});
