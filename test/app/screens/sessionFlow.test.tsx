import { fireEvent, screen } from '@testing-library/react-native';
import { RootNavigator } from '../../../src/navigation/RootNavigator';
import { setPreference } from '../../../src/store/settings/thunks';
import {
  actAndFlush,
  pressButton,
  pressControl,
  renderWithServices,
} from '../../support/renderWithServices';
import { launchSignedInApp, MALAR_FILLER, type TestApp } from '../../support/testApp';

jest.useFakeTimers();

let app: TestApp;
let patientId: string;
let sessionId: string;

beforeEach(async () => {
  app = await launchSignedInApp();
  patientId = await app.createPatient();
  sessionId = await app.createDraft(patientId, { choices: [MALAR_FILLER] });
});

async function openPatient() {
  await renderWithServices(app, <RootNavigator />);
  await pressButton(/Ana Souza/);
}

async function openDraft() {
  await openPatient();
  await pressButton(/Draft/);
}

/** Both presses arrive before the next render, as they do while the JS thread is busy. */
function doublePressButton(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  return actAndFlush(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

function queryNewSessionButton() {
  return screen.queryByRole('button', { name: 'New session' });
}

describe('a double tap', () => {
  it('on New session opens one Capture screen', async () => {
    await app.runThunk(setPreference('preparationSeen', true));
    await openPatient();
    await doublePressButton('New session');
    await pressButton('Close');
    expect(queryNewSessionButton()).toBeOnTheScreen();
  });

  it('on a projected draft opens Zones and Projection once', async () => {
    await app.generateProjection(sessionId);
    await openPatient();
    await doublePressButton(/Draft/);
    await pressButton('Back');
    await pressButton('Back');
    expect(queryNewSessionButton()).toBeOnTheScreen();
  });

  it('on Generate sends one request', async () => {
    await openDraft();
    await doublePressButton('Generate');
    expect(app.services.network.getRequests('generateProjection')).toHaveLength(1);
  });

  it('on Save session opens one Session review', async () => {
    await openDraft();
    await doublePressButton('Save session');
    await pressButton('Back');
    expect(queryNewSessionButton()).toBeOnTheScreen();
  });

  it('on Share opens one share sheet', async () => {
    await app.generateProjection(sessionId);
    await openDraft();
    await doublePressButton(/^Share/);
    expect(app.services.shareSheet.sharePicture).toHaveBeenCalledTimes(1);
  });

  it('on Save to photos saves one image', async () => {
    await app.generateProjection(sessionId);
    await openDraft();
    await doublePressButton('Save to photos');
    expect(app.services.photoLibrary.savePicture).toHaveBeenCalledTimes(1);
  });
});

it('returns to the draft after consent is recorded from it', async () => {
  await app.updatePatient(patientId, { imageConsentAt: null });
  await openDraft();
  await pressButton('Record consent');
  await pressControl('checkbox', /gives this image consent/);
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Generate' })).toBeOnTheScreen();
});

it('disables Save session on Zones while a projection is being generated', async () => {
  app.services.network.pauseResponse('generateProjection');
  await openDraft();
  await pressButton('Generate');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Save session' })).toBeDisabled();
});
