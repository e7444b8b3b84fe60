import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { getHealth } from '../services/api/generated';
import { connectivityStore, selectIsOffline } from '../stores/connectivityStore';
import { useAppStore, useStoreApi } from './useAppStore';
import { useIsForeground } from './useIsForeground';

const PROBE_INTERVAL_MS = 5000;

/** Keeps the connectivity store current, and refetches what is on screen on coming back. */
export function useConnectivityTracking(): void {
  const { services, client, queryClient } = useRuntime();
  const store = useStoreApi(connectivityStore);
  const isForeground = useIsForeground();
  const needsProbe = useAppStore(
    connectivityStore,
    (state) => state.isConnected && !state.isReachable,
  );

  useEffect(
    () => services.connectivity.subscribe((isConnected) => store.setState({ isConnected })),
    [services, store],
  );

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(() => {
    if (!needsProbe || !isForeground) return;
    // The API client records the outcome of every request in the store.
    const sendProbe = (): void => void getHealth({ client, throwOnError: false });
    sendProbe();
    const timer = setInterval(sendProbe, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [needsProbe, isForeground, client]);

  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (selectIsOffline(previous) && !selectIsOffline(state)) {
          void queryClient.invalidateQueries({}, { cancelRefetch: false });
        }
      }),
    [store, queryClient],
  );
}
