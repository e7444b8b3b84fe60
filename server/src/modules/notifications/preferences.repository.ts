import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/database.js';
import { notificationSettings, pushTokens } from '../../db/schema/notifications.js';
import type { NotificationSettings } from './notifications.schemas.js';

export function isSettingEnabled(setting: keyof NotificationSettings, userId: PgColumn): SQL {
  return sql`not exists (select from ${notificationSettings} where ${notificationSettings.userId} = ${userId} and not ${notificationSettings[setting]})`;
}

export async function findNotificationSettings(
  executor: Executor,
  userId: string,
): Promise<NotificationSettings | undefined> {
  const [settings] = await executor
    .select()
    .from(notificationSettings)
    .where(eq(notificationSettings.userId, userId));
  return settings;
}

export async function upsertNotificationSettings(
  executor: Executor,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<void> {
  const values = { ...changes, userId };
  await executor
    .insert(notificationSettings)
    .values(values)
    .onConflictDoUpdate({ target: notificationSettings.userId, set: values });
}

export async function upsertPushToken(
  executor: Executor,
  pushToken: typeof pushTokens.$inferInsert,
): Promise<void> {
  await executor
    .insert(pushTokens)
    .values(pushToken)
    .onConflictDoUpdate({ target: pushTokens.token, set: pushToken });
}

export async function deletePushToken(
  executor: Executor,
  userId: string,
  token: string,
): Promise<void> {
  await executor
    .delete(pushTokens)
    .where(and(eq(pushTokens.userId, userId), eq(pushTokens.token, token)));
}

/** Keeps the user's `keptCount` most recently registered tokens. */
export async function deleteOldestPushTokens(
  executor: Executor,
  userId: string,
  keptCount: number,
): Promise<void> {
  const oldestTokens = executor
    .select({ token: pushTokens.token })
    .from(pushTokens)
    .where(eq(pushTokens.userId, userId))
    .orderBy(desc(pushTokens.updatedAt))
    .offset(keptCount);
  await executor.delete(pushTokens).where(inArray(pushTokens.token, oldestTokens));
}
