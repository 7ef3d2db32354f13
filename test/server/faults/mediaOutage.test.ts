import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import type { Patient } from '@semblante/domain';
import { enqueue } from '../../../server/src/jobs/enqueue';
import { setUpMockModel } from '../../support/mockModel';
import { expectNoOrphanedFiles } from '../../support/testDatabase';
import { createTestAccount, setUpTestStack, type TestAccount } from '../../support/testServer';
import {
  createPatient,
  createSavedSession,
  getSession,
  requestProjection,
  startSessionSave,
  uploadCapture,
  waitForAccountDeletion,
} from '../fixtures';
import { createLogRecorder } from '../logRecorder';

const log = createLogRecorder();
const stack = setUpTestStack({ model: setUpMockModel(), logger: log.logger });
let account: TestAccount;
let patient: Patient;

beforeEach(async () => {
  log.clearOutput();
  account = await createTestAccount(stack);
  patient = await createPatient(account);
});

describe.each([
  ['an empty mount point', (directory: string) => mkdir(directory)],
  ['not a directory', (directory: string) => writeFile(directory, '')],
])('while the media directory is %s', (_description, createReplacement) => {
  async function runDuringOutage<Result>(action: () => Promise<Result>) {
    const directory = stack.mediaDirectory;
    await rename(directory, `${directory}.unmounted`);
    await createReplacement(directory);
    try {
      return await action();
    } finally {
      await rm(directory, { recursive: true });
      await rename(`${directory}.unmounted`, directory);
    }
  }

  afterEach(async () => {
    await stack.db('loose_files').update({ remove_after: new Date(0) });
    await enqueue(stack.db, 'remove_files');
    await expectNoOrphanedFiles(stack);
  });

  it('an upload returns 503 and succeeds on retry', async () => {
    const { id, captureIds } = await startSessionSave(account, patient.id);

    const response = await runDuringOutage(() => uploadCapture(account, id, captureIds[0]));
    await uploadCapture(account, id, captureIds[0]);

    expect(response.outcome).toBe('503 unavailable');
    expect((await getSession(account, id)).status).toBe('saved');
  });

  it('a download returns 503 and succeeds on retry', async () => {
    const { captures } = await createSavedSession(account, patient.id);

    const response = await runDuringOutage(() => account.get(captures[0].imageUrl));

    expect(response.outcome).toBe('503 unavailable');
    expect((await account.get(captures[0].imageUrl)).outcome).toBe('200');
  });

  it('a projection returns 503 and its retry counts as the first generation', async () => {
    const [sessionId, projectionId] = [randomUUID(), randomUUID()];
    const sendRequest = () => requestProjection(account, sessionId, patient.id, projectionId);

    const response = await runDuringOutage(sendRequest);

    expect(response.outcome).toBe('503 unavailable');
    expect((await sendRequest()).body).toMatchObject({ status: 'ok', remaining: 9 });
  });

  it("a deleted session's files stay queued for removal", async () => {
    const session = await createSavedSession(account, patient.id);

    const queuedFiles = await runDuringOutage(async () => {
      await account.delete(`/sessions/${session.id}`);
      await log.waitForJobFailure('remove_files');
      return stack.db('loose_files');
    });

    expect(queuedFiles).toHaveLength(2);
  });

  it('an account deletion is confirmed only after its files can be removed', async () => {
    await createSavedSession(account, patient.id);

    const recipientsDuringOutage = await runDuringOutage(async () => {
      await account.delete('/account');
      await log.waitForJobFailure('purge_accounts');
      return stack.inbox.messages.map(message => message.to);
    });
    await enqueue(stack.db, 'purge_accounts');

    expect(recipientsDuringOutage).not.toContain(account.email);
    await waitForAccountDeletion(stack, account.id);
  });
});
