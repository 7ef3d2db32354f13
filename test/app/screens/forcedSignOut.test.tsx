import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { actAndFlush, pressControl } from '../../support/renderWithServices';
import { launchSignedInApp } from '../../support/testApp';

jest.useFakeTimers();

it('closes an open dialog when the refresh token is rejected', async () => {
  const { services, stop } = await launchSignedInApp();
  stop();
  render(<App services={services} />);
  await actAndFlush();
  await pressControl('tab', 'Account');
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(screen.getByText('Sign out?')).toBeOnTheScreen();

  services.server.revokeRefreshTokens();
  await actAndFlush(() => services.setOnline(false));
  await actAndFlush(() => services.setOnline(true));

  expect(screen.getByText(/^You were signed out/)).toBeOnTheScreen();
  expect(screen.queryByText('Sign out?')).toBeNull();
});
