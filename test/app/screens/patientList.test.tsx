import { PAGE_SIZE } from '@semblante/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { RootNavigator } from '../../../src/navigation/RootNavigator';
import { actAndFlush, pressButton, renderWithServices } from '../../support/renderWithServices';
import { launchSignedInApp, type TestApp } from '../../support/testApp';
import { clearRequestLog, launchSecondDevice } from '../store/support';

jest.useFakeTimers();

function emitEndReached() {
  return actAndFlush(() => fireEvent(screen.getByTestId('patient-list'), 'endReached'));
}

describe('when the second page of patients fails to load', () => {
  let app: TestApp;

  beforeEach(async () => {
    const otherDevice = await launchSignedInApp();
    for (let index = 0; index <= PAGE_SIZE; index += 1) {
      await otherDevice.createPatient({ name: `Patient ${index}` });
    }
    app = await launchSecondDevice(otherDevice);
    await renderWithServices(app, <RootNavigator />);
    app.services.network.injectFault('listPatients', 'server_error');
    await emitEndReached();
  });

  it('shows that the list is incomplete', () => {
    expect(screen.getByText(/may be incomplete/)).toBeOnTheScreen();
  });

  // FlatList emits `endReached` again whenever its footer changes height.
  it('sends no request for a repeated endReached event', async () => {
    clearRequestLog(app);
    await emitEndReached();
    expect(app.services.network.requests).toEqual([]);
  });

  it('loads the page after Try again', async () => {
    await pressButton('Try again');
    expect(screen.getByTestId('patient-list').props.data).toHaveLength(PAGE_SIZE + 1);
  });
});
