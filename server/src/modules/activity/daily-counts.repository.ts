import { and, between, eq, lt, max, sql, type SQL } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../db/advisory-lock.js';
import { getOnlyRow, type Executor } from '../../db/database.js';
import { dailyPinCounts } from '../../db/schema/activity.js';
import { pins } from '../../db/schema/pins.js';
import type { TileAddress } from '../tiles/tile-grid.rules.js';

/** Its tiles are about 600 m wide, the smallest area that the histogram counts. */
export const DAILY_COUNT_ZOOM = 16;

const TILES_PER_AXIS = 2 ** DAILY_COUNT_ZOOM;

/** Recounts the days that ended in `timeZone` before `now`. Readers see the old rows until commit. */
export async function replaceDailyCounts(
  transaction: Executor,
  timeZone: string,
  now: Date,
): Promise<void> {
  await acquireAdvisoryLock(transaction, 'daily_pin_counts');
  await transaction.delete(dailyPinCounts).where(eq(dailyPinCounts.timeZone, timeZone));
  // The projection of `findTileAt`.
  await transaction.execute(sql`
    insert into ${dailyPinCounts} (time_zone, tile_x, tile_y, day_start, pin_count)
    select ${timeZone}, floor((lng + 180) / 360 * ${TILES_PER_AXIS})::int as tile_x,
      floor((1 - asinh(tan(radians(lat))) / pi()) / 2 * ${TILES_PER_AXIS})::int as tile_y,
      date_trunc('day', created_at, ${timeZone}) as day_start, count(*)
    from ${pins}
    where created_at < date_trunc('day', ${now}::timestamptz, ${timeZone})
    group by tile_x, tile_y, day_start
    order by tile_x, tile_y, day_start`);
}

/** The start of the latest counted day before `todayStart`, or null when none is counted. */
export async function findLatestCountedDay(
  executor: Executor,
  timeZone: string,
  todayStart: Date,
): Promise<Date | null> {
  const rows = await executor
    .select({ dayStart: max(dailyPinCounts.dayStart) })
    .from(dailyPinCounts)
    .where(and(eq(dailyPinCounts.timeZone, timeZone), lt(dailyPinCounts.dayStart, todayStart)));
  return getOnlyRow(rows).dayStart;
}

/** `tile.z` is at most `DAILY_COUNT_ZOOM`. */
export function isDailyCountInTile({ z, x, y }: TileAddress): SQL | undefined {
  const scale = 2 ** (DAILY_COUNT_ZOOM - z);
  return and(
    between(dailyPinCounts.tileX, x * scale, (x + 1) * scale - 1),
    between(dailyPinCounts.tileY, y * scale, (y + 1) * scale - 1),
  );
}
