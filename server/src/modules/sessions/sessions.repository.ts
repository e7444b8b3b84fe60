import { and, eq, getTableColumns, gt, lte } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { sessions, users, type UserRow } from '../../db/schema/users.js';

export async function insertSession(
  executor: Executor,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await executor.insert(sessions).values(session);
}

export async function findSessionUser(
  executor: Executor,
  tokenHash: string,
  now: Date,
): Promise<UserRow | undefined> {
  const [user] = await executor
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now)));
  return user;
}

export async function deleteSession(executor: Executor, tokenHash: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteExpiredSessions(executor: Executor, now: Date): Promise<void> {
  await executor.delete(sessions).where(lte(sessions.expiresAt, now));
}
