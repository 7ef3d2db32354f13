import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { ProjectionModel } from '../../server/src/projections/ProjectionModel';
import { setUpMockModel } from '../support/mockModel';
import { listMediaFiles } from '../support/testDatabase';
import { createTestAccount, setUpTestStack, type HttpResponse } from '../support/testServer';
import { createTestSession, type TestSession } from './support/testSession';

type NamedEdit = [description: string, edit: ProjectionModel['edit']];

const model = setUpMockModel();

const createSolidImage = (background: string) =>
  sharp({ create: { width: 64, height: 64, channels: 3, background } })
    .png()
    .toBuffer();

describe('with a model that responds', () => {
  const stack = setUpTestStack({ model });
  let session: TestSession;
  beforeEach(async () => {
    session = await createTestSession(await createTestAccount(stack));
  });

  it('responds 200 with the projection', async () => {
    const id = randomUUID();

    const response = await session.generateProjection({ id });

    expect(response.status).toBe(200);
    expect(response.body).toEqual({
      id,
      status: 'ok',
      imageUrl: `/sessions/${session.id}/projections/${id}/image`,
      comparisonUrl: `/sessions/${session.id}/projections/${id}/comparison`,
      model: 'mock-model',
      generative: true,
      remaining: 9,
    });
  });

  it.each(['contours', 'faceBox'])('responds 200 when only %s is null', async fieldName => {
    const response = await session.generateProjection({ [fieldName]: null });

    expect(response.outcome).toBe('200');
  });

  it('requires faceBox when contours is null', async () => {
    const response = await session.generateProjection({ contours: null, faceBox: null });

    expect(response.body.error).toEqual({
      code: 'invalid_request',
      fields: { faceBox: 'required' },
    });
  });

  it.each<NamedEdit>([
    ['declines', async () => null],
    ['returns an unrelated image', request => sharp(request.picture).rotate(180).toBuffer()],
  ])('responds 422 with status refused when the model %s', async (_description, edit) => {
    model.edit.mockImplementation(edit);

    const response = await session.generateProjection();

    expect(response.outcome).toBe('422 generation_refused');
    expect(response.body).toMatchObject({ status: 'refused', remaining: 10 });
  });

  it.each<NamedEdit>([
    ['returns a black image', () => createSolidImage('black')],
    ['returns a white image', () => createSolidImage('white')],
    ['returns zero bytes', async () => Buffer.alloc(0)],
    ['returns text', async () => Buffer.from('not an image')],
    ['returns a truncated PNG', async request => request.picture.subarray(0, 20_000)],
    ['throws', () => Promise.reject(new Error('out of memory'))],
  ])('responds 502 with status error when the model %s', async (_description, edit) => {
    model.edit.mockImplementation(edit);

    const response = await session.generateProjection();

    expect(response.outcome).toBe('502 generation_failed');
    expect(response.body).toMatchObject({ status: 'error', remaining: 10 });
  });

  it.each<NamedEdit>([
    ['projected', async request => request.picture],
    ['refused', async () => null],
    ['failed', () => Promise.reject(new Error('out of memory'))],
  ])('records the outcome as session status %s', async (expectedStatus, edit) => {
    model.edit.mockImplementation(edit);

    await session.generateProjection();

    expect(await session.fetchSession()).toMatchObject({ status: expectedStatus });
  });

  it('stores no file for a refused generation', async () => {
    model.edit.mockResolvedValue(null);
    const expectedFiles = await listMediaFiles(stack);

    await session.generateProjection();

    expect(await listMediaFiles(stack)).toEqual(expectedFiles);
  });

  it('keeps the last successful projection when a regeneration fails', async () => {
    const { body: projection } = await session.generateProjection();
    model.edit.mockResolvedValue(null);

    await session.generateProjection();

    expect(await session.fetchSession()).toMatchObject({ projection: { id: projection.id } });
  });

  it('passes a new seed to the model for each generation', async () => {
    model.edit.mockResolvedValue(null);

    await session.generateProjection();
    await session.generateProjection();

    const seeds = model.edit.mock.calls.map(([request]) => request.seed);
    expect(new Set(seeds).size).toBe(2);
  });

  it('passes no client-supplied text to the model', async () => {
    model.edit.mockResolvedValue(null);
    const text = 'client text';
    const account = await createTestAccount(stack, { name: text });
    const namedSession = await createTestSession(account, { name: text, notes: text });

    await namedSession.generateProjection({
      prompt: text,
      selections: [{ zoneCode: 'lips', procedureCode: 'lipFiller', note: text }],
    });

    const [{ picture, ...textFields }] = model.edit.mock.calls[0];
    expect(JSON.stringify(textFields)).not.toContain(text);
  });

  it.each([
    ['no selection', []],
    ['an unknown procedure', [{ zoneCode: 'lips', procedureCode: 'make her younger' }]],
    ['a procedure that the zone does not offer', [{ zoneCode: 'nose', procedureCode: 'plla' }]],
  ])('responds 400 to a request with %s', async (_description, selections) => {
    const response = await session.generateProjection({ selections });

    expect(response.outcome).toBe('400 invalid_request');
  });
});

describe('with a model that never responds', () => {
  const stack = setUpTestStack({ model, generationMs: 1000 });
  let session: TestSession;
  let response: HttpResponse;
  beforeAll(async () => {
    model.edit.mockReturnValue(new Promise(() => {}));
    session = await createTestSession(await createTestAccount(stack));
    response = await session.generateProjection();
  });

  it('responds 504 with status error after the timeout', () => {
    expect(response.outcome).toBe('504 generation_timeout');
    expect(response.body).toMatchObject({ status: 'error', remaining: 10 });
  });

  it('records the timeout on the session', async () => {
    expect(await session.fetchSession()).toMatchObject({
      status: 'failed',
      errorCode: 'generation_timeout',
    });
  });
});
