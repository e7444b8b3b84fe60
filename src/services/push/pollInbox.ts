import { listNotifications } from '../api/generated';
import type { Client } from '../api/generated/client';
import type { AppServices } from '../AppServices';
import { showNotificationOnce } from './showNotificationOnce';

/** After a long pause, only this many become notifications. The inbox holds the others. */
const MAX_NOTIFICATIONS_PER_POLL = 5;

/** Shows the newest unread notifications whose pin is still live at `now`, oldest first. */
export async function pollInbox(
  services: Pick<AppServices, 'storage' | 'push'>,
  client: Client,
  now: number,
): Promise<void> {
  const { data: inbox } = await listNotifications({ client });
  const dueItems = inbox.items
    .filter(({ readAt, pinExpiresAt }) => readAt === null && Date.parse(pinExpiresAt) > now)
    .slice(0, MAX_NOTIFICATIONS_PER_POLL)
    .reverse();
  for (const { id, pinId, title, body } of dueItems) {
    await showNotificationOnce(services, { notificationId: id, pinId, title, body });
  }
}
