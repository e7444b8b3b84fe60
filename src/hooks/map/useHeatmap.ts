import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Heatmap } from '../../services/api/generated';
import { getHeatmapOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { mapStore } from '../../stores/mapStore';
import { useAppStore } from '../useAppStore';
import { useSnappedBounds } from './useSnappedBounds';

/** The heat of the area in view. Nothing is requested while the heatmap is off. */
export function useHeatmap(): UseQueryResult<Heatmap, unknown> {
  const { client } = useRuntime();
  const isVisible = useAppStore(mapStore, (state) => state.isHeatmapVisible);
  return useQuery({
    ...getHeatmapOptions({ client, query: useSnappedBounds(isVisible) }),
    enabled: isVisible,
    refetchInterval: minutesToMilliseconds(1),
    placeholderData: keepPreviousData,
  });
}
