import { ANGLES } from '@semblante/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFace } from '../../support/GuideSimulator';
import { actAndFlush, pressButton, pressControl } from '../../support/renderWithServices';
import {
  createCaptureFixture,
  renderCaptureScreen,
  type CaptureFixture,
} from './renderCaptureScreen';

const FRONTAL_FACE = createFace('frontal');

describe('auto-capture', () => {
  it('saves a photo after a steady hold', async () => {
    const { streamReadings, getCaptures } = await renderCaptureScreen();
    await streamReadings([FRONTAL_FACE], 1000);
    expect(Object.keys(getCaptures())).toEqual(['frontal']);
  });

  it('plays one haptic per photo', async () => {
    const { services, streamReadings } = await renderCaptureScreen();
    await streamReadings([FRONTAL_FACE], 2000);
    expect(services.haptics.play).toHaveBeenCalledTimes(1);
  });

  it('does not fire after it is switched off', async () => {
    const { camera, streamReadings } = await renderCaptureScreen();
    await pressControl('switch', 'Auto-capture');
    await streamReadings([FRONTAL_FACE], 2000);
    expect(camera.takeStill).not.toHaveBeenCalled();
  });
});

describe('the shutter button', () => {
  it('takes one photo for a double tap', async () => {
    const { camera, sendReading } = await renderCaptureScreen();
    sendReading([FRONTAL_FACE]);
    const shutterButton = screen.getByLabelText('Take photo');
    await actAndFlush(() => {
      fireEvent.press(shutterButton);
      fireEvent.press(shutterButton);
    });
    expect(camera.takeStill).toHaveBeenCalledTimes(1);
  });

  it('replaces Capture with Zones after the fifth photo', async () => {
    const { renderScreen, captureManually } = await createCaptureFixture(ANGLES.slice(0, 4));
    const navigation = await renderScreen();
    await captureManually('rightProfile');
    expect(navigation.getRootState()?.routes).toMatchObject([
      { name: 'Patients' },
      { name: 'Zones' },
    ]);
  });
});

describe('a still whose yaw is outside the window', () => {
  let fixture: CaptureFixture;
  beforeEach(async () => {
    fixture = await renderCaptureScreen();
    const { camera } = fixture;
    const turnedFace = createFace('frontal', { yawDeg: 15 });
    camera.takeStill.mockImplementationOnce(async paths => camera.writeStill(paths, [turnedFace]));
    await fixture.captureManually('frontal');
  });

  it('is requested again', () => {
    expect(screen.getByText('The pose slipped. Once more')).toBeOnTheScreen();
  });

  it('is deleted from storage', () => {
    expect(fixture.services.files.contents.size).toBe(0);
  });
});

it('asks for one face when only the still contains a second one', async () => {
  const { camera, captureManually } = await renderCaptureScreen();
  const faces = [FRONTAL_FACE, FRONTAL_FACE];
  camera.takeStill.mockImplementationOnce(async paths => camera.writeStill(paths, faces));
  await captureManually('frontal');
  expect(screen.getByText('Position one face in the guide')).toBeOnTheScreen();
});

describe('a retake', () => {
  it.each([
    { buttonLabel: 'Previous step', expected: 'Step 2 of 5 · Ana Souza' },
    { buttonLabel: 'Frontal: retake', expected: 'Step 1 of 5 · Ana Souza' },
  ])('opens "$expected" from the button "$buttonLabel"', async ({ buttonLabel, expected }) => {
    await renderCaptureScreen(['frontal', 'left34']);
    await pressButton(buttonLabel);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('continues at the first missing angle', async () => {
    const { captureManually } = await renderCaptureScreen(['frontal', 'left34']);
    await pressButton('Frontal: retake');
    await captureManually('frontal');
    expect(screen.getByRole('heading', { name: 'Left profile' })).toBeOnTheScreen();
  });

  it('replaces the capture of the angle in the route', async () => {
    const { renderScreen, captureManually, getCaptures } = await createCaptureFixture(ANGLES);
    const originalId = getCaptures().left34!.id;
    await renderScreen('left34');
    await captureManually('left34');
    expect(getCaptures().left34!.id).not.toBe(originalId);
  });
});

it('saves a profile taken without the angle check with a null yaw', async () => {
  const { sendReading, streamReadings, getCaptures } = await renderCaptureScreen([
    'frontal',
    'left34',
  ]);
  sendReading([createFace('leftProfile', { yawDeg: -52 })]);
  await streamReadings([], 1000);
  await pressButton('Take without angle check');
  expect(getCaptures().leftProfile).toMatchObject({ yawDeg: null, faceBox: null });
});
