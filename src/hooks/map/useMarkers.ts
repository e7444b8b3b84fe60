import { useMemo } from 'react';
import { buildMarkers, type Marker } from '../../services/map/markers';
import { mapStore } from '../../stores/mapStore';
import { isInBounds } from '../../utils/geo';
import { useBlockedUserIds } from '../moderation/useBlockedUserIds';
import { useAppStore } from '../useAppStore';
import { useNow } from '../useNow';
import { useTiles } from './useTiles';

/** The moment at which markers are drawn. In the future they look as they do now: scheduled. */
export function useMapTime(): number {
  const now = useNow();
  return Math.min(now, useAppStore(mapStore, ({ timestamp }) => timestamp) ?? now);
}

export function useMarkers(): Marker[] {
  const { tiles } = useTiles();
  const categories = useAppStore(mapStore, (state) => state.categories);
  const blockedUserIds = useBlockedUserIds();
  const time = useMapTime();
  return useMemo(
    () => buildMarkers(tiles, { categories, blockedUserIds, time }),
    [tiles, categories, blockedUserIds, time],
  );
}

export function usePinCountInView(): number {
  const markers = useMarkers();
  return useAppStore(mapStore, ({ viewport }) =>
    markers.reduce(
      (sum, marker) =>
        viewport && isInBounds(marker, viewport.bounds) ? sum + marker.pinCount : sum,
      0,
    ),
  );
}
