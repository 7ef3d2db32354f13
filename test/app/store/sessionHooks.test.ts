import { usePatientSessions } from '../../../src/hooks/usePatientSessions';
import { usePicture } from '../../../src/hooks/usePicture';
import { useSession } from '../../../src/hooks/useSession';
import { useUnsyncedWork } from '../../../src/hooks/useUnsyncedWork';
import { fetchHistory } from '../../../src/store/sessions/thunks';
import type { Picture } from '../../../src/types/session';
import { actAndFlush, renderHookWithServices } from '../../support/renderWithServices';
import { launchSignedInApp } from '../../support/testApp';
import {
  advanceTime,
  countRequests,
  createSavedSession,
  launchSecondDevice,
  restartApp,
  setOnline,
  type SignedInApp,
} from './support';

jest.useFakeTimers();

let app: SignedInApp;
let patientId: string;
let sessionId: string;
beforeEach(async () => {
  app = await launchSignedInApp();
  patientId = await app.createPatient();
  sessionId = await createSavedSession(app, patientId);
  await setOnline(app, false);
});

async function createQueuedSessionAndDraft() {
  await advanceTime(1000);
  await app.saveSession(await app.createDraft(patientId));
  await advanceTime(1000);
  await app.createDraft(patientId);
}

describe('usePatientSessions', () => {
  it('lists drafts, queued and saved sessions newest first after an offline launch', async () => {
    await createQueuedSessionAndDraft();
    app = await restartApp(app);
    const { result } = await renderHookWithServices(app, usePatientSessions, patientId);
    expect(result.current.sessions.map(({ place }) => place)).toEqual(['draft', 'queued', 'saved']);
  });

  it('downloads no image to list sessions', async () => {
    const secondDevice = await launchSecondDevice(app);
    const { result } = await renderHookWithServices(secondDevice, usePatientSessions, patientId);
    expect(result.current.sessions).toHaveLength(1);
    expect(countRequests(secondDevice, 'download')).toBe(0);
  });

  it('reports failed, not an empty history, when offline with no cached session', async () => {
    const secondDevice = await launchSecondDevice(app);
    await setOnline(secondDevice, false);
    const { result } = await renderHookWithServices(secondDevice, usePatientSessions, patientId);
    expect(result.current).toMatchObject({ status: 'failed', sessions: [] });
  });
});

it('useSession reads a saved session from storage after an offline launch', async () => {
  const expectedSession = app.getSession(sessionId);
  app = await restartApp(app);
  const { result } = await renderHookWithServices(app, useSession, sessionId);
  expect(result.current).toEqual(expectedSession);
});

it('useUnsyncedWork counts a queued session as a change and not as a draft', async () => {
  await createQueuedSessionAndDraft();
  const { result } = await renderHookWithServices(app, useUnsyncedWork);
  expect(result.current).toEqual({ drafts: 1, changes: 1 });
});

describe('usePicture', () => {
  let secondDevice: SignedInApp;
  let thumbnail: Picture;
  beforeEach(async () => {
    secondDevice = await launchSecondDevice(app);
    await secondDevice.runThunk(fetchHistory(patientId));
    thumbnail = secondDevice.getSession(sessionId)!.captures.frontal!.thumbnail;
  });

  it('returns a local file while offline', async () => {
    const { result } = await renderHookWithServices(app, usePicture, thumbnail);
    expect(result.current.uri).toBe(app.services.files.uri(thumbnail.file));
  });

  it('downloads an image once for two consumers', async () => {
    await renderHookWithServices(secondDevice, () => [
      usePicture(thumbnail),
      usePicture(thumbnail),
    ]);
    expect(secondDevice.services.network.getRequests('download')).toMatchObject([
      { args: [thumbnail.url, thumbnail.file] },
    ]);
  });

  it('retries a failed download after reconnecting', async () => {
    await setOnline(secondDevice, false);
    const { result } = await renderHookWithServices(secondDevice, usePicture, thumbnail);
    expect(result.current).toMatchObject({ status: 'failed', uri: null });
    await actAndFlush(() => setOnline(secondDevice, true));
    expect(result.current.uri).toBe(secondDevice.services.files.uri(thumbnail.file));
  });
});
