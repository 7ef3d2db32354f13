import { randomUUID } from 'node:crypto';
import type { Patient, Projection, Session, Size } from '@semblante/domain';
import frontal from '../../dev/samplePatient/frontal.json';
import { loadSamplePhoto } from '../support/samplePatient';
import { dumpDatabaseRows, type ServerStorage } from '../support/testDatabase';
import {
  createPhotoForm,
  createUniqueEmail,
  TEST_PASSWORD,
  type HttpClient,
} from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

export const CONSENTED_AT = '2026-03-01T12:00:00.000Z';
export const SELECTION = { zoneCode: 'chin', procedureCode: 'chinFiller', polygon: null };

// Downscaled, because image processing would otherwise dominate the run time.
export const testPhoto = loadSamplePhoto(320);

/** Returns a copy of `jpeg` whose frame header declares `size`. The pixel data is unchanged. */
export function replaceDeclaredSize(jpeg: Buffer, size: Size) {
  const copy = Buffer.from(jpeg);
  const frameHeaderIndex = copy.indexOf(Buffer.from([0xff, 0xc0]));
  copy.writeUInt16BE(size.height, frameHeaderIndex + 5);
  copy.writeUInt16BE(size.width, frameHeaderIndex + 7);
  return copy;
}

export const buildRegistration = (overrides = {}) => ({
  name: 'Helena Prado',
  email: createUniqueEmail(),
  password: TEST_PASSWORD,
  profession: 'dentist',
  lgpdConsentVersion: '1',
  ...overrides,
});

export const buildPatient = (overrides = {}) => ({
  id: randomUUID(),
  name: 'Ana Souza',
  imageConsentAt: CONSENTED_AT,
  ...overrides,
});

export const buildSessionSave = (patientId: string, overrides = {}) => ({
  id: randomUUID(),
  patientId,
  createdAt: '2026-03-02T09:30:00.000Z',
  selections: [SELECTION],
  captureIds: [randomUUID()],
  ...overrides,
});
export type SessionSaveBody = ReturnType<typeof buildSessionSave>;

export async function createPatient(client: HttpClient, overrides = {}): Promise<Patient> {
  const response = await client.post('/patients', buildPatient(overrides));
  expect(response.outcome).toBe('201');
  return response.body;
}

export async function uploadCapture(
  client: HttpClient,
  sessionId: string,
  captureId: string,
  overrides = {},
) {
  const form = createPhotoForm({ id: captureId, angle: 'frontal', ...overrides }, await testPhoto);
  return client.post(`/sessions/${sessionId}/captures`, form);
}

export async function requestProjection(
  client: HttpClient,
  sessionId: string,
  patientId: string,
  projectionId: string = randomUUID(),
) {
  const { contours } = frontal;
  const request = { id: projectionId, patientId, selections: [SELECTION], contours };
  const form = createPhotoForm(request, await testPhoto);
  return client.post(`/sessions/${sessionId}/projections`, form);
}

/** Sends `POST /sessions` but uploads no capture, so the session stays unsaved. */
export async function startSessionSave(client: HttpClient, patientId: string, overrides = {}) {
  const save = buildSessionSave(patientId, overrides);
  expect((await client.post('/sessions', save)).outcome).toBe('201');
  return save;
}

export async function getSession(client: HttpClient, sessionId: string): Promise<Session> {
  const response = await client.get(`/sessions/${sessionId}`);
  expect(response.outcome).toBe('200');
  return response.body;
}

export async function createSavedSession(client: HttpClient, patientId: string, overrides = {}) {
  const { id, captureIds } = await startSessionSave(client, patientId, overrides);
  expect((await uploadCapture(client, id, captureIds[0])).outcome).toBe('201');
  return getSession(client, id);
}

/** Creates a patient and a saved session with one capture, one selection and one projection. */
export async function createConsultation(client: HttpClient, patientOverrides = {}) {
  const patient = await createPatient(client, patientOverrides);
  const sessionId = randomUUID();
  const response = await requestProjection(client, sessionId, patient.id);
  expect(response.outcome).toBe('200');
  const projection: Projection = response.body;
  const overrides = { id: sessionId, projectionId: projection.id };
  const session = await createSavedSession(client, patient.id, overrides);
  return { patient, session, projection, capture: session.captures[0] };
}
export type Consultation = Awaited<ReturnType<typeof createConsultation>>;

export async function getPatientNames(client: HttpClient, path: string, query = '') {
  const response = await client.get(`${path}?q=${encodeURIComponent(query)}`);
  const patients: Patient[] = response.body.items;
  return patients.map(patient => patient.name);
}

/** Follows the `next` cursor until it is null. */
export async function getAllPages<Item = Patient>(client: HttpClient, pathWithQuery: string) {
  const pages: Item[][] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const response = await client.get(`${pathWithQuery}&cursor=${cursor}`);
    pages.push(response.body.items);
    cursor = response.body.next;
  }
  return pages;
}

/** Returns the sorted names of the tables in which any row contains any of `values`. */
export async function findTablesContaining(storage: ServerStorage, values: string[]) {
  const rows = await dumpDatabaseRows(storage);
  const matches = rows.filter(row => values.some(value => row.json.includes(value)));
  return [...new Set(matches.map(row => row.table))].sort();
}

export function waitForAccountDeletion({ db }: ServerStorage, practitionerId: string) {
  return waitUntil(async () => {
    const [request] = await db('deletion_requests').where({ practitioner_id: practitionerId });
    expect(request.completed_at).not.toBeNull();
    return request;
  });
}
