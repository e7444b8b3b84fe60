import { and, count, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/database.js';
import { pins } from '../../db/schema/pins.js';
import type { Bounds } from '../../utils/geo.js';
import { isLivePin, isPublicPin } from '../pins/pin-views.repository.js';
import { isPinInTile } from '../tiles/tiles.repository.js';

export interface ActivityQuery {
  /** Ascending midnights. Day `i` runs from `dayStarts[i]` to `dayStarts[i + 1]`. */
  dayStarts: Date[];
  tomorrowStart: Date;
  now: Date;
}

/** Counts a tile's pins by day index: by `createdAt` up to today, and by `eventAt` after it. */
export async function countPinsByDay(
  executor: Executor,
  tileBounds: Bounds,
  { dayStarts, tomorrowStart, now }: ActivityQuery,
): Promise<Map<number, number>> {
  const countByDay = (
    time: PgColumn,
    where: SQL | undefined,
  ): Promise<{ dayIndex: number; pinCount: number }[]> => {
    const dayIndex = sql<number>`width_bucket(${time}, ${sql.param(dayStarts)}::timestamptz[]) - 1`;
    return executor
      .select({ dayIndex: dayIndex.as('day_index'), pinCount: count() })
      .from(pins)
      .where(and(isPinInTile(tileBounds), where))
      .groupBy((columns) => columns.dayIndex);
  };
  const rows = [
    ...(await countByDay(pins.createdAt, and(isPublicPin(), lt(pins.createdAt, tomorrowStart)))),
    ...(await countByDay(pins.eventAt, and(isLivePin(now), gte(pins.eventAt, tomorrowStart)))),
  ];
  return new Map(rows.map((row) => [row.dayIndex, row.pinCount]));
}
