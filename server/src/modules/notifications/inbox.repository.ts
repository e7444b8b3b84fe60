import {
  and,
  count,
  eq,
  getTableColumns,
  inArray,
  isNull,
  lt,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { getOnlyRow, type Executor } from '../../db/database.js';
import { isAfterCursor, orderByNewest } from '../../db/keyset.js';
import { follows } from '../../db/schema/follows.js';
import { notifications, pushTokens } from '../../db/schema/notifications.js';
import { comments, pins } from '../../db/schema/pins.js';
import { users } from '../../db/schema/users.js';
import type { PageRequest } from '../../utils/pagination.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import { isPublicPin } from '../pins/pin-views.repository.js';
import type { NotificationContent } from './notifications.rules.js';

export type NotificationView = typeof notifications.$inferSelect &
  NotificationContent & { pinExpiresAt: Date; tokens: string[] };

const commenters = alias(users, 'commenters');

/** Needs `pins` and `comments` joined. A row returns when its content is restored or unblocked. */
function isInInbox(userId: string): SQL | undefined {
  return and(
    eq(notifications.userId, userId),
    isPublicPin(),
    isAuthorNotBlocked(pins.authorId, userId),
    or(isNull(comments.id), eq(comments.status, 'visible')),
    isAuthorNotBlocked(comments.authorId, userId),
  );
}

function selectViews(
  executor: Executor,
  where: SQL | undefined,
  limit: number,
): Promise<NotificationView[]> {
  return executor
    .select({
      ...getTableColumns(notifications),
      locale: users.locale,
      tokens: sql<
        string[]
      >`array(select ${pushTokens.token} from ${pushTokens} where ${pushTokens.userId} = ${users.id})`,
      pinCategory: pins.category,
      pinTitle: pins.title,
      pinExpiresAt: pins.expiresAt,
      followLabel: follows.label,
      commentBody: comments.body,
      commenterName: commenters.displayName,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .innerJoin(pins, eq(pins.id, notifications.pinId))
    .leftJoin(follows, eq(follows.id, notifications.followId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .leftJoin(commenters, eq(commenters.id, comments.authorId))
    .where(where)
    .orderBy(orderByNewest(notifications))
    .limit(limit);
}

export function selectNotificationsByIds(
  executor: Executor,
  ids: string[],
): Promise<NotificationView[]> {
  return selectViews(executor, inArray(notifications.id, ids), ids.length);
}

export function selectInbox(
  executor: Executor,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<NotificationView[]> {
  return selectViews(
    executor,
    and(isInInbox(userId), isAfterCursor(notifications, cursor)),
    limit + 1,
  );
}

export async function countUnreadNotifications(
  executor: Executor,
  userId: string,
): Promise<number> {
  const rows = await executor
    .select({ unreadCount: count() })
    .from(notifications)
    .innerJoin(pins, eq(pins.id, notifications.pinId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .where(and(isInInbox(userId), isNull(notifications.readAt)));
  return getOnlyRow(rows).unreadCount;
}

/** Absent `ids` means all of the user's notifications. */
export async function setNotificationsRead(
  executor: Executor,
  userId: string,
  ids: string[] | undefined,
  now: Date,
): Promise<void> {
  await executor
    .update(notifications)
    .set({ readAt: now })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        ids && inArray(notifications.id, ids),
      ),
    );
}

export async function deleteNotificationsBefore(executor: Executor, cutoff: Date): Promise<void> {
  await executor.delete(notifications).where(lt(notifications.createdAt, cutoff));
}
