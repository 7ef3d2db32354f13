import { randomUUID } from 'node:crypto';
import type { ProjectionModel } from '../../../server/src/projections/ProjectionModel';
import { createDeferred } from '../../support/deferred';
import { createPhotoForm, type HttpClient } from '../../support/testServer';
import { createSelections, loadSamplePhoto, SAMPLE_FACE } from './samplePatient';

const DEFAULT_PHOTO = loadSamplePhoto(320);

/** A model that returns its input. Its implementation and calls are reset after each test. */
export function setUpMockModel() {
  const returnInput: ProjectionModel['edit'] = async request => request.picture;
  const edit = jest.fn(returnInput);
  afterEach(() => {
    edit.mockReset().mockImplementation(returnInput);
  });

  /** Blocks every `edit` call until the returned function is called. */
  function pauseEdits() {
    const resumed = createDeferred();
    edit.mockImplementation(async request => {
      await resumed.promise;
      return request.picture;
    });
    return resumed.resolve;
  }

  return { name: 'mock-model', generative: true, edit, pauseEdits };
}

/** Creates a patient with image consent and returns a client for one new session of that patient. */
export async function createTestSession(client: HttpClient, patientFields = {}) {
  const id = randomUUID();
  const patientId = randomUUID();
  const patient = { id: patientId, name: 'Ana Souza', imageConsentAt: '2026-03-01T12:00:00.000Z' };
  const response = await client.post('/patients', { ...patient, ...patientFields });
  expect(response.outcome).toBe('201');

  async function createProjectionForm(requestFields = {}, photo?: Buffer) {
    const request = {
      id: randomUUID(),
      patientId,
      selections: createSelections('lips', 'lipFiller'),
      ...SAMPLE_FACE,
      ...requestFields,
    };
    return createPhotoForm(request, photo ?? (await DEFAULT_PHOTO));
  }

  async function generateProjection(requestFields = {}, photo?: Buffer) {
    const form = await createProjectionForm(requestFields, photo);
    return client.post(`/sessions/${id}/projections`, form);
  }

  async function fetchSession() {
    const { body } = await client.get(`/sessions/${id}`);
    return body;
  }

  return { id, patientId, createProjectionForm, generateProjection, fetchSession };
}
export type TestSession = Awaited<ReturnType<typeof createTestSession>>;
