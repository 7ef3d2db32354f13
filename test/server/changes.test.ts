import { randomUUID } from 'node:crypto';
import type { Changes, Patient } from '@semblante/domain';
import { PATIENTS_PER_REPLY } from '../../server/src/changes/listChanges';
import { lockTable } from '../support/testDatabase';
import { createTestAccount, setUpTestStack, type TestAccount } from '../support/testServer';
import { createPatient, createSavedSession } from './fixtures';

const NO_CHANGES = { patients: [], deletedPatientIds: [], deletedSessionIds: [] };
const stack = setUpTestStack();
let account: TestAccount;
let patient: Patient;
let cursor: string;

/** Returns the changes since the previous call and advances `cursor`. */
async function pullChanges(): Promise<Omit<Changes, 'cursor'>> {
  const { cursor: nextCursor, ...changes } = (await account.get(`/changes?since=${cursor}`)).body;
  cursor = nextCursor;
  return changes;
}

beforeEach(async () => {
  account = await createTestAccount(stack);
  patient = await createPatient(account);
  cursor = (await account.get('/changes')).body.cursor;
});

it('returns only the current cursor when `since` is omitted', async () => {
  expect((await account.get('/changes')).body).toEqual({ ...NO_CHANGES, cursor: '1' });
});

it('reports a consent withdrawal exactly once', async () => {
  const withdrawal = await account.put(`/patients/${patient.id}`, { imageConsentAt: null });

  expect(await pullChanges()).toEqual({ ...NO_CHANGES, patients: [withdrawal.body] });
  expect(await pullChanges()).toEqual(NO_CHANGES);
});

it("reports a saved session as a change of the patient's lastSessionAt", async () => {
  const { createdAt } = await createSavedSession(account, patient.id);

  expect(await pullChanges()).toMatchObject({
    patients: [{ id: patient.id, lastSessionAt: createdAt }],
  });
});

it('reports a deleted session', async () => {
  const session = await createSavedSession(account, patient.id);

  await account.delete(`/sessions/${session.id}`);

  expect((await pullChanges()).deletedSessionIds).toEqual([session.id]);
});

it('reports a deleted patient together with their sessions', async () => {
  const session = await createSavedSession(account, patient.id);

  await account.delete(`/patients/${patient.id}`);

  expect(await pullChanges()).toEqual({
    patients: [],
    deletedPatientIds: [patient.id],
    deletedSessionIds: [session.id],
  });
});

it('reports transactions that began before the previous pull and committed after it', async () => {
  const lock = await lockTable(stack, 'consent_events');
  const withdrawal = account.put(`/patients/${patient.id}`, { imageConsentAt: null });
  await lock.waitForBlockedQueries(1);
  const creation = createPatient(account, { imageConsentAt: null });
  await lock.waitForBlockedQueries(2);

  await pullChanges();
  await lock.release();

  const expectedPatients = [(await withdrawal).body, await creation];
  expect((await pullChanges()).patients).toEqual(expectedPatients);
});

it(`splits a backlog of more than ${PATIENTS_PER_REPLY} patients without losing a change`, async () => {
  const rows = Array.from({ length: PATIENTS_PER_REPLY + 1 }, (_value, index) => ({
    id: randomUUID(),
    practitioner_id: account.id,
    name: 'Ana',
    name_normalized: 'ana',
    revision: Number(cursor) + index + 1,
  }));
  await stack.db('patients').insert(rows);
  await stack.db('practitioners').where({ id: account.id }).increment('revision', rows.length);
  await account.delete(`/patients/${patient.id}`);

  const batches = [await pullChanges(), await pullChanges()];

  const receivedPatients = batches.flatMap(batch => batch.patients);
  expect(batches.map(batch => batch.patients.length)).toEqual([PATIENTS_PER_REPLY, 1]);
  expect(receivedPatients.map(({ id }) => id)).toEqual(rows.map(({ id }) => id));
  expect(batches.flatMap(batch => batch.deletedPatientIds)).toEqual([patient.id]);
});
