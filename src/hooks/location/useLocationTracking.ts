import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { locationStore } from '../../stores/locationStore';
import { useStoreApi } from '../useAppStore';
import { useIsForeground } from '../useIsForeground';
import { useLocationAccess } from './usePosition';

/** Keeps the location store current. The position is read in the foreground only. */
export function useLocationTracking(): void {
  const { location } = useRuntime().services;
  const store = useStoreApi(locationStore);
  const isForeground = useIsForeground();
  const access = useLocationAccess();

  // The user can change the permission in Settings while the app is away.
  useEffect(() => {
    const refreshAccess = async (): Promise<void> =>
      store.setState({ access: await location.getAccess() });
    void refreshAccess();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshAccess();
    });
    return () => subscription.remove();
  }, [location, store]);

  useEffect(() => {
    if (access !== 'granted' && access !== 'approximate')
      return store.setState({ lastKnownPoint: null });
    void location.getLastKnownPoint().then((lastKnownPoint) => store.setState({ lastKnownPoint }));
  }, [access, location, store]);

  useEffect(() => {
    if (!isForeground || access !== 'granted') return;
    const stopWatching = location.watchPosition((position) =>
      store.setState({ position, positionAt: Date.now() }),
    );
    return () => {
      stopWatching();
      store.setState(({ position, lastKnownPoint }) => ({
        position: null,
        lastKnownPoint: position ?? lastKnownPoint,
      }));
    };
  }, [isForeground, access, location, store]);
}
