import type { Executor } from '../../db/database.js';
import { enqueueJob } from '../../jobs/job.js';

export const PIN_NOTIFICATIONS_JOB = 'send_pin_notifications';
export const COMMENT_NOTIFICATION_JOB = 'send_comment_notification';

/** Call it in the transaction that inserts the pin. */
export function enqueuePinNotifications(transaction: Executor, pinId: string): Promise<void> {
  return enqueueJob(transaction, PIN_NOTIFICATIONS_JOB, { pinId });
}

/** Call it in the transaction that inserts the comment. */
export function enqueueCommentNotification(
  transaction: Executor,
  commentId: string,
): Promise<void> {
  return enqueueJob(transaction, COMMENT_NOTIFICATION_JOB, { commentId });
}
