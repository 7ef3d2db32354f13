import { randomUUID } from 'node:crypto';
import type { Patient } from '@semblante/domain';
import { createTestAccount, setUpTestStack, type TestAccount } from '../support/testServer';
import {
  buildPatient,
  CONSENTED_AT,
  createPatient,
  getAllPages,
  getPatientNames,
} from './fixtures';

const OPTIONAL_FIELDS = {
  birthDate: '1985-03-07',
  sex: 'female',
  phone: '11 5555-0100',
  notes: 'Alergia\nà lidocaína',
};
const stack = setUpTestStack();
let account: TestAccount;

beforeEach(async () => {
  account = await createTestAccount(stack);
});

describe('POST /patients', () => {
  it('stores every field', async () => {
    const request = buildPatient(OPTIONAL_FIELDS);

    await account.post('/patients', request);

    expect((await account.get(`/patients/${request.id}`)).body).toEqual({
      ...request,
      lastSessionAt: null,
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
    });
  });

  it('accepts an upper-case id as a path parameter', async () => {
    const id = randomUUID();

    const response = await account.post(`/patients/${id.toUpperCase()}`, { name: 'Ana Souza' });

    expect(response.body).toMatchObject({ id, name: 'Ana Souza' });
  });

  it('creates one patient from concurrent duplicates', async () => {
    const id = randomUUID();

    await Promise.all(Array.from({ length: 3 }, () => createPatient(account, { id })));

    expect(await getPatientNames(account, '/patients')).toEqual(['Ana Souza']);
  });

  it('does not overwrite a later edit when replayed', async () => {
    const { id } = await createPatient(account);
    await account.put(`/patients/${id}`, { name: 'Ana Lima' });

    expect((await createPatient(account, { id })).name).toBe('Ana Lima');
  });
});

describe('PUT /patients/:id', () => {
  let patient: Patient;
  const updatePatient = (changes: object) => account.put(`/patients/${patient.id}`, changes);

  beforeEach(async () => {
    patient = await createPatient(account, OPTIONAL_FIELDS);
  });

  it('merges concurrent edits of different fields', async () => {
    await Promise.all([updatePatient({ phone: '5555-0199' }), updatePatient({ notes: null })]);

    expect((await account.get(`/patients/${patient.id}`)).body).toEqual({
      ...patient,
      phone: '5555-0199',
      notes: null,
      updatedAt: expect.any(String),
    });
  });

  it('advances updatedAt even if the database clock has moved back', async () => {
    const row = stack.db('patients').where({ id: patient.id });
    await row.update({ updated_at: new Date('2999-01-01T00:00:00.000Z') });

    expect((await updatePatient({ notes: null })).body.updatedAt).toBe('2999-01-01T00:00:00.001Z');
  });

  it('makes the patient searchable by the new name only', async () => {
    await updatePatient({ name: 'Ana Lima' });

    expect(await getPatientNames(account, '/patients', 'lima')).toEqual(['Ana Lima']);
    expect(await getPatientNames(account, '/patients', 'souza')).toEqual([]);
  });

  it('returns 404 for an unknown id instead of creating a patient', async () => {
    const response = await account.put(`/patients/${randomUUID()}`, buildPatient());

    expect(response.outcome).toBe('404 not_found');
  });

  it('records one consent event per change of imageConsentAt', async () => {
    const renewedAt = '2026-05-01T08:00:00.000Z';

    for (const imageConsentAt of [CONSENTED_AT, undefined, null, null, renewedAt]) {
      await updatePatient({ imageConsentAt });
    }

    const events = await stack.db('consent_events').where({ patient_id: patient.id }).orderBy('id');
    const timestamps = events.map(event => event.image_consent_at?.toISOString() ?? null);
    expect(timestamps).toEqual([CONSENTED_AT, null, renewedAt]);
  });
});

describe('GET /patients', () => {
  const createPatientsWithSameName = (count: number) =>
    Promise.all(Array.from({ length: count }, () => createPatient(account)));

  it('omits the sex, phone and notes', async () => {
    const { id, name, birthDate, imageConsentAt } = await createPatient(account, OPTIONAL_FIELDS);

    expect((await account.get('/patients?q=&cursor=&limit=20')).body).toEqual({
      items: [{ id, name, birthDate, imageConsentAt, lastSessionAt: null }],
      next: null,
    });
  });

  it('returns each of 45 patients with the same name once, in pages of 20', async () => {
    const patients = await createPatientsWithSameName(45);

    const pages = await getAllPages(account, '/patients?q=');

    expect(pages.map(page => page.length)).toEqual([20, 20, 5]);
    expect(pages.flat().map(({ id }) => id)).toEqual(patients.map(({ id }) => id).sort());
  });

  it('keeps a cursor valid after its row is deleted', async () => {
    await createPatientsWithSameName(3);
    const { body: firstPage } = await account.get('/patients?limit=1');
    const expected = await account.get(`/patients?cursor=${firstPage.next}`);

    await account.delete(`/patients/${firstPage.items[0].id}`);

    expect(expected.body.items).toHaveLength(2);
    expect((await account.get(`/patients?cursor=${firstPage.next}`)).body).toEqual(expected.body);
  });
});
