import { AxiosError } from 'axios';
import type { ApiClient } from '../../../src/services/api/ApiClient';
import { createApiClient } from '../../../src/services/api/createApiClient';
import type { Connectivity } from '../../../src/services/connectivity/Connectivity';
import { createBrowserAdapter } from './browserAdapter';
import type { BrowserFiles } from './browserFiles';
import { networkToggle } from './deviceToggles';

export const browserConnectivity: Connectivity = {
  watch(listener) {
    const notifyListener = (): void => listener(navigator.onLine && networkToggle.isEnabled());
    const abortController = new AbortController();
    addEventListener('online', notifyListener, { signal: abortController.signal });
    addEventListener('offline', notifyListener, { signal: abortController.signal });
    const unsubscribe = networkToggle.subscribe(notifyListener);
    notifyListener();
    return () => {
      abortController.abort();
      unsubscribe();
    };
  },
};

export function createBrowserApi(files: BrowserFiles): ApiClient {
  const sendRequest = createBrowserAdapter(files);
  return createApiClient({
    baseUrl: location.origin,
    async adapter(config) {
      if (networkToggle.isEnabled()) return sendRequest(config);
      throw new AxiosError(
        'Request blocked: networkToggle is disabled',
        AxiosError.ERR_NETWORK,
        config,
      );
    },
  });
}
