import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getRadar, type Radar } from '../../services/api/generated';
import { getRadarQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { locationStore } from '../../stores/locationStore';
import { mapStore, selectTopSheet } from '../../stores/mapStore';
import { useNearbyCenter } from '../location/usePosition';
import { useAppStore } from '../useAppStore';
import { usePresenceStatus, useSendPresence } from './usePresence';

const REFETCH_INTERVAL_MS = 30_000;

/** `isActive` while Radar is open and has what it needs. The sheet and the overlay share the query. */
export function useRadar(): { isActive: boolean; query: UseQueryResult<Radar, unknown> } {
  const { client } = useRuntime();
  const center = useNearbyCenter();
  const status = usePresenceStatus();
  const sendPresence = useSendPresence();
  const isOpen = useAppStore(mapStore, (state) => selectTopSheet(state)?.type === 'radar');
  const hasPosition = useAppStore(locationStore, ({ position }) => position !== null);
  const isActive = isOpen && hasPosition && status !== 'guest' && status !== 'undecided';
  const query = useQuery({
    // The status decides whether the viewer is counted.
    queryKey: [...getRadarQueryKey({ client, query: center }), status],
    async queryFn() {
      await sendPresence();
      return (await getRadar({ client, query: center })).data;
    },
    enabled: isActive,
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
  return { isActive, query };
}
