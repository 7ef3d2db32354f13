import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from './Connectivity';

const isOnline = (state: NetInfoState): boolean =>
  state.isConnected !== false && state.isInternetReachable !== false;

/** Call it once, at launch: configuring NetInfo drops the listeners that it already has. */
export function createPhoneConnectivity(origin: string): Connectivity {
  // Android has the system's verdict. On iOS the library probes an address, by default Google's.
  NetInfo.configure({ reachabilityUrl: `${origin}/health` });

  return {
    watch(listener) {
      let reported: boolean | undefined;
      const unsubscribe = NetInfo.addEventListener(state => {
        if (isOnline(state) === reported) return;
        reported = isOnline(state);
        listener(reported);
      });
      // iOS does not tell a suspended app that the network changed.
      const returns = AppState.addEventListener('change', state => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        returns.remove();
      };
    },
  };
}
