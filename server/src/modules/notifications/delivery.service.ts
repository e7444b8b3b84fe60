import { chunk } from 'es-toolkit';
import type { PushMessage } from '../../adapters/push-sender.js';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { PinRow } from '../../db/schema/pins.js';
import { HAZARD_CATEGORIES } from '../pins/pins.rules.js';
import {
  clearDueHolds,
  findLivePin,
  holdPin,
  insertAreaNotifications,
  lockAreaDelivery,
  selectHeldPinIds,
} from './area-delivery.repository.js';
import { insertCommentNotification } from './comment-delivery.repository.js';
import { selectNotificationsByIds, type NotificationView } from './inbox.repository.js';
import { buildNotificationText } from './notifications.rules.js';

const PUSH_BATCH_SIZE = 500;

function toPushMessage(notification: NotificationView): PushMessage {
  const { id, userId, tokens, pinId } = notification;
  return { notificationId: id, userId, tokens, pinId, ...buildNotificationText(notification) };
}

/** The inbox rows are already committed, so a failed batch is logged and dropped. */
async function pushNotifications(
  { database, pushSender, logger }: Context,
  notificationIds: string[],
): Promise<void> {
  for (const ids of chunk(notificationIds, PUSH_BATCH_SIZE)) {
    try {
      const notifications = await selectNotificationsByIds(database, ids);
      await pushSender.send(notifications.map(toPushMessage));
    } catch (error) {
      logger.warn({ err: error, messageCount: ids.length }, 'Push send failed');
    }
  }
}

/** Runs `work` under the delivery lock, with the time at which the lock was acquired. */
function runAreaDelivery<Result>(
  { database, clock }: Context,
  work: (transaction: Executor, now: Date) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await lockAreaDelivery(transaction);
    return work(transaction, clock.now());
  });
}

/** The pin is read and the pushes are sent outside the lock, for which every other pin waits. */
async function deliverLivePin(
  context: Context,
  pinId: string,
  insertNotifications: (transaction: Executor, pin: PinRow, now: Date) => Promise<string[]>,
): Promise<void> {
  const pin = await findLivePin(context.database, pinId, context.clock.now());
  if (!pin) return;
  const notificationIds = await runAreaDelivery(context, (transaction, now) =>
    insertNotifications(transaction, pin, now),
  );
  await pushNotifications(context, notificationIds);
}

export function sendPinNotifications(context: Context, pinId: string): Promise<void> {
  return deliverLivePin(context, pinId, async (transaction, pin, now) => {
    if (!HAZARD_CATEGORIES.includes(pin.category)) {
      // A held hazard has the first claim on its area's next notification.
      return insertAreaNotifications(transaction, pin, 'holding_nothing', now);
    }
    const ids = await insertAreaNotifications(transaction, pin, 'all', now);
    await holdPin(transaction, pin, now);
    return ids;
  });
}

/** Sends each area whose limit has ended its newest held hazard. Older ones wait another interval. */
export async function sendHeldNotifications(context: Context): Promise<void> {
  const startedAt = context.clock.now();
  const pinIds = await runAreaDelivery(context, (transaction) =>
    selectHeldPinIds(transaction, startedAt),
  );
  for (const pinId of pinIds) {
    await deliverLivePin(context, pinId, (transaction, pin, now) =>
      insertAreaNotifications(transaction, pin, 'holding_pin', now),
    );
  }
  await runAreaDelivery(context, (transaction) => clearDueHolds(transaction, startedAt));
}

export async function sendCommentNotification(context: Context, commentId: string): Promise<void> {
  const notificationIds = await insertCommentNotification(
    context.database,
    commentId,
    context.clock.now(),
  );
  await pushNotifications(context, notificationIds);
}
