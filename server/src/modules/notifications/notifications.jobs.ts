import { z } from 'zod';
import type { Job } from '../../jobs/job.js';
import {
  sendCommentNotification,
  sendHeldNotifications,
  sendPinNotifications,
} from './delivery.service.js';
import { purgeNotifications } from './inbox.service.js';
import { COMMENT_NOTIFICATION_JOB, PIN_NOTIFICATIONS_JOB } from './notifications.queue.js';

const pinPayloadSchema = z.object({ pinId: z.uuid() });
const commentPayloadSchema = z.object({ commentId: z.uuid() });

export const notificationJobs: Job[] = [
  {
    name: PIN_NOTIFICATIONS_JOB,
    run: (context, payload) => sendPinNotifications(context, pinPayloadSchema.parse(payload).pinId),
  },
  {
    name: COMMENT_NOTIFICATION_JOB,
    run: (context, payload) =>
      sendCommentNotification(context, commentPayloadSchema.parse(payload).commentId),
  },
  { name: 'send_held_notifications', schedule: '* * * * *', run: sendHeldNotifications },
  { name: 'purge_notifications', schedule: '20 * * * *', run: purgeNotifications },
];
