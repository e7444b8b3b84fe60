import { defineRoute } from '../../http/route.js';
import { pageQuerySchema } from '../../http/schemas.js';
import { listNotifications, markNotificationsRead } from './inbox.service.js';
import {
  inboxSchema,
  markReadSchema,
  notificationSettingsSchema,
  pushTokenSchema,
  unreadCountSchema,
} from './notifications.schemas.js';
import {
  getNotificationSettings,
  registerPushToken,
  unregisterPushToken,
  updateNotificationSettings,
} from './preferences.service.js';

export const notificationRoutes = [
  defineRoute(
    {
      operationId: 'listNotifications',
      summary: 'List my notifications, newest first',
      method: 'get',
      path: '/notifications',
      access: 'account',
      query: pageQuerySchema,
      responses: { 200: inboxSchema },
    },
    async ({ context, user, query }) => ({
      status: 200,
      body: await listNotifications(context, user.id, query),
    }),
  ),
  defineRoute(
    {
      operationId: 'markNotificationsRead',
      summary: 'Mark some or all of my notifications as read',
      method: 'post',
      path: '/notifications/read',
      access: 'account',
      body: markReadSchema,
      responses: { 200: unreadCountSchema },
    },
    async ({ context, user, body }) => ({
      status: 200,
      body: await markNotificationsRead(context, user.id, body.ids),
    }),
  ),
  defineRoute(
    {
      operationId: 'getNotificationSettings',
      summary: 'Get my notification settings',
      method: 'get',
      path: '/me/notification-settings',
      access: 'account',
      responses: { 200: notificationSettingsSchema },
    },
    async ({ context, user }) => ({
      status: 200,
      body: await getNotificationSettings(context, user.id),
    }),
  ),
  defineRoute(
    {
      operationId: 'updateNotificationSettings',
      summary: 'Change my notification settings',
      method: 'patch',
      path: '/me/notification-settings',
      access: 'account',
      body: notificationSettingsSchema.partial(),
      responses: { 200: notificationSettingsSchema },
    },
    async ({ context, user, body }) => ({
      status: 200,
      body: await updateNotificationSettings(context, user.id, body),
    }),
  ),
  defineRoute(
    {
      operationId: 'registerPushToken',
      summary: "Register this device's push token",
      method: 'post',
      path: '/me/push-tokens',
      access: 'account',
      body: pushTokenSchema,
      responses: { 204: null },
    },
    async ({ context, user, body }) => {
      await registerPushToken(context, user.id, body);
      return { status: 204 };
    },
  ),
  defineRoute(
    {
      operationId: 'unregisterPushToken',
      summary: "Remove this device's push token",
      method: 'post',
      path: '/me/push-tokens/unregister',
      access: 'account',
      body: pushTokenSchema.pick({ token: true }),
      responses: { 204: null },
    },
    async ({ context, user, body }) => {
      await unregisterPushToken(context, user.id, body.token);
      return { status: 204 };
    },
  ),
];
