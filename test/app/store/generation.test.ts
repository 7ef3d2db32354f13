import { LIMITS, type ProjectionRequest } from '@semblante/domain';
import { generate } from '../../../src/store/drafts/generate';
import { removeSession } from '../../../src/store/sessions/thunks';
import { flushPromises, launchSignedInApp, MALAR_FILLER } from '../../support/testApp';
import {
  clearRequestLog,
  countRequests,
  getFilePaths,
  getServerSession,
  getWriteMethods,
  restartApp,
  setOnline,
  type SignedInApp,
} from './support';

const CHIN_FILLER = { zoneCode: 'chin', procedureCode: 'chinFiller' } as const;

let app: SignedInApp;
let sessionId: string;
beforeEach(async () => {
  app = await launchSignedInApp();
  sessionId = await app.createDraft(await app.createPatient(), { choices: [MALAR_FILLER] });
  clearRequestLog(app);
});

const getDraft = () => app.getSession(sessionId)!;

function getRequestIds() {
  const requests = app.services.network.getRequests('generateProjection');
  return requests.map(({ args }) => (args[1] as ProjectionRequest).id);
}

/** Starts a generation and returns a function that delivers its response. */
async function startPausedGeneration() {
  const resumeResponse = app.services.network.pauseResponse('generateProjection');
  const generation = app.runThunk(generate(sessionId));
  await flushPromises();
  return () => {
    resumeResponse();
    return generation;
  };
}

describe('the request', () => {
  it('uploads only the frontal photo', async () => {
    await app.generateProjection(sessionId);
    const [{ args }] = app.services.network.getRequests('generateProjection');
    expect(getWriteMethods(app)).toEqual(['generateProjection']);
    expect(args[2]).toBe(getDraft().captures.frontal?.photo.file);
  });

  it("waits for the patient's queued create and update", async () => {
    app.services.network.injectFault('createPatient', 'server_error');
    const patientId = await app.createPatient();
    await app.updatePatient(patientId, { notes: 'Allergic' });
    const draftId = await app.createDraft(patientId, { choices: [MALAR_FILLER] });
    clearRequestLog(app);
    await app.generateProjection(draftId);
    expect(getWriteMethods(app)).toEqual(['createPatient', 'updatePatient', 'generateProjection']);
  });

  it('is not sent offline, nor after reconnecting', async () => {
    await setOnline(app, false);
    await app.generateProjection(sessionId);
    expect(getDraft()).toMatchObject({ place: 'draft', status: 'zoned', errorCode: 'offline' });
    await setOnline(app, true);
    expect(getWriteMethods(app)).toEqual([]);
  });

  it('is sent once for a double tap', async () => {
    await Promise.all([app.generateProjection(sessionId), app.generateProjection(sessionId)]);
    expect(countRequests(app, 'generateProjection')).toBe(1);
  });

  it('is resent with the same id after a restart', async () => {
    await startPausedGeneration();
    app = await restartApp(app);
    const { projection, generationsLeft } = getDraft();
    expect(getRequestIds()).toEqual([projection?.id, projection?.id]);
    expect(generationsLeft).toBe(LIMITS.generationsPerSession - 1);
  });

  it.each(['generateProjection', 'download'] as const)(
    'is retried with the same id when the %s response is lost',
    async method => {
      app.services.network.injectFault(method, 'response_lost');
      await app.generateProjection(sessionId);
      await app.generateProjection(sessionId);
      const projectionId = getDraft().projection?.id;
      expect(getRequestIds()).toEqual([projectionId, projectionId]);
    },
  );

  it.each(['refuse', 'fail', 'hang'] as const)(
    'is retried with a new id after model behaviour %s',
    async behaviour => {
      app.services.server.setModelBehaviour(behaviour);
      await app.generateProjection(sessionId);
      await app.generateProjection(sessionId);
      expect(new Set(getRequestIds()).size).toBe(2);
    },
  );
});

