import { describePlatforms, mocks } from './mocks';
import { AppState } from 'react-native';
import { createPhoneConnectivity } from '../../../src/services/connectivity/phoneConnectivity';

const API_ORIGIN = 'https://api.example.com';
const PROBE_INTERVAL_MS = 60_000;
const PROBE_RETRY_MS = 5000;
const fetchMock = jest.fn();

async function watchConnectivity() {
  const onlineStates: boolean[] = [];
  const unsubscribe = createPhoneConnectivity(API_ORIGIN).watch(online =>
    onlineStates.push(online),
  );
  await jest.advanceTimersByTimeAsync(0);
  return { onlineStates, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  fetchMock.mockReset().mockResolvedValue({ status: 204 });
  globalThis.fetch = fetchMock;
});

describePlatforms(['iOS', 'Android'], () => {
  test.each([true, false])(
    'reports the initial state when isConnected is %s',
    async isConnected => {
      mocks.netInfo.isConnected = isConnected;
      const { onlineStates } = await watchConnectivity();
      expect(onlineStates).toEqual([isConnected]);
    },
  );

  test('reports each change once when the system repeats events', async () => {
    const { onlineStates } = await watchConnectivity();
    for (const isConnected of [false, false, true, true]) {
      mocks.netInfo.emitConnectionChange(isConnected);
    }
    await jest.advanceTimersByTimeAsync(0);
    expect(onlineStates).toEqual([true, false, true]);
  });

  test('reports nothing after unsubscribing', async () => {
    const { onlineStates, unsubscribe } = await watchConnectivity();
    unsubscribe();
    mocks.netInfo.emitConnectionChange(false);
    expect(onlineStates).toEqual([true]);
  });

  test('reports a change made while suspended when the app becomes active', async () => {
    mocks.netInfo.isConnected = false;
    const { onlineStates } = await watchConnectivity();
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    mocks.netInfo.isConnected = true;
    onAppStateChange('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(onlineStates).toEqual([false, true]);
  });
});

describePlatforms(['iOS'], () => {
  test('probes only HEAD /health on the API origin', async () => {
    await watchConnectivity();
    await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
    const requests = fetchMock.mock.calls.map(([url, { method }]) => `${method} ${url}`);
    expect(new Set(requests)).toEqual(new Set([`HEAD ${API_ORIGIN}/health`]));
  });

  test('reports online while the first probe is pending', async () => {
    fetchMock.mockReturnValue(new Promise(() => {}));
    const { onlineStates } = await watchConnectivity();
    expect(onlineStates).toEqual([true]);
  });

  test('reports offline when the probe fails', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));
    const { onlineStates } = await watchConnectivity();
    expect(onlineStates.at(-1)).toBe(false);
  });

  test('reports online when a retried probe succeeds', async () => {
    fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
    const { onlineStates } = await watchConnectivity();
    await jest.advanceTimersByTimeAsync(PROBE_RETRY_MS);
    expect(onlineStates.slice(-2)).toEqual([false, true]);
  });
});

describePlatforms(['Android'], () => {
  test('reports offline behind a captive portal', async () => {
    mocks.netInfo.hasCaptivePortal = true;
    const { onlineStates } = await watchConnectivity();
    expect(onlineStates).toEqual([false]);
  });

  test('sends no probe', async () => {
    await watchConnectivity();
    await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
    expect(fetchMock).not.toHaveBeenCalled();
  });
});
