import { randomUUID } from 'node:crypto';
import type { AccountApi } from '../../src/services/api/ApiClient';
import type { Backend } from './backends';
import { createTestClient, createTestPatient, expectServerError } from './testClient';
import { createTestSession, PHOTO_PATH, type TestSession } from './testSession';

export function defineSessionTests(backend: Backend) {
  let session: TestSession;
  let api: AccountApi;
  beforeEach(async () => {
    session = await createTestSession(backend);
    ({ api } = session);
    await api.saveSession(session.request);
  });

  const uploadFrontal = (path = PHOTO_PATH) =>
    api.uploadCapture(session.id, session.captures[0], path);

  const writeRequests: [string, () => Promise<unknown>][] = [
    ['saveSession', () => api.saveSession(session.request)],
    ['uploadCapture', () => uploadFrontal()],
    ['generateProjection', () => session.generateProjection()],
  ];

  it('stays unsaved while a capture in captureIds is missing', async () => {
    const capture = await uploadFrontal();
    const expected = { status: 'draft', syncedAt: null, captures: [capture] };
    expect(await api.saveSession(session.request)).toMatchObject(expected);
  });

  it('returns the whole session once every capture is uploaded', async () => {
    await session.saveWithCaptures();
    expect(await api.getSession(session.id)).toEqual({
      id: session.id,
      patientId: session.patientId,
      status: 'saved',
      createdAt: session.request.createdAt,
      syncedAt: expect.any(String),
      errorCode: null,
      selections: session.request.selections,
      projection: null,
      captures: session.captures.map(capture => ({
        ...capture,
        width: expect.any(Number),
        height: expect.any(Number),
        imageUrl: expect.any(String),
        thumbnailUrl: expect.any(String),
      })),
    });
  });

  it('changes nothing when the save and its uploads are repeated', async () => {
    await session.saveWithCaptures();
    const expected = await api.listSessions(session.patientId, {});
    await session.saveWithCaptures();
    expect(await api.listSessions(session.patientId, {})).toEqual(expected);
  });

  it('rejects different content for a saved session', async () => {
    await session.saveWithCaptures();
    await expectServerError(session.saveWithCaptures({ selections: [] }), 'session_saved');
  });

  it('rejects a session id that belongs to another patient', async () => {
    const { id: patientId } = await createTestPatient(api);
    await expectServerError(session.saveWithCaptures({ patientId }), 'conflict');
  });

  it("reports the patient's new lastSessionAt as a change", async () => {
    const { cursor } = await api.listChanges(null);
    await session.saveWithCaptures();
    const { patients } = await api.listChanges(cursor);
    expect(patients).toMatchObject([{ lastSessionAt: session.request.createdAt }]);
  });

  it('clears lastSessionAt when the only saved session is deleted', async () => {
    await session.saveWithCaptures();
    await api.deleteSession(session.id);
    expect(await api.getPatient(session.patientId)).toMatchObject({ lastSessionAt: null });
  });

  it('pages sessions newest first', async () => {
    const newerId = randomUUID();
    await api.saveSession({ ...session.request, id: newerId, createdAt: '2026-03-01T00:00:00Z' });
    const firstPage = await api.listSessions(session.patientId, { limit: 1 });
    const secondPage = await api.listSessions(session.patientId, { cursor: firstPage.next! });
    expect(firstPage.items).toMatchObject([{ id: newerId }]);
    expect(secondPage).toMatchObject({ items: [{ id: session.id }], next: null });
  });

  it('downloads an image to the given path', async () => {
    const { thumbnailUrl } = await uploadFrontal();
    await api.download(thumbnailUrl, 'thumbnail.jpg');
    expect(backend.files.contents.get('thumbnail.jpg')?.length).toBeGreaterThan(0);
  });

  it("hides another practitioner's image", async () => {
    const { imageUrl } = await uploadFrontal();
    const otherClient = await createTestClient(backend);
    await expectServerError(otherClient.api.download(imageUrl, 'other.jpg'), 'not_found');
  });

  it('rejects an upload of a missing file without a status', async () => {
    const expected = { code: 'file_missing', status: null };
    await expect(uploadFrontal('missing.jpg')).rejects.toMatchObject(expected);
  });

  it('rejects an empty photo', async () => {
    backend.files.contents.set('empty.jpg', new Uint8Array());
    await expectServerError(uploadFrontal('empty.jpg'), 'image_empty');
  });

  it.each(writeRequests)('rejects %s without image consent', async (_method, sendRequest) => {
    await api.updatePatient(session.patientId, { imageConsentAt: null });
    await expectServerError(sendRequest(), 'consent_required');
  });

  it.each(writeRequests)('rejects %s on a deleted session', async (_method, sendRequest) => {
    await api.deleteSession(session.id);
    await expectServerError(sendRequest(), 'gone');
  });

  it.each(writeRequests)('rejects %s for a deleted patient', async (_method, sendRequest) => {
    await api.deletePatient(session.patientId);
    await expectServerError(sendRequest(), 'gone');
  });

  it("reports a deleted patient's sessions as deleted", async () => {
    const { cursor } = await api.listChanges(null);
    await api.deletePatient(session.patientId);
    expect(await api.listChanges(cursor)).toMatchObject({ deletedSessionIds: [session.id] });
  });
}