describe('the status', () => {
  it('is generating until the response arrives, then projected', async () => {
    const deliverResponse = await startPausedGeneration();
    expect(getDraft().status).toBe('generating');
    await deliverResponse();
    expect(getDraft().status).toBe('projected');
  });

  it.each([
    ['refused', 'generation_refused', 'refuse'],
    ['failed', 'generation_failed', 'fail'],
    ['failed', 'generation_timeout', 'hang'],
  ] as const)('is %s with %s for model behaviour %s', async (status, errorCode, behaviour) => {
    app.services.server.setModelBehaviour(behaviour);
    await app.generateProjection(sessionId);
    expect(getDraft()).toMatchObject({ status, errorCode });
  });

  it('returns to zoned when the selections change after a refusal', async () => {
    app.services.server.setModelBehaviour('refuse');
    await app.generateProjection(sessionId);
    await app.toggleChoice(sessionId, CHIN_FILLER);
    expect(getDraft()).toMatchObject({ status: 'zoned', errorCode: null });
  });
});

describe('a projection', () => {
  let projectionId: string;
  beforeEach(async () => {
    await app.generateProjection(sessionId);
    projectionId = getDraft().projection!.id;
  });

  describe.each([
    ['the selections change', () => app.toggleChoice(sessionId, CHIN_FILLER)],
    ['the frontal photo is retaken', () => app.captureShot(sessionId, 'frontal')],
  ])('after %s', (_edit, editDraft) => {
    beforeEach(() => editDraft());

    it('is not shown', () => {
      expect(getDraft()).toMatchObject({ status: 'zoned', projection: null });
    });

    it('is not saved', async () => {
      await app.saveSession(sessionId);
      expect(getServerSession(app, sessionId)).toMatchObject({ status: 'saved', projection: null });
    });
  });

  it('is kept when another angle is retaken', async () => {
    await app.captureShot(sessionId, 'left34');
    expect(getDraft().projection?.id).toBe(projectionId);
  });

  it('is shown again when a selection change is undone', async () => {
    await app.toggleChoice(sessionId, CHIN_FILLER);
    await app.toggleChoice(sessionId, CHIN_FILLER);
    expect(getDraft().projection?.id).toBe(projectionId);
  });

  it('is kept and saved after a failed regeneration', async () => {
    app.services.server.setModelBehaviour('fail');
    await app.generateProjection(sessionId);
    await app.saveSession(sessionId);
    expect(getServerSession(app, sessionId)?.projection?.id).toBe(projectionId);
  });

  it('is kept when the generation limit is reached', async () => {
    app.services.network.injectFault('generateProjection', 'generation_limit');
    await app.generateProjection(sessionId);
    expect(getDraft()).toMatchObject({ generationsLeft: 0, projection: { id: projectionId } });
  });

  it('has its files deleted when a regeneration replaces it', async () => {
    await app.generateProjection(sessionId);
    expect(getFilePaths(app)).toContain(getDraft().projection?.image.file);
    expect(getFilePaths(app)).not.toContainEqual(expect.stringContaining(projectionId));
  });
});

describe('a late response', () => {
  it('is not shown for changed selections', async () => {
    const deliverResponse = await startPausedGeneration();
    await app.toggleChoice(sessionId, CHIN_FILLER);
    await deliverResponse();
    expect(getDraft()).toMatchObject({ status: 'zoned', projection: null });
  });

  it('does not replace a newer projection', async () => {
    const deliverResponse = await startPausedGeneration();
    await app.toggleChoice(sessionId, CHIN_FILLER);
    await app.generateProjection(sessionId);
    await deliverResponse();
    expect(getDraft().projection?.id).toBe(getRequestIds()[1]);
  });

  it('leaves no image of a session that was deleted meanwhile', async () => {
    const resumeDownload = app.services.network.pauseResponse('download');
    const generation = app.generateProjection(sessionId);
    await flushPromises();
    await app.runThunk(removeSession(sessionId));
    resumeDownload();
    await generation;
    expect(getFilePaths(app)).toEqual([]);
    expect(getServerSession(app, sessionId)).toBeUndefined();
  });
});
