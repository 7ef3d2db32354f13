import { renderViewfinder, setUpDevice } from './renderViewfinder';

const { activateKeepAwake, deactivateKeepAwake } = jest.requireMock(
  '@sayem314/react-native-keep-awake',
);

beforeEach(() => {
  jest.clearAllMocks();
  setUpDevice('ios');
});

it('keeps the screen awake while the camera is active', async () => {
  await renderViewfinder();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('restores the idle timer when the camera becomes inactive', async () => {
  const viewfinder = await renderViewfinder();

  viewfinder.updateProps({ active: false });

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
