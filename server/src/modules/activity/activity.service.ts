import { range, sumBy } from 'es-toolkit';
import type { Context } from '../../context.js';
import type { Bounds } from '../../utils/geo.js';
import { listCoveringTiles } from '../tiles/covering-tiles.rules.js';
import { calculateCenter, calculateTileBounds } from '../tiles/tile-grid.rules.js';
import { calculateDayStart, TILE_RULES } from '../tiles/tiles.rules.js';
import { countPinsByDay } from './activity.repository.js';
import type { ActivityHistogram } from './activity.schemas.js';

const RANGE_DAYS = TILE_RULES.timeMachineRangeDays;

/** Counts whole tiles, so the area is somewhat larger than `bounds`. */
export async function getActivityHistogram(
  { database, clock, mapCaches }: Context,
  bounds: Bounds,
): Promise<ActivityHistogram> {
  const now = clock.now();
  const center = calculateCenter(bounds);
  const tomorrowStart = calculateDayStart(center, now, 1);
  // The extra midnight ends the last day.
  const dayStarts = range(-RANGE_DAYS, RANGE_DAYS + 2).map((dayOffset) =>
    calculateDayStart(center, now, dayOffset),
  );
  const query = { dayStarts, tomorrowStart, now };

  const countsByTile = await Promise.all(
    listCoveringTiles(bounds).map((tile) =>
      mapCaches.activity.getOrBuild(
        { tile, variant: tomorrowStart.toISOString(), now },
        async () => ({
          value: await countPinsByDay(database, calculateTileBounds(tile), query),
        }),
      ),
    ),
  );
  return {
    buckets: dayStarts.slice(0, -1).map((startsAt, dayIndex) => ({
      dayOffset: dayIndex - RANGE_DAYS,
      startsAt,
      pinCount: sumBy(countsByTile, (counts) => counts.get(dayIndex) ?? 0),
    })),
  };
}
