import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { xpEvents } from '../../db/schema/exploration.js';
import { users } from '../../db/schema/users.js';

export type XpEvent = typeof xpEvents.$inferSelect;

/** Returns the number of events that were not recorded before. */
export async function insertXpEvents(executor: Executor, events: XpEvent[]): Promise<number> {
  if (events.length === 0) return 0;
  const { rowCount } = await executor.insert(xpEvents).values(events).onConflictDoNothing();
  return rowCount ?? 0;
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
