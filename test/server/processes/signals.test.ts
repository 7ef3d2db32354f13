import { randomUUID } from 'node:crypto';
import type { Patient } from '@semblante/domain';
import { expectNoOrphanedFiles, listMediaFiles, lockTable } from '../../support/testDatabase';
import { createHttpClient, createTestAccount, type TestAccount } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';
import {
  createPatient,
  createSavedSession,
  findTablesContaining,
  getSession,
  requestProjection,
  startSessionSave,
  uploadCapture,
  waitForAccountDeletion,
  type SessionSaveBody,
} from '../fixtures';
import { createDeployment, type Deployment, type ServerProcess } from './deployment';

let deployment: Deployment;
let server: ServerProcess;
let account: TestAccount;
let patient: Patient;

async function createAccountWithPatient() {
  account = await createTestAccount(server);
  patient = await createPatient(account);
}

/** Starts a new process and points `account` at its port. */
async function restartServer() {
  server = await deployment.startProcess();
  account = { ...account, ...createHttpClient(server, account.accessToken) };
}

/** Calls `sendRequest` and sends SIGKILL when the server tries to write to `table`. */
async function killServerAtWrite(table: string, sendRequest: () => Promise<unknown>) {
  const lock = await lockTable(deployment, table);
  const requestSettled = Promise.allSettled([sendRequest()]);
  await lock.waitForBlockedQueries(1);
  server.child.kill('SIGKILL');
  await server.exited;
  await lock.release();
  await requestSettled;
}

beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startProcess();
});
afterAll(() => deployment.close());

describe('SIGKILL during an upload, after its files are written', () => {
  let save: SessionSaveBody;
  const sendUpload = () => uploadCapture(account, save.id, save.captureIds[0]);

  beforeAll(async () => {
    await createAccountWithPatient();
    save = await startSessionSave(account, patient.id);
    await killServerAtWrite('captures', sendUpload);
    expect(await listMediaFiles(deployment)).toHaveLength(2);
    await deployment.db('loose_files').update({ remove_after: new Date(0) });
    await restartServer();
  });

  it('leaves no file once the reservation expires', async () => {
    await waitUntil(async () => expect(await listMediaFiles(deployment)).toEqual([]));
  });

  it('allows the upload to be retried', async () => {
    await sendUpload();

    expect((await getSession(account, save.id)).status).toBe('saved');
  });
});

it('SIGKILL during a patient deletion rolls the whole deletion back', async () => {
  await createAccountWithPatient();
  const session = await createSavedSession(account, patient.id);

  await killServerAtWrite('consent_events', () => account.delete(`/patients/${patient.id}`));
  await restartServer();

  expect(await getSession(account, session.id)).toEqual(session);
  expect(await deployment.db('tombstones')).toEqual([]);
  await expectNoOrphanedFiles(deployment);
});

describe('SIGKILL during an account purge, between deleting rows and removing files', () => {
  let otherAccountFiles: string[];

  beforeAll(async () => {
    otherAccountFiles = await listMediaFiles(deployment);
    await createAccountWithPatient();
    await createSavedSession(account, patient.id);
    await killServerAtWrite('rate_limits', () => account.delete('/account'));
    await restartServer();
    await waitForAccountDeletion(deployment, account.id);
  });

  it('leaves no row except the deletion request after a restart', async () => {
    const values = [account.id, account.email, patient.id];

    expect(await findTablesContaining(deployment, values)).toEqual(['deletion_requests']);
  });

  it('leaves no file after a restart', async () => {
    expect(await listMediaFiles(deployment)).toEqual(otherAccountFiles);
  });

  it('sends one confirmation after a restart', () => {
    expect(deployment.inbox.messages).toMatchObject([{ to: account.email }]);
  });
});

describe('SIGTERM with an upload and a generation in flight', () => {
  let outcomes: { upload: string; generation: string };

  beforeAll(async () => {
    await createAccountWithPatient();
    const save = await startSessionSave(account, patient.id);
    const lock = await lockTable(deployment, 'captures');
    const upload = uploadCapture(account, save.id, save.captureIds[0]);
    const generation = requestProjection(account, randomUUID(), patient.id);
    await lock.waitForBlockedQueries(2);

    server.child.kill('SIGTERM');
    await server.printed(/Stopping/);
    await lock.release();

    outcomes = { upload: (await upload).outcome, generation: (await generation).outcome };
  });

  it('completes both requests', () => {
    expect(outcomes).toEqual({ upload: '201', generation: '200' });
  });

  it('exits with code 0', async () => {
    expect(await server.exited).toBe(0);
  });

  it('leaves no orphaned file', () => expectNoOrphanedFiles(deployment));
});
