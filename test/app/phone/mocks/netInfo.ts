import { DeviceEventEmitter, Platform } from 'react-native';

/** Mirrors RNCNetInfo.mm and ConnectivityReceiver.java: only Android sets `isInternetReachable`. */
export function createNetInfoMock() {
  function getState() {
    const { isConnected, hasCaptivePortal } = mock;
    const state = { type: isConnected ? 'wifi' : 'none', isConnected };
    if (Platform.OS === 'ios') return state;
    return { ...state, isInternetReachable: isConnected && !hasCaptivePortal };
  }

  const mock = {
    isConnected: true,
    hasCaptivePortal: false,
    emitConnectionChange(isConnected: boolean) {
      mock.isConnected = isConnected;
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getState());
    },
    nativeModule: {
      getCurrentState: async () => getState(),
      configure: jest.fn(),
    },
  };
  return mock;
}
