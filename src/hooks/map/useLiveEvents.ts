import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ServerEvent } from '../../services/api/generated';
import { getTileQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { buildOperationKey, type OperationId } from '../../services/api/operationKey';
import { refetchLatest } from '../../services/api/refetchLatest';
import { connectEventStream } from '../../services/events/connectEventStream';
import { parseTileKey } from '../../services/map/tileGrid';
import { notificationEventStore } from '../../stores/notificationEventStore';
import { useDebouncedValue } from '../useDebouncedValue';
import { useInvalidate } from '../useInvalidate';
import { useIsForeground } from '../useIsForeground';
import { useIsOffline } from '../useIsOffline';
import { useTileKeys } from './useTiles';

/** Quick successive pans open one new stream, not one each. */
const SUBSCRIPTION_DELAY_MS = 300;
/** Expiry sends no event, and only the server can take an expired pin out of a cluster's count. */
const REVALIDATION_INTERVAL_MS = 60_000;

/** Follows the tiles in view and the user's notifications, while online and in the foreground. */
export function useLiveEvents(): void {
  const { services, client, queryClient, sessionStore, stores } = useRuntime();
  const invalidate = useInvalidate();
  const token = useStore(sessionStore, ({ session }) => session?.token);
  const tileList = useDebouncedValue(useTileKeys().join(','), SUBSCRIPTION_DELAY_MS);
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  function refetchOperations(...operationIds: OperationId[]): void {
    for (const operationId of operationIds)
      void refetchLatest(queryClient, buildOperationKey(operationId));
  }

  const handleEvent = useEffectEvent((event: ServerEvent) => {
    switch (event.type) {
      case 'notification':
        return stores.get(notificationEventStore).setState({ event });
      case 'tile':
        void refetchLatest(
          queryClient,
          getTileQueryKey({ client, path: parseTileKey(event.tile) }),
        );
        return refetchOperations('getPin', 'listPins', 'listPulse');
      default:
        // The stream does not replay what happened before it opened. Unchanged tiles answer 304.
        return refetchOperations('getTile', 'listNotifications');
    }
  });

  useEffect(() => {
    if (!isForeground || isOffline) return;
    const timer = setInterval(() => invalidate('getTile'), REVALIDATION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [invalidate, isForeground, isOffline]);

  useEffect(() => {
    if (!isForeground || isOffline) return;
    const url = `${services.apiUrl}/events?tiles=${tileList}`;
    return connectEventStream({
      transport: services.streamTransport,
      url,
      token,
      onEvent: handleEvent,
    });
  }, [services, token, tileList, isForeground, isOffline]);
}
