import { and, eq, getTableColumns, isNotNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { isAfterCursor, orderByNewest } from '../../db/keyset.js';
import { memories, type MemoryRow } from '../../db/schema/places.js';
import { users } from '../../db/schema/users.js';
import type { PageRequest } from '../../utils/pagination.js';
import { isAuthorNotBlocked } from '../blocks/blocks.repository.js';
import { authorColumns, type AuthorRow } from '../users/users.repository.js';

export interface MemoryView extends MemoryRow {
  author: AuthorRow | null;
}

function isListedMemory(placeId: string, viewerId: string | undefined): SQL | undefined {
  return and(
    eq(memories.placeId, placeId),
    eq(memories.status, 'visible'),
    isAuthorNotBlocked(memories.authorId, viewerId),
  );
}

function selectMemoryViews(
  executor: Executor,
  where: SQL | undefined,
  limit: number,
): Promise<MemoryView[]> {
  return executor
    .select({ ...getTableColumns(memories), author: authorColumns })
    .from(memories)
    .leftJoin(users, eq(users.id, memories.authorId))
    .where(where)
    .orderBy(orderByNewest(memories))
    .limit(limit);
}

export function selectPlaceMemories(
  executor: Executor,
  placeId: string,
  viewerId: string | undefined,
  { cursor, limit }: PageRequest,
): Promise<MemoryView[]> {
  const where = and(isListedMemory(placeId, viewerId), isAfterCursor(memories, cursor));
  return selectMemoryViews(executor, where, limit + 1);
}

export async function findMemory(
  executor: Executor,
  memoryId: string,
): Promise<MemoryView | undefined> {
  const [memory] = await selectMemoryViews(executor, eq(memories.id, memoryId), 1);
  return memory;
}

export async function findLatestMemoryPhotoId(
  executor: Executor,
  placeId: string,
  viewerId: string | undefined,
): Promise<string | null> {
  const where = and(isListedMemory(placeId, viewerId), isNotNull(memories.photoId));
  const [memory] = await selectMemoryViews(executor, where, 1);
  return memory?.photoId ?? null;
}

export async function countMemories(
  executor: Executor,
  placeId: string,
  viewerId: string | undefined,
): Promise<number> {
  return executor.$count(memories, isListedMemory(placeId, viewerId));
}

/** Returns undefined when the id is taken. */
export async function insertMemory(
  executor: Executor,
  memory: typeof memories.$inferInsert,
): Promise<MemoryRow | undefined> {
  const [row] = await executor.insert(memories).values(memory).onConflictDoNothing().returning();
  return row;
}

export async function deleteMemoryRow(executor: Executor, memoryId: string): Promise<void> {
  await executor.delete(memories).where(eq(memories.id, memoryId));
}
