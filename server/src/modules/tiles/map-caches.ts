import { minutesToMilliseconds, secondsToMilliseconds } from 'date-fns';
import type { CompressedBody } from '../../http/compressed-body.js';
import type { HeatmapCell } from '../heatmap/heatmap.schemas.js';
import { TileCache } from './tile-cache.js';

export type MapCaches = {
  tiles: TileCache<CompressedBody>;
  heatmap: TileCache<HeatmapCell[]>;
  /** Pin counts by day index. */
  activity: TileCache<Map<number, number>>;
};

/** The more rows a value reads, the longer it may lag behind a new pin. Removals never lag. */
export function createMapCaches(onTileChange: (tileKey: string) => void): MapCaches {
  return {
    tiles: new TileCache({
      maxEntryCount: 20_000,
      maxAgeMs: minutesToMilliseconds(10),
      throttleIntervalMs: secondsToMilliseconds(2),
      onInvalidate: onTileChange,
    }),
    heatmap: new TileCache({
      maxEntryCount: 1000,
      maxAgeMs: minutesToMilliseconds(1),
      throttleIntervalMs: secondsToMilliseconds(10),
    }),
    activity: new TileCache({
      maxEntryCount: 4000,
      maxAgeMs: minutesToMilliseconds(60),
      throttleIntervalMs: minutesToMilliseconds(1),
    }),
  };
}
