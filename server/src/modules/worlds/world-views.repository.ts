import { and, desc, eq, getTableColumns, isNotNull, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/database.js';
import { orderByNewest } from '../../db/keyset.js';
import { users } from '../../db/schema/users.js';
import { unlocks } from '../../db/schema/wallet.js';
import {
  checkpoints,
  progress,
  worlds,
  type ProgressRow,
  type WorldRow,
} from '../../db/schema/worlds.js';
import { isWithinRadius, selectDistanceM } from '../../db/spatial.js';
import type { Point } from '../../utils/geo.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import { authorColumns, type AuthorRow } from '../users/users.repository.js';
import { WORLD_RULES } from './worlds.rules.js';

/** A World with its creator and with the viewer's progress. */
export interface WorldView extends WorldRow {
  creator: AuthorRow | null;
  progress: Pick<ProgressRow, 'startedAt' | 'completedAt'> | null;
  unlockedCheckpointIds: string[];
  playerCount: number;
}

const MAX_SECTION_SIZE = 30;

const viewerProgress = alias(progress, 'viewer_progress');

function selectWorldViews(
  executor: Executor,
  viewerId: string | undefined,
  {
    where,
    orderBy = orderByNewest(worlds),
    limit = MAX_SECTION_SIZE,
  }: { where: SQL | undefined; orderBy?: SQL; limit?: number },
): Promise<WorldView[]> {
  return executor
    .select({
      ...getTableColumns(worlds),
      creator: authorColumns,
      progress: { startedAt: viewerProgress.startedAt, completedAt: viewerProgress.completedAt },
      unlockedCheckpointIds: sql<string[]>`array(
        select ${checkpoints.id} from ${checkpoints}
        join ${unlocks} on ${unlocks.checkpointId} = ${checkpoints.id}
        where ${checkpoints.worldId} = ${worlds.id} and ${unlocks.userId} = ${viewerId ?? null}
        order by ${checkpoints.order}
      )`,
      playerCount: executor.$count(progress, eq(progress.worldId, worlds.id)),
    })
    .from(worlds)
    .leftJoin(users, eq(users.id, worlds.creatorId))
    .leftJoin(
      viewerProgress,
      sql`${viewerProgress.worldId} = ${worlds.id} and ${viewerProgress.userId} = ${viewerId ?? null}`,
    )
    .where(where)
    .orderBy(orderBy, worlds.id)
    .limit(limit);
}

/** Returns the World in any status; the caller decides who may see it. */
export async function findWorldView(
  executor: Executor,
  viewerId: string | undefined,
  worldId: string,
): Promise<WorldView | undefined> {
  const [world] = await selectWorldViews(executor, viewerId, { where: eq(worlds.id, worldId) });
  return world;
}

function isListed(viewerId: string | undefined): SQL | undefined {
  return and(eq(worlds.status, 'published'), isAuthorNotBlocked(worlds.creatorId, viewerId));
}

export function selectFeaturedWorldViews(
  executor: Executor,
  viewerId: string | undefined,
  point: Point,
): Promise<WorldView[]> {
  return selectWorldViews(executor, viewerId, {
    where: and(isListed(viewerId), isNotNull(worlds.featuredAt)),
    orderBy: selectDistanceM(worlds, point),
  });
}

export function selectNearbyWorldViews(
  executor: Executor,
  viewerId: string | undefined,
  point: Point,
): Promise<WorldView[]> {
  return selectWorldViews(executor, viewerId, {
    where: and(
      isListed(viewerId),
      isNull(worlds.featuredAt),
      isWithinRadius(worlds, point, WORLD_RULES.nearbyRadiusM),
    ),
    orderBy: selectDistanceM(worlds, point),
  });
}

/** Includes unpublished Worlds, which those who started them may finish. */
export function selectStartedWorldViews(
  executor: Executor,
  viewerId: string,
): Promise<WorldView[]> {
  return selectWorldViews(executor, viewerId, {
    where: and(
      eq(viewerProgress.userId, viewerId),
      isNull(viewerProgress.completedAt),
      ne(worlds.status, 'hidden'),
      isAuthorNotBlocked(worlds.creatorId, viewerId),
    ),
    orderBy: desc(viewerProgress.startedAt),
  });
}

export function selectCreatorWorldViews(
  executor: Executor,
  creatorId: string,
): Promise<WorldView[]> {
  return selectWorldViews(executor, creatorId, {
    where: eq(worlds.creatorId, creatorId),
    limit: WORLD_RULES.maxWorldsPerCreator,
  });
}
