import { and, eq, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../db/database.js';
import { achievements, xpEvents } from '../../db/schema/exploration.js';
import { memories } from '../../db/schema/places.js';
import { users } from '../../db/schema/users.js';
import { calculateLevel, type XpCause } from '../xp/xp.rules.js';
import type { AchievementMetrics } from './achievements.rules.js';

type AchievementRow = typeof achievements.$inferSelect;

/** Counts XP events instead of content, because they outlive purged pins and erased cells. */
export async function selectAchievementMetrics(
  executor: Executor,
  userId: string,
): Promise<AchievementMetrics> {
  const countEvents = (cause: XpCause): SQL<number> =>
    executor.$count(xpEvents, and(eq(xpEvents.userId, userId), eq(xpEvents.cause, cause)));
  const rows = await executor
    .select({
      xp: users.xp,
      pin: countEvents('pin'),
      confirmation: countEvents('confirmation'),
      checkpoint: countEvents('checkpoint'),
      world: countEvents('world'),
      cell: countEvents('cell'),
      memory: executor.$count(
        memories,
        and(eq(memories.authorId, userId), eq(memories.status, 'visible')),
      ),
    })
    .from(users)
    .where(eq(users.id, userId));
  const { xp, ...counts } = getOnlyRow(rows);
  return { ...counts, level: calculateLevel(xp) };
}

export function selectAchievements(executor: Executor, userId: string): Promise<AchievementRow[]> {
  return executor.select().from(achievements).where(eq(achievements.userId, userId));
}

/** An achievement that exists keeps its `unlockedAt`. */
export async function insertAchievements(
  executor: Executor,
  rows: AchievementRow[],
): Promise<void> {
  if (rows.length > 0) await executor.insert(achievements).values(rows).onConflictDoNothing();
}
