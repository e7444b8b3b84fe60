import { eq, getTableColumns } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { isAfterCursor, orderByNewest } from '../../db/keyset.js';
import { moderationActions } from '../../db/schema/moderation.js';
import { users } from '../../db/schema/users.js';
import { worlds } from '../../db/schema/worlds.js';
import type { PageRequest } from '../../utils/pagination.js';

type ActionRow = typeof moderationActions.$inferSelect;

/** Returns false when the id is taken. */
export async function insertAction(
  executor: Executor,
  action: typeof moderationActions.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await executor
    .insert(moderationActions)
    .values(action)
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function findAction(
  executor: Executor,
  actionId: string,
): Promise<ActionRow | undefined> {
  const [action] = await executor
    .select()
    .from(moderationActions)
    .where(eq(moderationActions.id, actionId));
  return action;
}

export function selectActions(
  executor: Executor,
  { cursor, limit }: PageRequest,
): Promise<(ActionRow & { moderatorName: string | null })[]> {
  return executor
    .select({ ...getTableColumns(moderationActions), moderatorName: users.displayName })
    .from(moderationActions)
    .leftJoin(users, eq(users.id, moderationActions.moderatorId))
    .where(isAfterCursor(moderationActions, cursor))
    .orderBy(orderByNewest(moderationActions))
    .limit(limit + 1);
}

export async function setSuspendedAt(
  executor: Executor,
  userId: string,
  suspendedAt: Date | null,
): Promise<void> {
  await executor.update(users).set({ suspendedAt }).where(eq(users.id, userId));
}

export async function setFeaturedAt(
  executor: Executor,
  worldId: string,
  featuredAt: Date | null,
): Promise<void> {
  await executor.update(worlds).set({ featuredAt }).where(eq(worlds.id, worldId));
}
