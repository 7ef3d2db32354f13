import { randomUUID } from 'node:crypto';
import { createPatient, testPhoto } from '../../server/fixtures';
import { createSelections, SAMPLE_FACE } from '../../support/samplePatient';
import { createPhotoForm, type HttpClient } from '../../support/testServer';

/** Creates a patient with image consent and returns a client for one new session of that patient. */
export async function createTestSession(client: HttpClient, patientFields = {}) {
  const id = randomUUID();
  const { id: patientId } = await createPatient(client, patientFields);

  async function createProjectionForm(requestFields = {}, photo?: Buffer) {
    const request = {
      id: randomUUID(),
      patientId,
      selections: createSelections('lips', 'lipFiller'),
      ...SAMPLE_FACE,
      ...requestFields,
    };
    return createPhotoForm(request, photo ?? (await testPhoto));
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
