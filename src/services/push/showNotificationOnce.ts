import type { AppServices } from '../AppServices';
import type { PushMessage } from './PushService';

const SHOWN_IDS_KEY = 'push.shownIds';
/** More than one inbox page, which is the most that a poll can return again. */
const MAX_SHOWN_ID_COUNT = 200;

/**
 * The event stream and the background task can both deliver a message. They share no store, so the
 * ids are read from `storage` on each call.
 */
export async function showNotificationOnce(
  { storage, push }: Pick<AppServices, 'storage' | 'push'>,
  message: PushMessage,
): Promise<void> {
  const shownIds = JSON.parse(storage.getItem(SHOWN_IDS_KEY) ?? '[]') as string[];
  if (shownIds.includes(message.notificationId)) return;
  const nextIds = [...shownIds, message.notificationId].slice(-MAX_SHOWN_ID_COUNT);
  storage.setItem(SHOWN_IDS_KEY, JSON.stringify(nextIds));
  await push.showNotification(message);
}
