import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { useAdapters } from '../device/adapters';
import { SessionManagerContext } from '../domain/session/useSessionManager';
import { systemClock } from '../services/sync/syncClock';
import { createDataLayer } from './createDataLayer';

/** Provides the store and the session, and connects them to the device's lifecycle. */
export function DataProvider({ children }: PropsWithChildren): ReactElement {
  const adapters = useAdapters();
  const { connectivity } = adapters;
  const [{ store, sessionManager }] = useState(() =>
    createDataLayer({ adapters, storage: AsyncStorage, clock: systemClock }),
  );

  useEffect(() => {
    const unsubscribe = connectivity.subscribe((isOnline) =>
      sessionManager.setOnline(isOnline),
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS reports "inactive" behind a permission prompt, while the app keeps running.
      void sessionManager.setForeground(appState !== 'background');
    });
    void sessionManager.start();
    return () => {
      unsubscribe();
      subscription.remove();
      void sessionManager.stop();
    };
  }, [connectivity, sessionManager]);

  return (
    <Provider store={store}>
      <SessionManagerContext value={sessionManager}>
        {children}
      </SessionManagerContext>
    </Provider>
  );
}
