import type { Context } from '../../context.js';
import { lockUser } from '../users/users.repository.js';
import { MAX_PUSH_TOKENS_PER_USER } from './notifications.rules.js';
import type { NotificationSettings, PushTokenRequest } from './notifications.schemas.js';
import {
  deleteOldestPushTokens,
  deletePushToken,
  findNotificationSettings,
  upsertNotificationSettings,
  upsertPushToken,
} from './preferences.repository.js';

const DEFAULT_SETTINGS: NotificationSettings = { areas: true, comments: true };

export async function getNotificationSettings(
  { database }: Context,
  userId: string,
): Promise<NotificationSettings> {
  return (await findNotificationSettings(database, userId)) ?? DEFAULT_SETTINGS;
}

export async function updateNotificationSettings(
  context: Context,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  await context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await upsertNotificationSettings(transaction, userId, changes);
  });
  return getNotificationSettings(context, userId);
}

export async function registerPushToken(
  { database, clock }: Context,
  userId: string,
  request: PushTokenRequest,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await upsertPushToken(transaction, { ...request, userId, updatedAt: clock.now() });
    await deleteOldestPushTokens(transaction, userId, MAX_PUSH_TOKENS_PER_USER);
  });
}

export function unregisterPushToken(
  { database }: Context,
  userId: string,
  token: string,
): Promise<void> {
  return deletePushToken(database, userId, token);
}
