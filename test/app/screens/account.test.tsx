import { screen } from '@testing-library/react-native';
import { RootNavigator } from '../../../src/navigation/RootNavigator';
import { keyOf } from '../../../src/store/storage/keys';
import { pressControl, renderWithServices } from '../../support/renderWithServices';
import { launchSignedInApp } from '../../support/testApp';
import { restartApp } from '../store/support';

jest.useFakeTimers();

it('offers Sign out offline when the stored profile is corrupt', async () => {
  const app = await launchSignedInApp();
  app.services.storage.entries.set(keyOf(app.store.getState().account.id!, 'profile'), '{');
  app.services.setOnline(false);
  await renderWithServices(await restartApp(app), <RootNavigator />);
  await pressControl('tab', 'Account');
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
