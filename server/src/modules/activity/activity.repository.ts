import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { dailyPinCounts } from '../../db/schema/activity.js';
import { pins } from '../../db/schema/pins.js';
import { isLivePin, isPublicPin } from '../pins/pin-views.repository.js';
import { calculateTileBounds, type TileAddress } from '../tiles/tile-grid.rules.js';
import { isPinInTile, PIN_LIFETIME } from '../tiles/tiles.repository.js';
import { isDailyCountInTile } from './daily-counts.repository.js';

export interface ActivityQuery {
  timeZone: string;
  /** Ascending midnights. Day `i` runs from `dayStarts[i]` to `dayStarts[i + 1]`. */
  dayStarts: Date[];
  /** Earlier days are read from `daily_pin_counts`, and later ones from the pins. */
  countedUntil: Date;
  tomorrowStart: Date;
  now: Date;
}

/**
 * Counts a tile's pins by day index: by `createdAt` up to today, and by `eventAt` after it.
 * Removed pins are subtracted from the stored counts, so that a removal does not wait for the job.
 */
export async function countPinsByDay(
  executor: Executor,
  tile: TileAddress,
  { timeZone, dayStarts, countedUntil, tomorrowStart, now }: ActivityQuery,
): Promise<Map<number, number>> {
  const isInTile = isPinInTile(calculateTileBounds(tile));
  const { rows } = await executor.execute<{ dayIndex: number; pinCount: number }>(sql`
    select width_bucket(time, ${sql.param(dayStarts)}::timestamptz[]) - 1 as "dayIndex",
      sum(pin_count)::int as "pinCount"
    from (
      select day_start as time, pin_count from ${dailyPinCounts}
      where time_zone = ${timeZone} and ${isDailyCountInTile(tile)} and day_start < ${countedUntil}
      union all
      select created_at, -1 from ${pins}
      where ${isInTile} and status in ('hidden', 'deleted') and created_at < ${countedUntil}
      union all
      select created_at, 1 from ${pins}
      where ${isInTile} and ${isPublicPin()} and ${PIN_LIFETIME} && tstzrange(${countedUntil}, null)
        and created_at >= ${countedUntil} and created_at < ${tomorrowStart}
      union all
      select event_at, 1 from ${pins}
      where ${isInTile} and ${isLivePin(now)} and event_at >= ${tomorrowStart}
    ) as counts
    group by "dayIndex"`);
  return new Map(rows.map((row) => [row.dayIndex, row.pinCount]));
}
