import type { Patient } from '@semblante/domain';
import { enqueue } from '../../../server/src/jobs/enqueue';
import type { Mail } from '../../../server/src/mail/Mailer';
import { extractResetCode } from '../../support/resetCode';
import { listMediaFiles } from '../../support/testDatabase';
import { createTestAccount, setUpTestStack, type TestAccount } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';
import {
  createPatient,
  createSavedSession,
  findTablesContaining,
  waitForAccountDeletion,
} from '../fixtures';
import { createLogRecorder } from '../logRecorder';

const log = createLogRecorder();
const mockMailer = { send: jest.fn<Promise<void>, [Mail]>() };
const stack = setUpTestStack({ logger: log.logger, mailer: mockMailer });
let account: TestAccount;

async function rejectAccountEmail({ to }: Mail) {
  if (to === account.email) throw new Error(`550 <${to}>: recipient rejected`);
}

/** Makes the retry of every failed job due immediately. */
async function skipRetryBackoff() {
  const { db } = stack;
  const failedJobIds = await db('graphile_worker.jobs').whereNotNull('last_error').pluck('id');
  if (failedJobIds.length === 0) return;
  await db.raw('select graphile_worker.reschedule_jobs(?::bigint[], now())', [failedJobIds]);
  // Adding an unrelated job notifies the idle workers, which otherwise poll every 2 s.
  await enqueue(db, 'expire_rows');
}

it('a reset code is mailed again after an SMTP failure, and is valid', async () => {
  account = await createTestAccount(stack);
  const { email } = account;
  mockMailer.send.mockImplementationOnce(rejectAccountEmail);

  await account.post('/auth/password-reset', { email });
  await waitUntil(async () => {
    await skipRetryBackoff();
    expect(mockMailer.send).toHaveBeenCalledTimes(2);
  });

  const [retriedMail] = mockMailer.send.mock.lastCall!;
  const reset = { email, code: extractResetCode(retriedMail), password: 'a new password' };
  expect((await account.post('/auth/password-reset/confirm', reset)).outcome).toBe('204');
});

describe("when the SMTP server always rejects a deleted account's email", () => {
  let patient: Patient;

  beforeEach(async () => {
    account = await createTestAccount(stack);
    patient = await createPatient(account);
    await createSavedSession(account, patient.id);
    mockMailer.send.mockImplementation(rejectAccountEmail);
    log.clearOutput();

    await account.delete('/account');
    await log.waitForJobFailure('purge_accounts');
  });

  it('its patient data is still erased', async () => {
    expect(await findTablesContaining(stack, [patient.id])).toEqual([]);
    expect(await listMediaFiles(stack)).toEqual([]);
  });

  it('other account deletions still complete', async () => {
    const otherAccount = await createTestAccount(stack);

    await otherAccount.delete('/account');

    await waitForAccountDeletion(stack, otherAccount.id);
  });

  it('the email in the SMTP error is not logged', () => {
    expect(log.getOutput()).not.toContain(account.email);
  });

  it('the email is erased before the 15-day deadline', async () => {
    const { db } = stack;
    await db('deletion_requests').update({ requested_at: db.raw(`now() - interval '14.5 days'`) });

    await enqueue(db, 'purge_accounts');
    await waitForAccountDeletion(stack, account.id);

    expect(await findTablesContaining(stack, [account.email])).toEqual([]);
  });
});
