import { randomUUID } from 'node:crypto';
import type { Capture, Patient, Projection, Session } from '@semblante/domain';
import type { Express, Router } from 'express';
import { setUpMockModel } from '../support/mockModel';
import {
  createHttpClient,
  createTestAccount,
  setUpTestStack,
  type HttpClient,
  type HttpResponse,
  type TestAccount,
} from '../support/testServer';
import {
  buildPatient,
  buildSessionSave,
  createConsultation,
  createPatient,
  requestProjection,
  startSessionSave,
  uploadCapture,
  type SessionSaveBody,
} from './fixtures';

type RequestsByRoute = Record<string, (client: HttpClient) => Promise<HttpResponse>>;

let app: Express;
let owner: TestAccount;
let patient: Patient;
let session: Session;
let capture: Capture;
let projection: Projection;

const stack = setUpTestStack({
  model: setUpMockModel(),
  front(_server, api) {
    app = api;
    return api;
  },
});

beforeAll(async () => {
  owner = await createTestAccount(stack);
  ({ patient, session, capture, projection } = await createConsultation(owner));
});

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/register',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'POST /auth/password-reset',
  'POST /auth/password-reset/confirm',
];

const ACCOUNT_SCOPED_REQUESTS: RequestsByRoute = {
  'GET /account': client => client.get('/account'),
  'PUT /account': client => client.put('/account', { id: owner.id, name: 'Someone Else' }),
  'DELETE /account': client => client.delete('/account'),
  'GET /changes': client => client.get('/changes?since=0'),
  'GET /patients': client => client.get('/patients'),
  'GET /patients/suggest': client => client.get('/patients/suggest?q=ana'),
};

const RECORD_READS: RequestsByRoute = {
  'GET /patients/:id': client => client.get(`/patients/${patient.id}`),
  'GET /patients/:id/sessions': client => client.get(`/patients/${patient.id}/sessions`),
  'GET /sessions/:id': client => client.get(`/sessions/${session.id}`),
  'GET /sessions/:id/captures/:captureId/image': client => client.get(capture.imageUrl),
  'GET /sessions/:id/captures/:captureId/thumbnail': client => client.get(capture.thumbnailUrl),
  'GET /sessions/:id/projections/:projectionId/image': client => client.get(projection.imageUrl),
  'GET /sessions/:id/projections/:projectionId/comparison': client =>
    client.get(projection.comparisonUrl),
};

const RECORD_WRITES: RequestsByRoute = {
  'POST /patients': client => client.post('/patients', buildPatient({ id: patient.id })),
  'POST /patients/:id': client => client.post(`/patients/${patient.id}`, buildPatient()),
  'PUT /patients/:id': client => client.put(`/patients/${patient.id}`, { name: 'Eva' }),
  'DELETE /patients/:id': client => client.delete(`/patients/${patient.id}`),
  'POST /sessions': client => client.post('/sessions', buildSessionSave(patient.id)),
  'DELETE /sessions/:id': client => client.delete(`/sessions/${session.id}`),
  'POST /sessions/:id/captures': client => uploadCapture(client, session.id, randomUUID()),
  'POST /sessions/:id/projections': client => requestProjection(client, randomUUID(), patient.id),
};

const PROTECTED_REQUESTS = { ...ACCOUNT_SCOPED_REQUESTS, ...RECORD_READS, ...RECORD_WRITES };

function listRoutes(router: Partial<Router>): string[] {
  const layers = router.stack ?? [];
  return layers.flatMap(({ route, handle }) => {
    if (!route) return listRoutes(handle as Partial<Router>);
    return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
  });
}

async function getOwnerData() {
  const paths = ['/account', '/changes?since=0', `/patients/${patient.id}/sessions`];
  const responses = await Promise.all(paths.map(path => owner.get(path)));
  return responses.map(response => response.body);
}

it('lists every route that the Express app registers', () => {
  const listedRoutes = [...PUBLIC_ROUTES, ...Object.keys(PROTECTED_REQUESTS)];

  expect(new Set(listRoutes(app.router))).toEqual(new Set(listedRoutes));
});

describe('without a token', () => {
  it.each(Object.entries(PROTECTED_REQUESTS))('%s returns 401', async (_route, sendRequest) => {
    expect((await sendRequest(createHttpClient(stack))).outcome).toBe('401 unauthorized');
  });
});

describe("with the owner's token", () => {
  it.each(Object.entries(RECORD_READS))('%s returns 200', async (_route, sendRequest) => {
    expect((await sendRequest(owner)).outcome).toBe('200');
  });
});

describe("with another practitioner's token", () => {
  let otherAccount: TestAccount;
  let expectedOwnerData: unknown[];

  beforeAll(async () => {
    expectedOwnerData = await getOwnerData();
  });
  beforeEach(async () => {
    otherAccount = await createTestAccount(stack);
  });
  afterEach(async () => {
    expect(await getOwnerData()).toEqual(expectedOwnerData);
  });

  it.each(Object.entries(ACCOUNT_SCOPED_REQUESTS))(
    "%s succeeds without exposing the owner's data",
    async (_route, sendRequest) => {
      const response = await sendRequest(otherAccount);

      expect(response.status).toBeLessThan(300);
      expect(response.bytes.toString()).not.toMatch(new RegExp(`${owner.id}|${patient.id}`));
    },
  );

  it.each(Object.entries(RECORD_READS))('%s returns 404', async (_route, sendRequest) => {
    expect((await sendRequest(otherAccount)).outcome).toBe('404 not_found');
  });

  it.each(Object.entries(RECORD_WRITES))('%s returns 403', async (_route, sendRequest) => {
    expect((await sendRequest(otherAccount)).outcome).toBe('403 forbidden');
  });

  describe('and their own patient and session', () => {
    let save: SessionSaveBody;
    const postSession = (overrides: object) =>
      otherAccount.post('/sessions', { ...save, ...overrides });

    beforeEach(async () => {
      save = await startSessionSave(otherAccount, (await createPatient(otherAccount)).id);
    });

    it.each([
      ["saving under the owner's session id", () => postSession({ id: session.id })],
      ["saving the owner's capture", () => postSession({ captureIds: [capture.id] })],
      ["saving the owner's projection", () => postSession({ projectionId: projection.id })],
      [
        "uploading under the owner's capture id",
        () => uploadCapture(otherAccount, save.id, capture.id),
      ],
      [
        "generating in the owner's session",
        () => requestProjection(otherAccount, session.id, save.patientId),
      ],
      [
        "generating under the owner's projection id",
        () => requestProjection(otherAccount, save.id, save.patientId, projection.id),
      ],
    ])('%s returns 403', async (_description, sendRequest) => {
      expect((await sendRequest()).outcome).toBe('403 forbidden');
    });

    it.each([
      ['capture', () => `/sessions/${save.id}/captures/${capture.id}/image`],
      ['projection', () => `/sessions/${save.id}/projections/${projection.id}/image`],
    ])("reading the owner's %s returns 404", async (_record, getPath) => {
      expect((await otherAccount.get(getPath())).outcome).toBe('404 not_found');
    });
  });
});
