import { and, desc, eq, inArray } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../db/database.js';
import { orderByNewest } from '../../db/keyset.js';
import { follows, type FollowRow } from '../../db/schema/follows.js';
import { pins } from '../../db/schema/pins.js';
import { isWithinRadius } from '../../db/spatial.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import { isLivePin } from '../pins/pin-views.repository.js';
import { HAZARD_CATEGORIES } from '../pins/pins.rules.js';
import { FOLLOW_RULES } from './follows.rules.js';

export async function findFollow(
  executor: Executor,
  followId: string,
): Promise<FollowRow | undefined> {
  const [follow] = await executor.select().from(follows).where(eq(follows.id, followId));
  return follow;
}

export function selectUserFollows(executor: Executor, userId: string): Promise<FollowRow[]> {
  return executor
    .select()
    .from(follows)
    .where(eq(follows.userId, userId))
    .orderBy(orderByNewest(follows));
}

export function countUserFollows(executor: Executor, userId: string): Promise<number> {
  return executor.$count(follows, eq(follows.userId, userId));
}

/** Returns undefined when the id is taken. */
export async function insertFollow(
  executor: Executor,
  follow: typeof follows.$inferInsert,
): Promise<FollowRow | undefined> {
  const [row] = await executor.insert(follows).values(follow).onConflictDoNothing().returning();
  return row;
}

export async function updateFollowRow(
  executor: Executor,
  followId: string,
  changes: Partial<FollowRow>,
): Promise<FollowRow> {
  return getOnlyRow(
    await executor.update(follows).set(changes).where(eq(follows.id, followId)).returning(),
  );
}

export async function deleteFollowRow(executor: Executor, followId: string): Promise<void> {
  await executor.delete(follows).where(eq(follows.id, followId));
}

export async function countFollowPins(
  executor: Executor,
  follow: FollowRow,
  now: Date,
): Promise<{ pinCount: number; hazardCount: number }> {
  const countPins = async (categories: FollowRow['categories'] | undefined): Promise<number> => {
    const matchingPins = executor
      .select({ id: pins.id })
      .from(pins)
      .where(
        and(
          isLivePin(now),
          isWithinRadius(pins, follow, follow.radiusM),
          isAuthorNotBlocked(pins.authorId, follow.userId),
          follow.categories.length > 0 ? inArray(pins.category, follow.categories) : undefined,
          categories && inArray(pins.category, categories),
        ),
      )
      // Hazards are short-lived, so a newest-first scan reaches the limit soonest.
      .orderBy(desc(pins.createdAt))
      .limit(FOLLOW_RULES.maxPinCount);
    return executor.$count(matchingPins.as('matching_pins'));
  };
  return { pinCount: await countPins(undefined), hazardCount: await countPins(HAZARD_CATEGORIES) };
}
