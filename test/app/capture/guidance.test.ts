import { screen } from '@testing-library/react-native';
import { setPreference } from '../../../src/store/settings/thunks';
import { createFace } from '../../support/GuideSimulator';
import { pressButton, pressControl } from '../../support/renderWithServices';
import {
  advanceTime,
  createCaptureFixture,
  getAnnouncements,
  renderCaptureScreen,
  type CaptureFixture,
} from './renderCaptureScreen';

const FRONTAL_FACE = createFace('frontal');

describe('the guidance', () => {
  it('asks for one face when a reading has two', async () => {
    const { sendReading } = await renderCaptureScreen();
    sendReading([FRONTAL_FACE, FRONTAL_FACE]);
    expect(screen.getByText('Position one face in the guide')).toBeOnTheScreen();
  });

  it('disables the shutter when the reading expires', async () => {
    const { sendReading } = await renderCaptureScreen();
    sendReading([FRONTAL_FACE]);
    expect(screen.getByLabelText('Take photo')).toBeEnabled();
    advanceTime(700);
    expect(screen.getByLabelText('Take photo')).toBeDisabled();
  });

  it('ignores a tap on a reading that expired since the last render', async () => {
    const { camera, sendReading } = await renderCaptureScreen();
    sendReading([FRONTAL_FACE]);
    jest.setSystemTime(Date.now() + 700);
    await pressButton('Take photo');
    expect(camera.takeStill).not.toHaveBeenCalled();
  });

  it('announces each step and each instruction once', async () => {
    const { streamReadings } = await renderCaptureScreen();
    await streamReadings([createFace('frontal', { yawDeg: 40 })], 1000);
    await streamReadings([FRONTAL_FACE], 1000);
    expect(getAnnouncements()).toEqual([
      'Step 1 of 5. Frontal. Starting the camera…',
      'Turn to face the camera',
      'Hold still',
      'Step 2 of 5. Left three-quarter. Show more of the left cheek',
    ]);
  });

  it('does not re-render the camera for readings', async () => {
    const { camera, streamReadings } = await renderCaptureScreen();
    camera.onRender.mockClear();
    for (const yawDeg of [40, 20, 5, -5, -20, -40]) {
      await streamReadings([createFace('frontal', { yawDeg })], 500);
    }
    expect(camera.onRender).not.toHaveBeenCalled();
  });
});

describe('the preparation sheet on first use', () => {
  let fixture: CaptureFixture;
  beforeEach(async () => {
    fixture = await createCaptureFixture();
    await fixture.app.runThunk(setPreference('preparationSeen', false));
    await fixture.renderScreen();
  });

  it('keeps the camera off until it is closed', async () => {
    expect(fixture.camera.isRunning()).toBe(false);
    await pressButton('Start');
    expect(fixture.camera.isRunning()).toBe(true);
  });

  it('does not open automatically a second time', async () => {
    expect(screen.getByText('Before the photos')).toBeOnTheScreen();
    await pressButton('Start');
    screen.unmount();
    await fixture.renderScreen();
    expect(screen.queryByText('Before the photos')).toBeNull();
  });
});

describe('a returning patient', () => {
  function queryGhostImage() {
    return screen.queryByLabelText('Left three-quarter', { includeHiddenElements: true });
  }

  beforeEach(async () => {
    const { app, patientId, renderScreen } = await createCaptureFixture(['frontal']);
    const lastSessionId = await app.createDraft(patientId);
    await app.captureShot(lastSessionId, 'left34', { yawDeg: -31 });
    await app.saveSession(lastSessionId);
    await renderScreen();
  });

  it('is guided to the yaw of the last visit', () => {
    expect(screen.getByLabelText('Head turn. Aim for 31°')).toBeOnTheScreen();
  });

  it('has the photo of the last visit as a ghost', () => {
    expect(queryGhostImage()).not.toBeNull();
  });

  it('has no ghost after it is switched off', async () => {
    await pressControl('switch', 'Overlay the last visit’s photo');
    expect(queryGhostImage()).toBeNull();
  });
});
