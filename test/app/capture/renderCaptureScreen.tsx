import type { Angle, DetectedFace } from '@semblante/domain';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';
import { CaptureScreen } from '../../../src/screens/CaptureScreen';
import { setPreference } from '../../../src/store/settings/thunks';
import { createFace } from '../../support/GuideSimulator';
import { createMemoryServices } from '../../support/memoryServices';
import { EmptyScreen, renderScreenStack, Stack } from '../../support/renderScreenStack';
import { actAndFlush, pressButton } from '../../support/renderWithServices';
import { launchSignedInApp } from '../../support/testApp';
import { createMockCamera } from './createMockCamera';

const READING_INTERVAL_MS = 250;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  AppState.currentState = 'active';
});

/** Creates a signed-in app with a draft that has captures of `capturedAngles`. */
export async function createCaptureFixture(capturedAngles: readonly Angle[] = []) {
  const services = createMemoryServices();
  const camera = createMockCamera(path => services.files.contents.set(path, Buffer.from(path)));
  Object.assign(services, { camera });
  const app = await launchSignedInApp(services);
  const patientId = await app.createPatient();
  const sessionId = await app.createDraft(patientId, { angles: capturedAngles });
  await app.runThunk(setPreference('preparationSeen', true));

  function renderScreen(retakeAngle?: Angle) {
    const routes = [
      { name: 'Patients' },
      { name: 'Capture', params: { sessionId, angle: retakeAngle } },
    ];
    return renderScreenStack(
      app,
      routes,
      <>
        <Stack.Screen name="Patients" component={EmptyScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="Zones" component={EmptyScreen} />
      </>,
    );
  }

  function sendReading(faces: DetectedFace[]) {
    act(() => camera.getProps().onFaces(faces));
  }

  async function streamReadings(faces: DetectedFace[], durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += READING_INTERVAL_MS) {
      sendReading(faces);
      advanceTime(READING_INTERVAL_MS);
    }
    await actAndFlush();
  }

  async function captureManually(angle: Angle) {
    sendReading([createFace(angle)]);
    await pressButton('Take photo');
  }

  return {
    app,
    services,
    camera,
    patientId,
    sessionId,
    renderScreen,
    sendReading,
    streamReadings,
    captureManually,
    getCaptures: () => app.getSession(sessionId)!.captures,
  };
}

export type CaptureFixture = Awaited<ReturnType<typeof createCaptureFixture>>;

export async function renderCaptureScreen(capturedAngles: readonly Angle[] = []) {
  const fixture = await createCaptureFixture(capturedAngles);
  await fixture.renderScreen();
  return fixture;
}

export function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

export function setAppState(state: AppStateStatus) {
  return actAndFlush(() => {
    AppState.currentState = state;
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  });
}

export function getAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}
