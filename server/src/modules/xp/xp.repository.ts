import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { xpEvents } from '../../db/schema/exploration.js';
import { users } from '../../db/schema/users.js';

export type XpEvent = typeof xpEvents.$inferSelect;

/** Returns false when the event was recorded before. */
export async function insertXpEvent(executor: Executor, event: XpEvent): Promise<boolean> {
  const { rowCount } = await executor.insert(xpEvents).values(event).onConflictDoNothing();
  return rowCount === 1;
}

/** Returns false when there was no such event. */
export async function deleteXpEvent(
  executor: Executor,
  { userId, cause, sourceId }: XpEvent,
): Promise<boolean> {
  const { rowCount } = await executor
    .delete(xpEvents)
    .where(
      and(eq(xpEvents.userId, userId), eq(xpEvents.cause, cause), eq(xpEvents.sourceId, sourceId)),
    );
  return rowCount === 1;
}

export async function addUserXp(executor: Executor, userId: string, amount: number): Promise<void> {
  await executor
    .update(users)
    .set({ xp: sql`${users.xp} + ${amount}` })
    .where(eq(users.id, userId));
}
