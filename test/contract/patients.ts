import { randomUUID } from 'node:crypto';
import { type Patient, type PatientRow } from '@semblante/domain';
import type { AccountApi } from '../../src/services/api/ApiClient';
import type { Backend } from './backends';
import { CONSENT_AT, createTestClient, createTestPatient, expectServerError } from './testClient';

type PatientRequest = (api: AccountApi, id: string) => Promise<unknown>;

const REQUESTS = {
  getPatient: (api, id) => api.getPatient(id),
  listSessions: (api, id) => api.listSessions(id, {}),
  createPatient: (api, id) => api.createPatient({ id, name: 'Bia Lima' }),
  updatePatient: (api, id) => api.updatePatient(id, { name: 'Bia Lima' }),
  deletePatient: (api, id) => api.deletePatient(id),
} satisfies Record<string, PatientRequest>;

const getNames = (rows: PatientRow[]) => rows.map(row => row.name);

export function definePatientTests(backend: Backend) {
  let api: AccountApi;
  let patient: Patient;
  beforeEach(async () => {
    ({ api } = await createTestClient(backend));
    patient = await createTestPatient(api);
  });

  async function createPatients(names: string[]) {
    for (const name of names) await createTestPatient(api, { name });
  }

  it('normalizes the whitespace of a name', async () => {
    const { id } = await createTestPatient(api, { name: '  maria  da conceição ' });
    expect((await api.getPatient(id)).name).toBe('maria da conceição');
  });

  it('defaults omitted fields to null', async () => {
    expect(await api.getPatient(patient.id)).toEqual({
      id: patient.id,
      name: 'Ana Souza',
      birthDate: null,
      sex: null,
      phone: null,
      notes: null,
      imageConsentAt: CONSENT_AT,
      lastSessionAt: null,
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
    });
  });

  it('rejects an invalid name with a field error', async () => {
    await expect(createTestPatient(api, { name: 'A' })).rejects.toMatchObject({
      status: 400,
      fields: { name: 'name_too_short' },
    });
  });

  it('updates only the fields in the request', async () => {
    const expected = { ...patient, notes: 'Allergic', updatedAt: expect.any(String) };
    expect(await api.updatePatient(patient.id, { notes: 'Allergic' })).toEqual(expected);
  });

  it('ignores a consent grant that is no newer than the withdrawn one', async () => {
    await api.updatePatient(patient.id, { imageConsentAt: null });
    const changes = { imageConsentAt: CONSENT_AT, notes: 'Allergic' };
    expect(await api.updatePatient(patient.id, changes)).toMatchObject({
      imageConsentAt: null,
      notes: 'Allergic',
    });
  });

  it('accepts a new consent grant after a withdrawal', async () => {
    await api.updatePatient(patient.id, { imageConsentAt: null });
    const changes = { imageConsentAt: '2026-02-01T12:00:00.000Z' };
    expect(await api.updatePatient(patient.id, changes)).toMatchObject(changes);
  });

  it('increases updatedAt on every update', async () => {
    const { updatedAt } = await api.updatePatient(patient.id, { notes: 'Allergic' });
    expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(patient.updatedAt));
  });

  it('keeps a later update when the create request is repeated', async () => {
    const updatedPatient = await api.updatePatient(patient.id, { name: 'Ana Lima' });
    expect(await api.createPatient({ id: patient.id, name: 'Ana Souza' })).toEqual(updatedPatient);
  });

  it('does not create a patient on update', async () => {
    await expectServerError(REQUESTS.updatePatient(api, randomUUID()), 'not_found');
  });

  it('lists only the row fields', async () => {
    const { id, name, birthDate, imageConsentAt, lastSessionAt } = patient;
    const items = [{ id, name, birthDate, imageConsentAt, lastSessionAt }];
    expect(await api.listPatients({})).toEqual({ items, next: null });
  });

  it('pages by normalized name without skipping duplicate names', async () => {
    await createPatients(['Zélia', 'Maria Silva', 'Ângela', 'Maria Silva']);
    const firstPage = await api.listPatients({ limit: 3 });
    const secondPage = await api.listPatients({ limit: 3, cursor: firstPage.next! });
    expect(getNames(firstPage.items)).toEqual(['Ana Souza', 'Ângela', 'Maria Silva']);
    expect(getNames(secondPage.items)).toEqual(['Maria Silva', 'Zélia']);
    expect(secondPage.next).toBeNull();
  });

  it('searches every word in any order, ignoring case and accents', async () => {
    await createPatients(['Ana da Conceição']);
    const { items } = await api.listPatients({ q: 'CONCEICAO ana' });
    expect(getNames(items)).toEqual(['Ana da Conceição']);
  });

  it('suggests five patients, prefix matches first', async () => {
    await createPatients(['Adriana', 'Mariana', 'Ana Brito', 'Anabela', 'Ana Costa']);
    expect(getNames(await api.suggestPatients('ana'))).toEqual([
      'Ana Brito',
      'Ana Costa',
      'Ana Souza',
      'Anabela',
      'Adriana',
    ]);
  });

  it.each([
    ['getPatient', 'not_found'],
    ['listSessions', 'not_found'],
    ['createPatient', 'forbidden'],
    ['updatePatient', 'forbidden'],
    ['deletePatient', 'forbidden'],
  ] as const)("rejects %s on another practitioner's patient with %s", async (method, code) => {
    const otherClient = await createTestClient(backend);
    await expectServerError(REQUESTS[method](otherClient.api, patient.id), code);
  });

  it.each([
    ['getPatient', 'not_found'],
    ['listSessions', 'not_found'],
    ['createPatient', 'gone'],
    ['updatePatient', 'gone'],
  ] as const)('rejects %s on a deleted patient with %s', async (method, code) => {
    await api.deletePatient(patient.id);
    await expectServerError(REQUESTS[method](api, patient.id), code);
  });

  it('accepts a repeated delete', async () => {
    await api.deletePatient(patient.id);
    await expect(api.deletePatient(patient.id)).resolves.toBeUndefined();
  });

  it('rejects a create that arrives after its delete', async () => {
    const id = randomUUID();
    await api.deletePatient(id);
    await expectServerError(REQUESTS.createPatient(api, id), 'gone');
  });

  it('reports no changes for a null cursor', async () => {
    expect(await api.listChanges(null)).toEqual({
      patients: [],
      deletedPatientIds: [],
      deletedSessionIds: [],
      cursor: expect.any(String),
    });
  });

  it('reports the updates and deletions after a cursor', async () => {
    const deletedPatient = await createTestPatient(api);
    const { cursor } = await api.listChanges(null);
    const updatedPatient = await api.updatePatient(patient.id, { imageConsentAt: null });
    await api.deletePatient(deletedPatient.id);
    expect(await api.listChanges(cursor)).toMatchObject({
      patients: [updatedPatient],
      deletedPatientIds: [deletedPatient.id],
    });
  });

  it('rejects a malformed changes cursor', async () => {
    await expectServerError(api.listChanges('malformed'), 'invalid_request');
  });
}
