import { hash } from 'node:crypto';
import { setUpMockModel } from '../support/mockModel';
import { expectNoOrphanedFiles, listMediaFiles, lockTable } from '../support/testDatabase';
import {
  createHttpClient,
  createTestAccount,
  setUpTestStack,
  TEST_PASSWORD,
  type TestAccount,
} from '../support/testServer';
import {
  buildPatient,
  buildRegistration,
  createConsultation,
  createPatient,
  findTablesContaining,
  getSession,
  waitForAccountDeletion,
  type Consultation,
} from './fixtures';

const stack = setUpTestStack({ model: setUpMockModel() });
let account: TestAccount;

const refreshTokens = () => account.post('/auth/refresh', { refreshToken: account.refreshToken });
const postLogin = () =>
  account.post('/auth/login', { email: account.email, password: TEST_PASSWORD });

const REJECTED_REQUESTS = [
  ['a read', '401 account_deleted', () => account.get('/patients')],
  ['a write', '401 account_deleted', () => account.post('/patients', buildPatient())],
  ['a token refresh', '401 account_deleted', refreshTokens],
  ['a sign-in', '401 invalid_credentials', postLogin],
] as const;

describe('after the purge job', () => {
  let otherAccount: TestAccount;
  let otherConsultation: Consultation;
  let otherAccountFiles: string[];
  let identifyingValues: string[];
  let populatedTables: string[];

  beforeAll(async () => {
    otherAccount = await createTestAccount(stack);
    otherConsultation = await createConsultation(otherAccount);
    // Saving queues the removal of the provisional capture's files.
    await expectNoOrphanedFiles(stack);
    otherAccountFiles = await listMediaFiles(stack);

    account = await createTestAccount(stack, { name: 'Zuleica Werneck' });
    const { id, email } = account;
    const { patient, session } = await createConsultation(account, { notes: 'Herpes labial' });
    const deletedPatient = await createPatient(account);
    await account.delete(`/patients/${deletedPatient.id}`);
    await account.post('/auth/login', { email, password: 'wrong password' });
    await account.post('/auth/password-reset', { email });
    const pendingUpload = { key: 'pending.jpg', remove_after: new Date('2999-01-01') };
    await stack.db('loose_files').insert({ ...pendingUpload, practitioner_id: id });
    const rateLimitKeys = [hash('sha256', id), hash('sha256', email)];
    const recordIds = [id, patient.id, deletedPatient.id, session.id];
    identifyingValues = [email, 'Werneck', 'Herpes', ...rateLimitKeys, ...recordIds];
    populatedTables = await findTablesContaining(stack, identifyingValues);

    expect((await account.delete('/account')).outcome).toBe('204');
    await waitForAccountDeletion(stack, id);
  });

  // Fails when a migration adds a table, until the fixture above populates that table too.
  it('the fixture had populated every application table', async () => {
    const applicationTables = await stack
      .db('pg_tables')
      .where({ schemaname: 'public' })
      .whereNotIn('tablename', ['knex_migrations', 'knex_migrations_lock', 'deletion_requests'])
      .pluck('tablename');

    expect(populatedTables).toEqual(applicationTables.sort());
  });

  it('no row of the account remains except the deletion request', async () => {
    expect(await findTablesContaining(stack, identifyingValues)).toEqual(['deletion_requests']);
  });

  it('the deletion request contains only ids and timestamps', async () => {
    expect(await waitForAccountDeletion(stack, account.id)).toEqual({
      id: expect.any(String),
      practitioner_id: account.id,
      requested_at: expect.any(Date),
      completed_at: expect.any(Date),
      recipient: null,
    });
  });

  it('no file of the account remains', async () => {
    expect(await listMediaFiles(stack)).toEqual(otherAccountFiles);
  });

  it("another practitioner's session is unchanged", async () => {
    const { session } = otherConsultation;

    expect(await getSession(otherAccount, session.id)).toEqual(session);
  });

  it.each(REJECTED_REQUESTS)('%s returns %s', async (_description, expected, sendRequest) => {
    expect((await sendRequest()).outcome).toBe(expected);
  });
});

describe('while the purge job is blocked', () => {
  async function runBeforePurge<Result>(action: () => Promise<Result>) {
    account = await createTestAccount(stack);
    const lock = await lockTable(stack, 'patients');
    await account.delete('/account');
    await lock.waitForBlockedQueries(1);
    const result = await action();
    await lock.release();
    await waitForAccountDeletion(stack, account.id);
    return result;
  }

  it.each(REJECTED_REQUESTS)('%s returns %s', async (_description, expected, sendRequest) => {
    expect((await runBeforePurge(sendRequest)).outcome).toBe(expected);
  });

  it('the email can register a new account, which the purge leaves intact', async () => {
    const registration = await runBeforePurge(() =>
      account.post('/auth/register', buildRegistration({ email: account.email })),
    );

    const response = await createHttpClient(stack, registration.body.accessToken).get('/account');

    expect(response.body.email).toBe(account.email);
  });
});

it.each([
  [{ locale: 'en' }, 'Your Semblante account has been deleted'],
  [{ locale: 'es' }, 'Tu cuenta de Semblante se ha eliminado'],
  [{ locale: 'pt' }, 'Sua conta do Semblante foi excluída'],
  [{ locale: 'system', language: 'pt' }, 'Sua conta do Semblante foi excluída'],
])('with %j, one confirmation %p reaches the SMTP server', async (settings, subject) => {
  account = await createTestAccount(stack);
  await account.put('/account', settings);

  await account.delete('/account');
  await waitForAccountDeletion(stack, account.id);

  const messages = stack.inbox.messages.filter(message => message.to === account.email);
  expect(messages).toMatchObject([{ subject }]);
});

// The app wipes unsynced work on account_deleted, so a restored backup must not produce that code.
it('does not return account_deleted for a missing account without a deletion request', async () => {
  account = await createTestAccount(stack);

  await stack.db('practitioners').where({ id: account.id }).delete();

  expect((await account.get('/account')).outcome).toBe('401 unauthorized');
  expect((await refreshTokens()).outcome).toBe('401 invalid_refresh_token');
});
