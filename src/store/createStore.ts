import { configureStore, type Store } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import type { Services } from '../services/Services';
import { closeWorkspace } from './account/lifecycle';
import { launch } from './account/thunks';
import { putDeviceTags } from './settings/slice';
import { rootReducer, type RootState } from './state';
import { connectivityChanged, syncNow } from './sync/thunks';
import type { AppDispatch, Extra } from './thunk';
import { takeTurns } from './turns';

export interface RunningStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  /** Ends every request, timer and listener. What is stored stays. */
  stop(): void;
}

/** Restores what the device holds and keeps it in step with the server from then on. */
export function createStore(services: Services): RunningStore {
  const extra: Extra = { services, workspace: null, inTurn: takeTurns() };
  const store = configureStore({
    reducer: rootReducer,
    // The state holds health data, and both checks would walk every patient on every action.
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const readDeviceLanguages = (): void => {
    store.dispatch(putDeviceTags(services.deviceLocale.languageTags()));
  };

  readDeviceLanguages();
  const unwatch = services.connectivity.watch(online =>
    store.dispatch(connectivityChanged(online)),
  );
  const foreground = AppState.addEventListener('change', state => {
    if (state !== 'active') return;
    readDeviceLanguages();
    void store.dispatch(syncNow());
  });
  void store.dispatch(launch());

  return {
    store,
    stop() {
      unwatch();
      foreground.remove();
      void closeWorkspace(extra);
      // A launch or sign-in that is under way opens its workspace after this.
      void extra.inTurn(() => closeWorkspace(extra));
    },
  };
}
