import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { communities, memberships } from '../../db/schema/communities.js';

/** The ids of the visible communities that the user has joined. */
export async function selectJoinedCommunityIds(
  executor: Executor,
  userId: string,
): Promise<string[]> {
  const rows = await executor
    .select({ id: communities.id })
    .from(memberships)
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .where(and(eq(memberships.userId, userId), eq(communities.status, 'visible')));
  return rows.map((row) => row.id);
}

export async function insertMembership(
  executor: Executor,
  membership: typeof memberships.$inferInsert,
): Promise<void> {
  await executor.insert(memberships).values(membership).onConflictDoNothing();
}

export async function deleteMembership(
  executor: Executor,
  communityId: string,
  userId: string,
): Promise<void> {
  await executor
    .delete(memberships)
    .where(and(eq(memberships.communityId, communityId), eq(memberships.userId, userId)));
}
