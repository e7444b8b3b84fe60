import { subDays } from 'date-fns';
import type { Context } from '../../context.js';
import { buildPage, type PageRequest } from '../../utils/pagination.js';
import {
  countUnreadNotifications,
  deleteNotificationsBefore,
  selectInbox,
  setNotificationsRead,
} from './inbox.repository.js';
import { buildNotificationText, NOTIFICATION_RETENTION_DAYS } from './notifications.rules.js';
import type { Inbox } from './notifications.schemas.js';

export async function listNotifications(
  { database }: Context,
  userId: string,
  page: PageRequest,
): Promise<Inbox> {
  const rows = await selectInbox(database, userId, page);
  const items = rows.map((row) => ({ ...row, ...buildNotificationText(row) }));
  return {
    ...buildPage(items, page.limit),
    unreadCount: await countUnreadNotifications(database, userId),
  };
}

export async function markNotificationsRead(
  { database, clock }: Context,
  userId: string,
  ids: string[] | undefined,
): Promise<{ unreadCount: number }> {
  await setNotificationsRead(database, userId, ids, clock.now());
  return { unreadCount: await countUnreadNotifications(database, userId) };
}

export function purgeNotifications({ database, clock }: Context): Promise<void> {
  return deleteNotificationsBefore(database, subDays(clock.now(), NOTIFICATION_RETENTION_DAYS));
}
