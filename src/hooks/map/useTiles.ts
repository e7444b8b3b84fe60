import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Tile } from '../../services/api/generated';
import { getTileOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { listTileKeys, parseTileKey } from '../../services/map/tileGrid';
import { mapStore } from '../../stores/mapStore';
import { useAppStore } from '../useAppStore';
import { useConfig } from '../useConfig';

// The event stream says when a live tile has changed, so age alone rarely causes a refetch.
const LIVE_TILE_OPTIONS = {
  meta: { persistedAgeMs: hoursToMilliseconds(24) },
  // Bounds the stored cache to the tiles in view and those of the last half hour.
  gcTime: minutesToMilliseconds(30),
  staleTime: minutesToMilliseconds(5),
};

interface TileSet {
  tiles: Tile[];
  status: 'loading' | 'failed' | 'loaded';
  /** When the oldest tile arrived, by `Date.now()`. Null when there is none. */
  updatedAt: number | null;
}

/** The caller renders when the set of tiles changes, not on each pan. */
export function useTileKeys(): string[] {
  const { tile: rules } = useConfig();
  return useAppStore(
    mapStore,
    useShallow(({ viewport }) => (viewport ? listTileKeys(viewport, rules) : [])),
  );
}

function combineTiles(queries: UseQueryResult<Tile, unknown>[]): TileSet {
  const isLoading = queries.length === 0 || queries.some((query) => query.isPending);
  const updateTimes = queries.filter((query) => query.data).map((query) => query.dataUpdatedAt);
  return {
    updatedAt: updateTimes.length > 0 ? Math.min(...updateTimes) : null,
    tiles: queries.flatMap((query) => query.data ?? []),
    status: queries.some((query) => query.isError) ? 'failed' : isLoading ? 'loading' : 'loaded',
  };
}

/** The tiles in view, live or at Time Machine's position. */
export function useTiles(): TileSet {
  const { client } = useRuntime();
  const timestamp = useAppStore(mapStore, (state) => state.timestamp);
  const isLive = timestamp === null;
  const query = isLive ? undefined : { timestamp: new Date(timestamp).toISOString() };
  const { tiles, status, updatedAt } = useQueries({
    queries: useTileKeys().map((tileKey) => ({
      ...getTileOptions({ client, path: parseTileKey(tileKey), query }),
      ...(isLive && LIVE_TILE_OPTIONS),
    })),
    combine: combineTiles,
  });

  // The previous tiles stay until new ones arrive, so that a zoom does not blank the map.
  const [shown, setShown] = useState({ tiles, updatedAt, isLive });
  const hasChanged = tiles !== shown.tiles || updatedAt !== shown.updatedAt;
  if (hasChanged && (tiles.length > 0 || isLive !== shown.isLive))
    setShown({ tiles, updatedAt, isLive });
  return { tiles: shown.tiles, updatedAt: shown.updatedAt, status };
}
