import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { TileCache } from '../../src/modules/tiles/tile-cache.js';
import { CITY_TILE, STREET_TILE } from '../support/map.js';
import { BEN_THANH } from '../support/points.js';

const LOOKUP = { tile: { z: 16, x: 52191, y: 30795 }, now: new Date(0) };
const WRITE = { ...BEN_THANH, isRemoval: false };

function createCache() {
  const onInvalidate = vi.fn();
  const cache = new TileCache({
    maxEntryCount: 100,
    maxAgeMs: 60_000,
    throttleIntervalMs: 2000,
    onInvalidate,
  });
  const countInvalidations = (tileKey) =>
    onInvalidate.mock.calls.filter(([key]) => key === tileKey).length;
  return { cache, countInvalidations };
}

const createBuilder = (value) => async () => ({ value });

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('shares one build between concurrent requests', async () => {
  const { cache } = createCache();

  const values = await Promise.all([
    cache.getOrBuild(LOOKUP, createBuilder('first')),
    cache.getOrBuild(LOOKUP, createBuilder('second')),
  ]);

  expect(values).toEqual(['first', 'first']);
});

it('does not keep a failed build', async () => {
  const { cache } = createCache();
  await expect(cache.getOrBuild(LOOKUP, () => Promise.reject(new Error('outage')))).rejects.toThrow(
    'outage',
  );

  expect(await cache.getOrBuild(LOOKUP, createBuilder('second'))).toBe('second');
});

it('discards a build that was in progress during a write', async () => {
  const { cache } = createCache();
  const staleBuild = cache.getOrBuild(LOOKUP, createBuilder('stale'));

  cache.applyChange(WRITE);
  await staleBuild;

  expect(await cache.getOrBuild(LOOKUP, createBuilder('fresh'))).toBe('fresh');
});

it('keeps an entry after a write in another tile', async () => {
  const { cache } = createCache();
  await cache.getOrBuild(LOOKUP, createBuilder('first'));

  cache.applyChange({ ...WRITE, lat: 21 });

  expect(await cache.getOrBuild(LOOKUP, createBuilder('second'))).toBe('first');
});

it('rebuilds an entry at maxAgeMs', async () => {
  const { cache } = createCache();
  await cache.getOrBuild(LOOKUP, createBuilder('first'));

  const value = await cache.getOrBuild(
    { ...LOOKUP, now: new Date(60_000) },
    createBuilder('second'),
  );

  expect(value).toBe('second');
});

it.for([
  { tileKey: STREET_TILE, elapsedMs: 0, expectedCount: 3 },
  { tileKey: CITY_TILE, elapsedMs: 1999, expectedCount: 1 },
  { tileKey: CITY_TILE, elapsedMs: 2000, expectedCount: 2 },
  { tileKey: CITY_TILE, elapsedMs: 60_000, expectedCount: 2 },
])(
  'invalidates $tileKey $expectedCount times within $elapsedMs ms of three writes',
  ({ tileKey, elapsedMs, expectedCount }) => {
    const { cache, countInvalidations } = createCache();

    for (const write of [WRITE, WRITE, WRITE]) cache.applyChange(write);
    vi.advanceTimersByTime(elapsedMs);

    expect(countInvalidations(tileKey)).toBe(expectedCount);
  },
);

it('does not throttle a removal', () => {
  const { cache, countInvalidations } = createCache();
  cache.applyChange(WRITE);

  cache.applyChange({ ...WRITE, isRemoval: true });

  expect(countInvalidations(CITY_TILE)).toBe(2);
});
