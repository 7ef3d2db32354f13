import { screen } from '@testing-library/react-native';
import { ApiError } from '../../../src/services/api/ApiError';
import type { CameraFault } from '../../../src/services/camera/Camera';
import { createDeferred } from '../../support/deferred';
import { createFace } from '../../support/GuideSimulator';
import { actAndFlush, pressButton } from '../../support/renderWithServices';
import {
  advanceTime,
  createCaptureFixture,
  getAnnouncements,
  setAppState,
  type CaptureFixture,
} from './renderCaptureScreen';

let fixture: CaptureFixture;
beforeEach(async () => {
  fixture = await createCaptureFixture(['frontal']);
});

function emitCameraFault(fault: CameraFault) {
  return actAndFlush(() => fixture.camera.getProps().onFault(fault));
}

/** Starts a capture whose `takeStill` stays pending. Returns a function that rejects it. */
async function startPendingCapture() {
  const deferred = createDeferred();
  fixture.camera.takeStill.mockImplementationOnce(async () => {
    await deferred.promise;
    throw new Error('Camera is closed');
  });
  await fixture.captureManually('left34');
  return deferred.resolve;
}

describe('without the camera permission', () => {
  beforeEach(async () => {
    jest.mocked(fixture.services.cameraPermission.isGranted).mockResolvedValue(false);
    jest.mocked(fixture.services.cameraPermission.request).mockResolvedValue(false);
    await fixture.renderScreen();
  });

  it('opens Settings from the explanation', async () => {
    await pressButton('Open Settings');
    expect(fixture.services.cameraPermission.openSettings).toHaveBeenCalledTimes(1);
  });

  it('starts the camera when the app returns with the permission granted', async () => {
    await setAppState('background');
    jest.mocked(fixture.services.cameraPermission.isGranted).mockResolvedValue(true);
    await setAppState('active');
    expect(fixture.camera.isRunning()).toBe(true);
  });

  it('does not repeat the request when the app returns', async () => {
    await setAppState('background');
    await setAppState('active');
    expect(fixture.services.cameraPermission.request).toHaveBeenCalledTimes(1);
  });
});

describe('the camera lifecycle', () => {
  let navigation: Awaited<ReturnType<CaptureFixture['renderScreen']>>;

  beforeEach(async () => {
    navigation = await fixture.renderScreen();
  });

  it('stops the camera while the app is in the background', async () => {
    await setAppState('background');
    expect(fixture.camera.isRunning()).toBe(false);
  });

  it('stops the camera while another screen is focused', async () => {
    await actAndFlush(() => navigation.navigate('Zones', { sessionId: fixture.sessionId }));
    expect(fixture.camera.isRunning()).toBe(false);
  });

  it('stops the camera when image consent is withdrawn', async () => {
    await actAndFlush(() => fixture.app.updatePatient(fixture.patientId, { imageConsentAt: null }));
    expect(fixture.camera.isRunning()).toBe(false);
  });

  it.each([
    { cause: 'closing the screen', stopCamera: () => pressButton('Close') },
    { cause: 'leaving the app', stopCamera: () => setAppState('background') },
    { cause: 'an interruption', stopCamera: () => emitCameraFault('interrupted') },
  ])('sends no crash report for a capture cancelled by $cause', async ({ stopCamera }) => {
    const rejectCapture = await startPendingCapture();
    await stopCamera();
    await actAndFlush(rejectCapture);
    expect(fixture.services.crashReports.report).not.toHaveBeenCalled();
  });
});

describe('a camera fault', () => {
  beforeEach(() => fixture.renderScreen());

  it.each([
    { fault: 'noCamera', expected: 'No camera found' },
    { fault: 'interrupted', expected: 'The camera is paused' },
    { fault: 'failed', expected: 'The camera stopped working' },
  ] as const)('displays "$expected" for $fault', async ({ fault, expected }) => {
    await emitCameraFault(fault);
    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it('is announced', async () => {
    await emitCameraFault('failed');
    expect(getAnnouncements()).toContainEqual(expect.stringMatching(/^The camera stopped working/));
  });

  it('does not auto-capture during an interruption', async () => {
    await emitCameraFault('interrupted');
    await fixture.streamReadings([createFace('left34')], 1000);
    expect(fixture.camera.takeStill).not.toHaveBeenCalled();
  });

  it('resumes the same step after an interruption that cancelled a capture', async () => {
    const rejectCapture = await startPendingCapture();
    await emitCameraFault('interrupted');
    await actAndFlush(rejectCapture);
    await actAndFlush(() => fixture.camera.getProps().onResumed());
    expect(screen.getByRole('heading', { name: 'Left three-quarter' })).toBeOnTheScreen();
  });

  it('sends a crash report when takeStill fails on a running camera', async () => {
    const error = new Error('Capture request failed');
    fixture.camera.takeStill.mockRejectedValueOnce(error);
    await fixture.captureManually('left34');
    expect(fixture.services.crashReports.report).toHaveBeenCalledWith(error);
  });
});

describe('the frame timeout', () => {
  beforeEach(() => fixture.renderScreen());

  it('displays the camera error when no frame arrives', () => {
    advanceTime(15_000);
    expect(screen.getByText('The camera stopped working')).toBeOnTheScreen();
  });

  it('displays the camera error when the frames stop', () => {
    fixture.sendReading([]);
    advanceTime(15_000);
    expect(screen.getByText('The camera stopped working')).toBeOnTheScreen();
  });

  it('does not expire while frames without a face arrive', async () => {
    await fixture.streamReadings([], 20_000);
    expect(fixture.camera.isRunning()).toBe(true);
  });

  it('restarts after Try again', async () => {
    advanceTime(15_000);
    await pressButton('Try again');
    advanceTime(14_000);
    expect(fixture.camera.isRunning()).toBe(true);
  });
});

describe.each([
  {
    target: 'the photo',
    fillDisk: () => fixture.camera.takeStill.mockRejectedValueOnce(new ApiError('storage_failed')),
  },
  {
    target: 'the draft',
    fillDisk: () =>
      jest.spyOn(fixture.services.storage, 'setMany').mockRejectedValueOnce(new Error('ENOSPC')),
  },
])('a full disk while writing $target', ({ fillDisk }) => {
  beforeEach(async () => {
    await fixture.renderScreen();
    fillDisk();
    await fixture.captureManually('left34');
  });

  it('displays the storage error', () => {
    expect(screen.getByText('The photo could not be saved')).toBeOnTheScreen();
  });

  it('leaves only the files of the earlier capture', () => {
    const { photo, thumbnail } = fixture.getCaptures().frontal!;
    expect([...fixture.services.files.contents.keys()]).toEqual([photo.file, thumbnail.file]);
  });

  it('saves the capture after a retry', async () => {
    await pressButton('Try again');
    await fixture.captureManually('left34');
    expect(Object.keys(fixture.getCaptures())).toEqual(['frontal', 'left34']);
  });
});
