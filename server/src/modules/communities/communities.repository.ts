import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { orderByNewest } from '../../db/keyset.js';
import { communities, memberships, type CommunityRow } from '../../db/schema/communities.js';
import { pins } from '../../db/schema/pins.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import { isLivePin } from '../pins/pin-views.repository.js';
import type { Community, CommunityCursor, CommunityQuery } from './communities.schemas.js';

interface ViewRequest {
  viewerId: string | undefined;
  now: Date;
}

function isJoinedBy(viewerId: string | undefined): SQL<boolean> {
  const isViewerMembership = and(
    eq(memberships.communityId, communities.id),
    sql`${memberships.userId} = ${viewerId ?? null}`,
  );
  return sql`exists (select from ${memberships} where ${isViewerMembership})`;
}

/** Ignores letter case and diacritics. */
function containsText(text: string): SQL {
  return sql`strpos(lower(unaccent(${communities.name} || ' ' || ${communities.description})), lower(unaccent(${text}))) > 0`;
}

function selectMemberCount(): SQL<number> {
  return sql`(select count(*) from ${memberships} where ${eq(memberships.communityId, communities.id)})`.mapWith(
    Number,
  );
}

/** Selects the communities that follow the cursor by size, and among equal sizes by age. */
function isAfterCommunity({ memberCount, position }: CommunityCursor): SQL {
  const sortKey = sql`(${selectMemberCount()}, ${communities.createdAt}, ${communities.id})`;
  return sql`${sortKey} < (${memberCount}, ${position.createdAt}, ${position.id})`;
}

function selectViews(
  executor: Executor,
  { viewerId, now }: ViewRequest,
  where: SQL | undefined,
  limit: number,
): Promise<Community[]> {
  const isTaggedPin = and(
    eq(pins.communityId, communities.id),
    isLivePin(now),
    isAuthorNotBlocked(pins.authorId, viewerId),
  );
  return executor
    .select({
      ...getTableColumns(communities),
      memberCount: selectMemberCount().as('member_count'),
      pinCount: executor.$count(pins, isTaggedPin),
      isMember: isJoinedBy(viewerId),
      isMine: sql<boolean>`coalesce(${communities.creatorId} = ${viewerId ?? null}, false)`,
    })
    .from(communities)
    .where(where)
    .orderBy((fields) => [desc(fields.memberCount), orderByNewest(communities)])
    .limit(limit);
}

export function selectCommunities(
  executor: Executor,
  request: ViewRequest & CommunityQuery,
): Promise<Community[]> {
  const { viewerId, kind, query, scope, cursor, limit } = request;
  const where = and(
    eq(communities.status, 'visible'),
    scope === 'mine' ? isJoinedBy(viewerId) : isAuthorNotBlocked(communities.creatorId, viewerId),
    kind && eq(communities.kind, kind),
    query ? containsText(query) : undefined,
    cursor && isAfterCommunity(cursor),
  );
  return selectViews(executor, request, where, limit + 1);
}

/** Returns the community in any status; the caller decides who may see it. */
export async function findCommunityView(
  executor: Executor,
  communityId: string,
  request: ViewRequest,
): Promise<Community | undefined> {
  const [community] = await selectViews(executor, request, eq(communities.id, communityId), 1);
  return community;
}

export async function findCommunity(
  executor: Executor,
  communityId: string,
): Promise<CommunityRow | undefined> {
  const [community] = await executor
    .select()
    .from(communities)
    .where(eq(communities.id, communityId));
  return community;
}

export function countCreatedCommunities(executor: Executor, userId: string): Promise<number> {
  return executor.$count(communities, eq(communities.creatorId, userId));
}

/** Returns false when the id or the name is taken. */
export async function insertCommunity(
  executor: Executor,
  community: typeof communities.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await executor.insert(communities).values(community).onConflictDoNothing();
  return rowCount === 1;
}
