import { randomUUID } from 'node:crypto';
import type { NewCapture, SessionSave } from '@semblante/domain';
import frontalFace from '../../dev/samplePatient/frontal.json';
import { testPhoto } from '../server/fixtures';
import type { Backend } from './backends';
import { createTestClient, createTestPatient } from './testClient';

export const PHOTO_PATH = 'photo.jpg';

/** A new account and patient, with the requests for one two-angle session that is not yet sent. */
export async function createTestSession(backend: Backend) {
  backend.files.contents.set(PHOTO_PATH, await testPhoto);
  backend.setModelBehaviour('succeed');
  const { api } = await createTestClient(backend);
  const { id: patientId } = await createTestPatient(api);
  const id = randomUUID();
  const { faceBox, contours } = frontalFace;
  const captures: NewCapture[] = [
    { id: randomUUID(), angle: 'frontal', yawDeg: 1, faceBox, contours },
    { id: randomUUID(), angle: 'leftProfile', yawDeg: null, faceBox: null, contours: null },
  ];
  const selections: SessionSave['selections'] = [
    { id: randomUUID(), zoneCode: 'chin', procedureCode: 'chinFiller', polygon: null },
  ];
  const request: SessionSave = {
    id,
    patientId,
    createdAt: '2026-02-03T09:30:00.000Z',
    selections,
    captureIds: captures.map(capture => capture.id),
    projectionId: null,
  };

  return {
    api,
    id,
    patientId,
    captures,
    request,
    async saveWithCaptures(overrides: Partial<SessionSave> = {}) {
      await api.saveSession({ ...request, ...overrides });
      for (const capture of captures) await api.uploadCapture(id, capture, PHOTO_PATH);
    },
    generateProjection(requestId: string = randomUUID()) {
      const projectionRequest = { id: requestId, patientId, selections, faceBox, contours };
      return api.generateProjection(id, projectionRequest, PHOTO_PATH);
    },
  };
}

export type TestSession = Awaited<ReturnType<typeof createTestSession>>;
