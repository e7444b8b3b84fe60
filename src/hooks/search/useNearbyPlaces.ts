import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { PlaceSummary } from '../../services/api/generated';
import { listPlacesOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { calculateCircleBounds, calculateDistanceM } from '../../utils/geo';
import { useNearbyCenter, usePosition } from '../location/usePosition';

const RADIUS_M = 1500;
const MAX_PLACE_COUNT = 8;

/** The nearest of the most active places around the user. */
export function useNearbyPlaces(): UseQueryResult<PlaceSummary[], unknown> {
  const { client } = useRuntime();
  const center = useNearbyCenter();
  // The request's centre is rounded, but the order must match the distances that the rows show.
  const origin = usePosition() ?? center;
  return useQuery({
    ...listPlacesOptions({ client, query: calculateCircleBounds(center, RADIUS_M) }),
    placeholderData: keepPreviousData,
    select: ({ items }) =>
      [...items]
        .sort((left, right) => calculateDistanceM(origin, left) - calculateDistanceM(origin, right))
        .slice(0, MAX_PLACE_COUNT),
  });
}
