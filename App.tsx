import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { KitProvider } from './src/components/kit';
import { useAccount } from './src/hooks/useAccount';
import { useLanguage } from './src/hooks/useLanguage';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/Services';
import { createStore, type RunningStore } from './src/store/createStore';

interface AppProps {
  services: Services;
}

function LocalizedApp({ services }: AppProps): ReactElement {
  const { language } = useLanguage();
  const { status } = useAccount();
  return (
    // No screen or dialog of one account may remain after a sign-in or sign-out.
    <KitProvider language={language} resetKey={status}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary crashReports={services.crashReports}>
        <RootNavigator />
      </ErrorBoundary>
    </KitProvider>
  );
}

export function App({ services }: AppProps): ReactElement | null {
  const [runningStore, setRunningStore] = useState<RunningStore | null>(null);
  useEffect(() => {
    const createdStore = createStore(services);
    setRunningStore(createdStore);
    return createdStore.stop;
  }, [services]);
  if (!runningStore) return null;

  return (
    <ServicesContext value={services}>
      <Provider store={runningStore.store}>
        <LocalizedApp services={services} />
      </Provider>
    </ServicesContext>
  );
}
