import { and, eq, getTableColumns, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { isAfterCursor, orderByNewest } from '../../db/keyset.js';
import { comments, confirmations, goneVotes, pins, type PinRow } from '../../db/schema/pins.js';
import { users } from '../../db/schema/users.js';
import { isInCoordinateRanges, isWithinRadius } from '../../db/spatial.js';
import type { Bounds, Point } from '../../utils/geo.js';
import type { PageRequest } from '../../utils/pagination.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import { authorColumns, type AuthorRow } from '../users/users.repository.js';
import type { PinCategory } from './pins.rules.js';

/** A pin with its author and with what the viewer has done to it. */
export interface PinView extends PinRow {
  author: AuthorRow | null;
  commentCount: number;
  hasConfirmed: boolean;
  hasVotedGone: boolean;
}

export interface PinFilter {
  ids?: string[];
  bounds?: Bounds;
  circle?: { center: Point; radiusM: number };
  /** Empty means all. */
  categories?: PinCategory[];
  communityId?: string;
}

/** Compares `expiresAt` with the clock, so that a read does not wait for the expiry job. */
export function isLivePin(now: Date): SQL {
  // The literal status lets PostgreSQL use the partial indexes in a prepared statement.
  // `greatest` stands for `expiresAt > now`. PostgreSQL takes the plain comparison as independent
  // of the status, expects 20 times too few live pins, and then reads them all by their expiry.
  return sql`(${pins.status} = 'active' and greatest(${pins.expiresAt}, ${now}) <> ${now})`;
}

/** Live or expired, but neither hidden nor deleted. */
export function isPublicPin(): SQL {
  return sql`${pins.status} in ('active', 'expired')`;
}

export function hasCategory(categories: PinFilter['categories']): SQL | undefined {
  return categories?.length ? inArray(pins.category, categories) : undefined;
}

export function selectPinViews(
  executor: Executor,
  viewerId: string | undefined,
  where: SQL | undefined,
  limit: number,
): Promise<PinView[]> {
  const hasViewerRow = (table: typeof confirmations | typeof goneVotes): SQL<boolean> =>
    sql`exists (select from ${table} where ${table.pinId} = ${pins.id} and ${table.userId} = ${viewerId ?? null})`;
  const isVisibleComment = and(
    eq(comments.pinId, pins.id),
    eq(comments.status, 'visible'),
    isAuthorNotBlocked(comments.authorId, viewerId),
  );
  return executor
    .select({
      ...getTableColumns(pins),
      author: authorColumns,
      commentCount: executor.$count(comments, isVisibleComment),
      hasConfirmed: hasViewerRow(confirmations),
      hasVotedGone: hasViewerRow(goneVotes),
    })
    .from(pins)
    .leftJoin(users, eq(users.id, pins.authorId))
    .where(where)
    .orderBy(orderByNewest(pins))
    .limit(limit);
}

export function selectLivePinViews(
  executor: Executor,
  query: PinFilter & PageRequest & { viewerId: string | undefined; now: Date },
): Promise<PinView[]> {
  const { ids, bounds, circle, categories, communityId, viewerId } = query;
  const where = and(
    isLivePin(query.now),
    isAuthorNotBlocked(pins.authorId, viewerId),
    isAfterCursor(pins, query.cursor),
    ids && inArray(pins.id, ids),
    bounds && isInCoordinateRanges(pins, bounds),
    circle && isWithinRadius(pins, circle.center, circle.radiusM),
    hasCategory(categories),
    communityId ? eq(pins.communityId, communityId) : undefined,
  );
  return selectPinViews(executor, viewerId, where, query.limit + 1);
}

export function selectAuthorPinViews(
  executor: Executor,
  authorId: string,
  { cursor, limit }: PageRequest,
): Promise<PinView[]> {
  const where = and(
    eq(pins.authorId, authorId),
    ne(pins.status, 'deleted'),
    isAfterCursor(pins, cursor),
  );
  return selectPinViews(executor, authorId, where, limit + 1);
}

/** Returns the pin in any status; the caller decides who may see it. */
export async function findPinView(
  executor: Executor,
  pinId: string,
  viewerId: string | undefined,
): Promise<PinView | undefined> {
  const [pin] = await selectPinViews(executor, viewerId, eq(pins.id, pinId), 1);
  return pin;
}
