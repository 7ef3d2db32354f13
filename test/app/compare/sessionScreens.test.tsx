import { screen } from '@testing-library/react-native';
import { actAndFlush, pressButton } from '../../support/renderWithServices';
import { launchSignedInApp, MALAR_FILLER, type TestApp } from '../../support/testApp';
import { renderSessionScreen } from './renderSessionScreen';

jest.useFakeTimers();

let app: TestApp;
let patientId: string;
let sessionId: string;

beforeEach(async () => {
  app = await launchSignedInApp();
  patientId = await app.createPatient();
  sessionId = await app.createDraft(patientId, { choices: [MALAR_FILLER] });
});

describe('Projection without a result', () => {
  async function renderAfterGeneration() {
    await app.generateProjection(sessionId);
    return renderSessionScreen(app, 'Projection', sessionId);
  }

  test.each([
    ['generation_timeout', /more than 60 seconds/, 'Try again'],
    ['generation_failed', /could not be made/, 'Try again'],
    ['generation_refused', /adjust selections/, 'Adjust selections'],
    ['generation_limit', /used its 10 generations/, 'Save session'],
    ['image_unreadable', /The chosen procedures are kept/, 'Retake the frontal photo'],
  ] as const)('%s shows %s and offers "%s"', async (errorCode, message, buttonName) => {
    app.services.network.injectFault('generateProjection', errorCode);
    await renderAfterGeneration();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: buttonName })).toBeEnabled();
  });

  test('Try again shows progress while the request is pending', async () => {
    app.services.network.injectFault('generateProjection', 'generation_timeout');
    await renderAfterGeneration();
    app.services.network.pauseResponse('generateProjection');
    await pressButton('Try again');
    expect(
      screen.getByRole('progressbar', { name: 'Generating the simulation…' }),
    ).toBeOnTheScreen();
  });

  test('Adjust selections returns to Zones', async () => {
    app.services.server.setModelBehaviour('refuse');
    const navigation = await renderAfterGeneration();
    await pressButton('Adjust selections');
    expect(navigation.getRootState()?.routes).toMatchObject([{ name: 'Zones' }]);
  });

  test('reconnecting replaces the offline message with Generate', async () => {
    app.services.setOnline(false);
    await renderAfterGeneration();
    await actAndFlush(() => jest.advanceTimersByTime(1000));
    await actAndFlush(() => app.services.setOnline(true));
    expect(screen.queryByText('Connect to generate')).toBeNull();
    expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();
  });
});

describe('Projection with a result', () => {
  beforeEach(async () => {
    await app.generateProjection(sessionId);
    await renderSessionScreen(app, 'Projection', sessionId);
  });

  test('Regenerate decrements the remaining count', async () => {
    await pressButton('Regenerate, 9 of 10 left');
    expect(screen.getByText('8 of 10 left')).toBeOnTheScreen();
  });

  test('Regenerate is disabled after the tenth generation', async () => {
    for (let count = 1; count < 10; count += 1) await pressButton(/^Regenerate/);
    expect(screen.getByRole('button', { name: 'Regenerate, None left' })).toBeDisabled();
  });

  test('a failed Regenerate shows its error beside the previous result', async () => {
    app.services.network.injectFault('generateProjection', 'generation_failed');
    await pressButton(/^Regenerate/);
    expect(screen.getByText(/could not be made/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Share/ })).toBeEnabled();
  });

  test('a denied photo library permission leads to Settings', async () => {
    app.services.photoLibrary.savePicture.mockResolvedValueOnce('denied');
    await pressButton('Save to photos');
    await pressButton('Open Settings');
    expect(app.services.cameraPermission.openSettings).toHaveBeenCalledTimes(1);
  });

  test('withdrawing consent leaves only Back and Record consent enabled', async () => {
    await actAndFlush(() => app.updatePatient(patientId, { imageConsentAt: null }));
    const enabledButtons = screen.getAllByRole('button', { disabled: false });
    expect(enabledButtons.map(button => button.props.accessibilityLabel)).toEqual([
      'Back',
      'Record consent',
    ]);
  });
});

describe('Session review', () => {
  async function renderAfterSave() {
    await app.saveSession(sessionId);
    await renderSessionScreen(app, 'SessionReview', sessionId);
  }

  test('lists the selected zones', async () => {
    await renderAfterSave();
    expect(screen.getByText(/^Malar region/)).toBeOnTheScreen();
  });

  test('has no Share button without a projection', async () => {
    await renderAfterSave();
    expect(screen.getByText('This session has no simulation.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  test('explains a save that is queued offline', async () => {
    app.services.setOnline(false);
    await renderAfterSave();
    expect(screen.getByText(/uploads by itself/)).toBeOnTheScreen();
  });

  test('disables Share after consent is withdrawn', async () => {
    await app.generateProjection(sessionId);
    await renderAfterSave();
    await actAndFlush(() => app.updatePatient(patientId, { imageConsentAt: null }));
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  test('keeps the session when deletion is cancelled', async () => {
    await renderAfterSave();
    await pressButton('Delete session');
    await pressButton('Cancel');
    expect(app.getSession(sessionId)?.status).toBe('saved');
  });
});
