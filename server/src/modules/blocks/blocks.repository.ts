import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/database.js';
import { blocks } from '../../db/schema/blocks.js';
import { users } from '../../db/schema/users.js';

interface BlockView {
  userId: string;
  displayName: string;
  avatarPhotoId: string | null;
  createdAt: Date;
}

/** Excludes the rows whose author the viewer has blocked. A guest has blocked nobody. */
export function isAuthorNotBlocked(
  authorId: PgColumn | string | null,
  viewerId: PgColumn | string | undefined,
): SQL | undefined {
  if (!viewerId) return undefined;
  return sql`not exists (select from ${blocks} where ${blocks.userId} = ${viewerId} and ${blocks.blockedUserId} = ${authorId})`;
}

export function selectBlocks(executor: Executor, userId: string): Promise<BlockView[]> {
  return executor
    .select({
      userId: users.id,
      displayName: users.displayName,
      avatarPhotoId: users.avatarPhotoId,
      createdAt: blocks.createdAt,
    })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedUserId))
    .where(eq(blocks.userId, userId))
    .orderBy(desc(blocks.createdAt));
}

export function countBlocks(executor: Executor, userId: string): Promise<number> {
  return executor.$count(blocks, eq(blocks.userId, userId));
}

/** Finds the user and keeps the account from being deleted until the transaction ends. */
export async function findBlockableUser(
  transaction: Executor,
  userId: string,
): Promise<{ id: string } | undefined> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  return user;
}

export async function insertBlock(
  executor: Executor,
  block: typeof blocks.$inferInsert,
): Promise<void> {
  await executor.insert(blocks).values(block).onConflictDoNothing();
}

export async function deleteBlock(
  executor: Executor,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  await executor
    .delete(blocks)
    .where(and(eq(blocks.userId, userId), eq(blocks.blockedUserId, blockedUserId)));
}
