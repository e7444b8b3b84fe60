import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { PlaceSummary } from '../../services/api/generated';
import { listPlacesOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { calculatePlaceBounds, MIN_CAFE_ZOOM } from '../../services/places/placeMarkers';
import { mapStore, selectTopSheet } from '../../stores/mapStore';
import { useAppStore } from '../useAppStore';

const STALE_TIME_MS = minutesToMilliseconds(5);
const EMPTY_BOUNDS = { west: 0, south: 0, east: 0, north: 0 };

/** The places that the Map tab draws. There are none under the heatmap or Radar. */
export function usePlaceMarkers(): PlaceSummary[] {
  const { client } = useRuntime();
  const bounds = useAppStore(
    mapStore,
    useShallow((state) => {
      const isHidden = state.isHeatmapVisible || selectTopSheet(state)?.type === 'radar';
      return isHidden || !state.viewport ? null : calculatePlaceBounds(state.viewport);
    }),
  );
  const hasCafes = useAppStore(mapStore, ({ viewport }) => (viewport?.zoom ?? 0) >= MIN_CAFE_ZOOM);
  const { data } = useQuery({
    ...listPlacesOptions({ client, query: bounds ?? EMPTY_BOUNDS }),
    enabled: bounds !== null,
    staleTime: STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
  const places = bounds ? data?.items : undefined;
  return useMemo(
    () => places?.filter(({ type }) => hasCafes || type !== 'cafe') ?? [],
    [places, hasCafes],
  );
}
