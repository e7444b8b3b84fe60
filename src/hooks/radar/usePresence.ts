import { useCallback } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { updatePresence } from '../../services/api/generated';
import { getPresenceStatus, type PresenceStatus } from '../../services/radar/presenceStatus';
import { locationStore } from '../../stores/locationStore';
import { useIsInPrivateZone } from '../privateZones/useIsInPrivateZone';
import { useAppStore } from '../useAppStore';
import { useCurrentUser } from '../useCurrentUser';

/** The caller renders when the status changes, not on each fix. */
export function usePresenceStatus(): PresenceStatus {
  const user = useCurrentUser();
  const isInPrivateZone = useIsInPrivateZone();
  return useAppStore(locationStore, ({ position }) =>
    getPresenceStatus(user, position, isInPrivateZone),
  );
}

/**
 * Returns the only function that sends Presence. It checks the status at the time of the call, so
 * that a timer or a retry cannot send a fix from inside a private zone.
 */
export function useSendPresence(): (mood?: number | null) => Promise<void> {
  const { client, sessionStore, stores } = useRuntime();
  const isInPrivateZone = useIsInPrivateZone();
  return useCallback(
    async (mood) => {
      const user = sessionStore.getState().session?.user;
      const { position } = stores.get(locationStore).getState();
      if (!position || getPresenceStatus(user, position, isInPrivateZone) !== 'visible') return;
      await updatePresence({ client, body: { lat: position.lat, lng: position.lng, mood } });
    },
    [client, sessionStore, stores, isInPrivateZone],
  );
}
