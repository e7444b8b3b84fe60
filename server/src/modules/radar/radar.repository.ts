import { and, count, desc, eq, gt, gte, inArray, lte, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { presences } from '../../db/schema/exploration.js';
import { pins } from '../../db/schema/pins.js';
import { users } from '../../db/schema/users.js';
import { isWithinRadius } from '../../db/spatial.js';
import type { Point } from '../../utils/geo.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import { isLivePin } from '../pins/pin-views.repository.js';
import { RADAR_RULES, type MoodTotals } from './radar.rules.js';
import type { Radar } from './radar.schemas.js';

const TOP_CATEGORY_COUNT = 3;

/** An undefined `mood` keeps the stored one. */
export async function upsertPresence(
  executor: Executor,
  presence: typeof presences.$inferInsert,
): Promise<void> {
  await executor
    .insert(presences)
    .values(presence)
    .onConflictDoUpdate({ target: presences.userId, set: presence });
}

export async function deletePresencesUntil(executor: Executor, cutoff: Date): Promise<void> {
  await executor.delete(presences).where(lte(presences.updatedAt, cutoff));
}

export async function findMood(executor: Executor, userId: string): Promise<number | null> {
  const [presence] = await executor.select().from(presences).where(eq(presences.userId, userId));
  return presence?.mood ?? null;
}

/** Counts the visible users of each cell, leaving out the cells below `minUsersPerCell`. */
export function selectCellTotals(
  executor: Executor,
  cellIds: string[],
  since: Date,
): Promise<(MoodTotals & { cellId: string; userCount: number })[]> {
  return executor
    .select({
      cellId: presences.cell,
      userCount: count(),
      moodCount: count(presences.mood),
      moodSum: sql<number>`coalesce(sum(${presences.mood}), 0)::int`,
    })
    .from(presences)
    .innerJoin(users, eq(users.id, presences.userId))
    .where(
      and(
        inArray(presences.cell, cellIds),
        gt(presences.updatedAt, since),
        eq(users.invisible, false),
      ),
    )
    .groupBy(presences.cell)
    .having(gte(count(), RADAR_RULES.minUsersPerCell));
}

export function selectTopCategories(
  executor: Executor,
  center: Point,
  viewerId: string,
  now: Date,
): Promise<Radar['topCategories']> {
  return executor
    .select({ category: pins.category, count: count() })
    .from(pins)
    .where(
      and(
        isLivePin(now),
        isWithinRadius(pins, center, RADAR_RULES.radiusM),
        isAuthorNotBlocked(pins.authorId, viewerId),
      ),
    )
    .groupBy(pins.category)
    .orderBy(desc(count()), pins.category)
    .limit(TOP_CATEGORY_COUNT);
}
