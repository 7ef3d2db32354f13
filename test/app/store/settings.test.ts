import { useLanguage } from '../../../src/hooks/useLanguage';
import { usePreference } from '../../../src/hooks/usePreference';
import { signOut } from '../../../src/store/account/thunks';
import { setLocale, setPreference } from '../../../src/store/settings/thunks';
import { renderHookWithServices } from '../../support/renderWithServices';
import { launchSignedInApp, type TestApp } from '../../support/testApp';
import { launchSecondDevice, restartApp, setOnline, type SignedInApp } from './support';

let app: SignedInApp;
beforeEach(async () => {
  app = await launchSignedInApp();
});

const getServerProfile = () => app.services.server.database.accounts[0].practitioner;

async function getLanguage(device: TestApp) {
  const { result } = await renderHookWithServices(device, useLanguage);
  return result.current.language;
}

it('sends the resolved device language to the server for locale system', async () => {
  app.services.deviceLocale.languageTags.mockReturnValue(['fr-FR', 'es-MX']);
  await restartApp(app);
  expect(getServerProfile()).toMatchObject({ locale: 'system', language: 'es' });
});

it('sends a locale that was chosen offline after reconnecting', async () => {
  await setOnline(app, false);
  await app.runThunk(setLocale('pt'));
  await setOnline(app, true);
  expect(getServerProfile()).toMatchObject({ locale: 'pt', language: 'pt' });
});

it('keeps the chosen locale after sign-out and restart', async () => {
  await app.runThunk(setLocale('pt'));
  await app.runThunk(signOut());
  expect(await getLanguage(await restartApp(app))).toBe('pt');
});

it("adopts the account's locale on a device without a chosen locale", async () => {
  await app.runThunk(setLocale('es'));
  expect(await getLanguage(await launchSecondDevice(app))).toBe('es');
});

it('keeps a preference after a restart', async () => {
  await app.runThunk(setPreference('autoCapture', false));
  app = await restartApp(app);
  const { result } = await renderHookWithServices(app, () => usePreference('autoCapture'));
  expect(result.current[0]).toBe(false);
});
