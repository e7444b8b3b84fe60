import { range, sumBy, uniq } from 'es-toolkit';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { Bounds, Point } from '../../utils/geo.js';
import { CITIES, findNearestCity } from '../config/cities.rules.js';
import { listCoveringTiles } from '../tiles/covering-tiles.rules.js';
import { calculateCenter } from '../tiles/tile-grid.rules.js';
import { calculateDayStart, TILE_RULES } from '../tiles/tiles.rules.js';
import { countPinsByDay, type ActivityQuery } from './activity.repository.js';
import type { ActivityHistogram } from './activity.schemas.js';
import {
  DAILY_COUNT_ZOOM,
  findLatestCountedDay,
  replaceDailyCounts,
} from './daily-counts.repository.js';

const RANGE_DAYS = TILE_RULES.timeMachineRangeDays;

async function buildQuery(executor: Executor, center: Point, now: Date): Promise<ActivityQuery> {
  const { timeZone } = findNearestCity(center);
  const todayStart = calculateDayStart(center, now, 0);
  const latestCountedDay = await findLatestCountedDay(executor, timeZone, todayStart);
  return {
    timeZone,
    // The extra midnight ends the last day.
    dayStarts: range(-RANGE_DAYS, RANGE_DAYS + 2).map((dayOffset) =>
      calculateDayStart(center, now, dayOffset),
    ),
    countedUntil: latestCountedDay
      ? calculateDayStart(center, latestCountedDay, 1)
      : calculateDayStart(center, now, -RANGE_DAYS),
    tomorrowStart: calculateDayStart(center, now, 1),
    now,
  };
}

/** Counts whole tiles, so the area is somewhat larger than `bounds`. */
export async function getActivityHistogram(
  { database, clock, mapCaches }: Context,
  bounds: Bounds,
): Promise<ActivityHistogram> {
  const now = clock.now();
  const tiles = listCoveringTiles(bounds, DAILY_COUNT_ZOOM);
  const query = await buildQuery(database, calculateCenter(bounds), now);
  const variant = query.tomorrowStart.toISOString();
  const countsByTile = await Promise.all(
    tiles.map((tile) =>
      mapCaches.activity.getOrBuild({ tile, variant, now }, async () => ({
        value: await countPinsByDay(database, tile, query),
      })),
    ),
  );
  return {
    buckets: query.dayStarts.slice(0, -1).map((startsAt, dayIndex) => ({
      dayOffset: dayIndex - RANGE_DAYS,
      startsAt,
      pinCount: sumBy(countsByTile, (counts) => counts.get(dayIndex) ?? 0),
    })),
  };
}

/** Recounts every finished day, since an old pin can still be moved or erased with its account. */
export async function refreshDailyPinCounts({
  database,
  clock,
}: Pick<Context, 'database' | 'clock'>): Promise<void> {
  for (const timeZone of uniq(CITIES.map((city) => city.timeZone))) {
    await database.transaction((transaction) =>
      replaceDailyCounts(transaction, timeZone, clock.now()),
    );
  }
}
