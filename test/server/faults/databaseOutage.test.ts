import { randomUUID } from 'node:crypto';
import { administer } from '../../../dev/database/administer';
import { writeAsAccount } from '../../../server/src/accounts/accountWrite';
import { enqueue } from '../../../server/src/jobs/enqueue';
import { expectNoOrphanedFiles, listMediaFiles, lockTable } from '../../support/testDatabase';
import {
  createTestAccount,
  setUpTestStack,
  TEST_PASSWORD,
  type HttpResponse,
  type TestAccount,
} from '../../support/testServer';
import {
  buildPatient,
  createPatient,
  findTablesContaining,
  getSession,
  requestProjection,
  startSessionSave,
  uploadCapture,
  waitForAccountDeletion,
  type SessionSaveBody,
} from '../fixtures';
import { createLogRecorder } from '../logRecorder';

const log = createLogRecorder();
const mockMailer = { send: jest.fn() };
const stack = setUpTestStack({ logger: log.logger, mailer: mockMailer });
let databaseName: string;
let account: TestAccount;

/** Terminates and refuses connections to this file's scratch database only. */
async function disconnectDatabase() {
  await administer(stack.databaseUrl, `alter database ${databaseName} allow_connections false`);
  // Blocked backends go first: terminating the lock holder first would let them commit.
  await administer(
    stack.databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = '${databaseName}' and backend_type = 'client backend'
     order by wait_event_type = 'Lock' desc nulls last`,
  );
}

const reconnectDatabase = () =>
  administer(stack.databaseUrl, `alter database ${databaseName} allow_connections true`);

beforeAll(async () => {
  // graphile-worker calls console.trace when a worker loses its connection.
  jest.spyOn(console, 'trace').mockImplementation();
  databaseName = (await stack.db.raw('select current_database() as name')).rows[0].name;
  account = await createTestAccount(stack);
});

describe('while the database refuses connections', () => {
  beforeAll(disconnectDatabase);
  afterAll(reconnectDatabase);

  // A 401 here would sign the user out.
  it.each([
    ['a read', () => account.get('/patients')],
    ['a write', () => account.post('/patients', buildPatient())],
    ['a projection', () => requestProjection(account, randomUUID(), randomUUID())],
    [
      'a token refresh',
      () => account.post('/auth/refresh', { refreshToken: account.refreshToken }),
    ],
    [
      'a sign-in',
      () => account.post('/auth/login', { email: account.email, password: TEST_PASSWORD }),
    ],
  ])('%s returns 503', async (_description, sendRequest) => {
    expect((await sendRequest()).outcome).toBe('503 unavailable');
  });
});

describe('an upload whose connection is terminated after its files are written', () => {
  let save: SessionSaveBody;
  let response: HttpResponse;

  beforeAll(async () => {
    save = await startSessionSave(account, (await createPatient(account)).id);
    const lock = await lockTable(stack, 'captures');
    const upload = uploadCapture(account, save.id, save.captureIds[0]);
    await lock.waitForBlockedQueries(1);
    await disconnectDatabase();
    response = await upload;
    await lock.release();
    await reconnectDatabase();
  });

  it('returns 503', () => {
    expect(response.outcome).toBe('503 unavailable');
  });

  it('has its files removed when their reservation expires', async () => {
    expect(await listMediaFiles(stack)).not.toEqual([]);

    await stack.db('loose_files').update({ remove_after: new Date(0) });
    await enqueue(stack.db, 'remove_files');

    await expectNoOrphanedFiles(stack);
  });

  it('succeeds on retry', async () => {
    await uploadCapture(account, save.id, save.captureIds[0]);

    expect((await getSession(account, save.id)).status).toBe('saved');
  });
});

it('a purge job interrupted by a database outage completes afterwards', async () => {
  const deletedAccount = await createTestAccount(stack);
  mockMailer.send.mockImplementationOnce(disconnectDatabase);
  log.clearOutput();

  await deletedAccount.delete('/account');
  await log.waitForJobFailure('purge_accounts');
  await reconnectDatabase();

  await waitForAccountDeletion(stack, deletedAccount.id);
  expect(await findTablesContaining(stack, [deletedAccount.email])).toEqual([]);
});

it('an account write has an idle timeout, so a hung process cannot keep the lock', async () => {
  const { rows } = await writeAsAccount(stack.db, account.id, ({ trx }) =>
    trx.raw('show idle_in_transaction_session_timeout'),
  );

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '20s' }]);
});
