import { describePlatforms, mocks } from './mocks';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { CACHES_DIRECTORY } from './mocks/fileSystem';

// The camera libraries create their Nitro objects at import. No test here opens the camera.
jest.mock('react-native-nitro-modules', () => {
  const deviceFactory = { cameraDevices: [], addOnCameraDevicesChangedListener: jest.fn() };
  const hybridObject = { createDeviceFactory: async () => deviceFactory };
  return {
    NitroModules: { createHybridObject: () => hybridObject },
    getHostComponent: (name: string) => name,
  };
});

const API_URL = 'https://api.example.com';
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
let fileSystemAtLaunch: typeof mocks.fileSystem;

function renderRootComponent() {
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const Root = getRootComponent();
  render(<Root />);
}

beforeAll(async () => {
  jest.useFakeTimers();
  process.env.SEMBLANTE_API_URL = API_URL;
  process.env.SEMBLANTE_BUGSNAG_KEY = '';
  globalThis.fetch = jest.fn().mockResolvedValue({ status: 204 });
  fileSystemAtLaunch = mocks.fileSystem;
  fileSystemAtLaunch.writeFile(`${CACHES_DIRECTORY}/rnfb-form-tmp4711`, 'image');
  jest.requireActual('../../../index');
  await jest.advanceTimersByTimeAsync(0);
});

test('registers the component that both native projects start', () => {
  expect(registerComponent).toHaveBeenLastCalledWith('Semblante', expect.any(Function));
});

test('deletes image copies that the previous launch left in the cache', () => {
  expect(fileSystemAtLaunch.listCachedFiles()).toEqual([]);
});

describePlatforms(['iOS', 'Android'], () => {
  test("mounts the Welcome screen in the device's language", async () => {
    mocks.localize.nativeModule.getLocales.mockReturnValue([{ languageTag: 'pt-BR' }]);
    renderRootComponent();
    expect(await screen.findByRole('button', { name: 'Criar conta' })).toBeOnTheScreen();
  });

  test('sends a sign-in to SEMBLANTE_API_URL through blob-util', async () => {
    const { fetchBlob } = mocks.blobUtil.nativeModule;
    renderRootComponent();

    fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
    fireEvent.changeText(await screen.findByLabelText('Email'), 'ana@example.com');
    fireEvent.changeText(screen.getByLabelText('Password'), 'correct-password');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    await waitFor(() => expect(fetchBlob).toHaveBeenCalledTimes(1));
    const [, , method, url] = fetchBlob.mock.lastCall;
    expect({ method, url }).toEqual({ method: 'POST', url: `${API_URL}/auth/login` });
  });
});
