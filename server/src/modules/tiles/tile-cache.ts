import { LRUCache } from 'lru-cache';
import type { Point } from '../../utils/geo.js';
import { findTileAt, formatTileKey, type TileAddress } from './tile-grid.rules.js';
import { STREET_ZOOM, TILE_RULES } from './tiles.rules.js';

interface TileCacheOptions {
  maxEntryCount: number;
  /** The longest life of an entry, by the context's clock. */
  maxAgeMs: number;
  /** Below `STREET_ZOOM`, writes other than removals invalidate a tile at most this often. */
  throttleIntervalMs: number;
  onInvalidate?: (tileKey: string) => void;
}

export interface BuiltValue<Value> {
  value: Value;
  /** The time at which `value` becomes wrong without any write, in epoch milliseconds. */
  validUntilMs?: number;
}

interface Entry<Value> {
  validFromMs: number;
  validUntilMs: number;
  /** A promise, so that concurrent requests share one build. */
  value: Promise<Value>;
}

/** Caches values that are computed from the pins of one tile, until a write touches that tile. */
export class TileCache<Value> {
  private readonly entries: LRUCache<string, Entry<Value>>;
  /** Part of each entry's key: deleting a tile's revision makes all its variants unreachable. */
  private readonly revisions: LRUCache<string, number>;
  private readonly throttles = new Map<string, { isDirty: boolean }>();
  private revisionCount = 0;

  constructor(private readonly options: TileCacheOptions) {
    this.entries = new LRUCache({ max: options.maxEntryCount });
    this.revisions = new LRUCache({
      max: options.maxEntryCount,
      memoMethod: () => ++this.revisionCount,
    });
  }

  /** `variant` separates the values of one tile, such as its live and its past pins. */
  getOrBuild(
    { tile, variant = '', now }: { tile: TileAddress; variant?: string; now: Date },
    build: () => Promise<BuiltValue<Value>>,
  ): Promise<Value> {
    const key = `${this.revisions.memo(formatTileKey(tile))}:${variant}`;
    const nowMs = now.getTime();
    const cached = this.entries.get(key);
    if (cached && cached.validFromMs <= nowMs && nowMs < cached.validUntilMs) return cached.value;

    const entry: Entry<Value> = {
      validFromMs: nowMs,
      validUntilMs: nowMs + this.options.maxAgeMs,
      value: build().then(
        ({ value, validUntilMs = Infinity }) => {
          entry.validUntilMs = Math.min(entry.validUntilMs, validUntilMs);
          return value;
        },
        (error: unknown) => {
          this.entries.delete(key);
          throw error;
        },
      ),
    };
    this.entries.set(key, entry);
    return entry.value;
  }

  /** Invalidates the tile that contains the change at each zoom. */
  applyChange(change: Point & { isRemoval: boolean }): void {
    for (let zoom = TILE_RULES.minZoom; zoom <= TILE_RULES.maxZoom; zoom++) {
      const tileKey = formatTileKey(findTileAt(change, zoom));
      if (change.isRemoval || zoom >= STREET_ZOOM) this.invalidate(tileKey);
      else this.invalidateThrottled(tileKey);
    }
  }

  clear(): void {
    this.revisions.clear();
    this.entries.clear();
    this.throttles.clear();
  }

  private invalidate(tileKey: string): void {
    this.revisions.delete(tileKey);
    this.options.onInvalidate?.(tileKey);
  }

  /** Invalidates at once, and again after the interval if more changes arrived during it. */
  private invalidateThrottled(tileKey: string): void {
    const activeThrottle = this.throttles.get(tileKey);
    if (activeThrottle) {
      activeThrottle.isDirty = true;
      return;
    }
    const throttle = { isDirty: false };
    this.throttles.set(tileKey, throttle);
    this.invalidate(tileKey);
    setTimeout(() => {
      this.throttles.delete(tileKey);
      if (throttle.isDirty) this.invalidateThrottled(tileKey);
    }, this.options.throttleIntervalMs).unref();
  }
}
