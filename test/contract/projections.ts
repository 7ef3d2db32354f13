import { randomUUID } from 'node:crypto';
import { LIMITS } from '@semblante/domain';
import sharp from 'sharp';
import type { Backend } from './backends';
import { expectServerError } from './testClient';
import { createTestSession, PHOTO_PATH, type TestSession } from './testSession';

export function defineProjectionTests(backend: Backend) {
  let session: TestSession;
  beforeEach(async () => {
    session = await createTestSession(backend);
  });

  it('returns a projection whose id is the request id', async () => {
    const requestId = randomUUID();
    expect(await session.generateProjection(requestId)).toEqual({
      id: requestId,
      status: 'ok',
      imageUrl: expect.any(String),
      comparisonUrl: expect.any(String),
      model: expect.any(String),
      generative: false,
      remaining: LIMITS.generationsPerSession - 1,
    });
  });

  it('lists the unsaved session with only its frontal photo', async () => {
    await session.generateProjection();
    const { items } = await session.api.listSessions(session.patientId, {});
    expect(items).toMatchObject([{ status: 'projected', captures: [{ angle: 'frontal' }] }]);
  });

  it('returns the first result for a repeated request id', async () => {
    const projection = await session.generateProjection();
    expect(await session.generateProjection(projection.id)).toEqual(projection);
  });

  it.each([
    ['refuse', 'generation_refused', 'refused'],
    ['fail', 'generation_failed', 'failed'],
  ] as const)('maps model behaviour %s to %s and status %s', async (behaviour, code, status) => {
    backend.setModelBehaviour(behaviour);
    await expectServerError(session.generateProjection(), code);
    expect(await session.api.getSession(session.id)).toMatchObject({ status, errorCode: code });
  });

  it('returns the first error for a repeated request id', async () => {
    const requestId = randomUUID();
    backend.setModelBehaviour('fail');
    await expectServerError(session.generateProjection(requestId), 'generation_failed');
    backend.setModelBehaviour('succeed');
    await expectServerError(session.generateProjection(requestId), 'generation_failed');
  });

  it('does not count a refused generation toward the limit', async () => {
    backend.setModelBehaviour('refuse');
    await expectServerError(session.generateProjection(), 'generation_refused');
    backend.setModelBehaviour('succeed');
    const { remaining } = await session.generateProjection();
    expect(remaining).toBe(LIMITS.generationsPerSession - 1);
  });

  it('keeps the projection that the save names', async () => {
    const { remaining, ...projection } = await session.generateProjection();
    await session.saveWithCaptures({ projectionId: projection.id });
    expect(await session.api.getSession(session.id)).toMatchObject({ status: 'saved', projection });
  });

  it('deletes a projection that the save does not name', async () => {
    const { imageUrl } = await session.generateProjection();
    await session.saveWithCaptures({ projectionId: null });
    await expectServerError(session.api.download(imageUrl, 'projection.jpg'), 'not_found');
  });

  it('rejects a save with an unknown projectionId', async () => {
    await expectServerError(session.saveWithCaptures({ projectionId: randomUUID() }), 'conflict');
  });

  describe('saving a projection', () => {
    let projectionId: string;
    beforeEach(async () => {
      projectionId = (await session.generateProjection()).id;
    });

    async function replacePhoto() {
      const { contents } = backend.files;
      contents.set(PHOTO_PATH, await sharp(contents.get(PHOTO_PATH)).flop().toBuffer());
    }

    it('is rejected with different selections', async () => {
      const selections = [{ ...session.request.selections[0], procedureCode: 'caha' as const }];
      await expectServerError(session.saveWithCaptures({ projectionId, selections }), 'conflict');
    });

    it('is rejected with a different frontal photo', async () => {
      await replacePhoto();
      await expectServerError(session.saveWithCaptures({ projectionId }), 'conflict');
    });

    it('is rejected without a frontal photo', async () => {
      const captureIds = [session.captures[1].id];
      await expectServerError(session.saveWithCaptures({ projectionId, captureIds }), 'conflict');
    });

    it('does not list it beside a different frontal photo while the save is incomplete', async () => {
      await replacePhoto();
      await session.api.saveSession({ ...session.request, projectionId });
      await session.api.uploadCapture(session.id, session.captures[0], PHOTO_PATH);
      expect((await session.api.getSession(session.id)).projection).toBeNull();
    });
  });

  it('rejects a generation for a saved session', async () => {
    await session.saveWithCaptures();
    await expectServerError(session.generateProjection(), 'session_saved');
  });
}
