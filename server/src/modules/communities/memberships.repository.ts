import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { communities, memberships } from '../../db/schema/communities.js';

export async function isMemberOfVisibleCommunity(
  executor: Executor,
  communityId: string,
  userId: string,
): Promise<boolean> {
  const rows = await executor
    .select({ id: communities.id })
    .from(memberships)
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .where(
      and(
        eq(communities.id, communityId),
        eq(communities.status, 'visible'),
        eq(memberships.userId, userId),
      ),
    );
  return rows.length > 0;
}
