import { z } from 'zod';
import { createPageSchema, idSchema } from '../../http/schemas.js';
import { pinCategorySchema } from '../pins/pins.schemas.js';
import { NOTIFICATION_KINDS, PUSH_PLATFORMS } from './notifications.rules.js';

const MAX_READ_ID_COUNT = 100;
const MAX_PUSH_TOKEN_LENGTH = 1024;

const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(NOTIFICATION_KINDS),
    title: z.string().meta({ description: "In the user's language, as in the push message." }),
    body: z.string(),
    pinId: z.uuid(),
    pinCategory: pinCategorySchema,
    pinExpiresAt: z.date(),
    followId: z.uuid().nullable(),
    commentId: z.uuid().nullable(),
    readAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'InboxNotification' });

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export const inboxSchema = createPageSchema(notificationSchema)
  .extend(unreadCountSchema.shape)
  .meta({ id: 'Inbox' });

export const markReadSchema = z.object({
  ids: z
    .array(idSchema)
    .max(MAX_READ_ID_COUNT)
    .optional()
    .meta({ description: 'Absent means all.' }),
});

export const notificationSettingsSchema = z
  .object({ areas: z.boolean(), comments: z.boolean() })
  .meta({ id: 'NotificationSettings' });

export const pushTokenSchema = z.object({
  token: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[!-~]+$/, 'expected printable ASCII'),
  platform: z.enum(PUSH_PLATFORMS),
});

export type Inbox = z.output<typeof inboxSchema>;
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;
export type PushTokenRequest = z.output<typeof pushTokenSchema>;
