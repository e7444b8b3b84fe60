import { and, count, eq, gte, inArray, isNull, lt, lte, or, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { pins } from '../../db/schema/pins.js';
import { isWithinRadius } from '../../db/spatial.js';
import type { Point } from '../../utils/geo.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import {
  isLivePin,
  isPublicPin,
  selectPinViews,
  type PinView,
} from '../pins/pin-views.repository.js';
import { HAZARD_CATEGORIES, PIN_RULES } from '../pins/pins.rules.js';
import type { FloodedHour } from './flood-history.rules.js';

export function selectHazardPinViews(
  executor: Executor,
  query: { center: Point; viewerId: string | undefined; now: Date; limit: number },
): Promise<PinView[]> {
  const where = and(
    isLivePin(query.now),
    isWithinRadius(pins, query.center, PIN_RULES.hazardRadiusM),
    inArray(pins.category, HAZARD_CATEGORIES),
    lt(pins.goneVoteCount, PIN_RULES.clearedVoteCount),
    or(isNull(pins.eventAt), lte(pins.eventAt, query.now)),
    isAuthorNotBlocked(pins.authorId, query.viewerId),
  );
  return selectPinViews(executor, query.viewerId, where, query.limit);
}

/** `since` is a midnight in `timeZone`. */
export function selectFloodedHours(
  executor: Executor,
  query: { center: Point; radiusM: number; since: Date; now: Date; timeZone: string },
): Promise<FloodedHour[]> {
  // Pins are grouped first, so that the time zone is applied once for each hour.
  const hours = executor
    .select({
      startsAt: sql`date_bin('1 hour', ${pins.createdAt}, ${query.since})`.as('starts_at'),
      pinCount: count().as('pin_count'),
    })
    .from(pins)
    .where(
      and(
        eq(pins.category, 'flooding'),
        isPublicPin(),
        isWithinRadius(pins, query.center, query.radiusM),
        gte(pins.createdAt, query.since),
        lte(pins.createdAt, query.now),
      ),
    )
    .groupBy(({ startsAt }) => startsAt)
    .as('hours');
  const localTime = sql`(${hours.startsAt} at time zone ${query.timeZone})`;
  return executor
    .select({
      date: sql<string>`${localTime}::date::text`,
      hour: sql<number>`date_part('hour', ${localTime})`,
      pinCount: hours.pinCount,
    })
    .from(hours);
}
