import { and, eq, inArray, notExists } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { reports } from '../../db/schema/moderation.js';
import { comments, confirmations, pins } from '../../db/schema/pins.js';
import { memories } from '../../db/schema/places.js';
import { users } from '../../db/schema/users.js';
import { progress, rewards, worlds } from '../../db/schema/worlds.js';
import type { Point } from '../../utils/geo.js';

/**
 * Locks the user's Worlds and pins, and returns the pins' points. Other users' writes lock those
 * rows before they refer to the author, so locking them first avoids a deadlock with `deleteUser`.
 */
export async function lockUserContent(transaction: Executor, userId: string): Promise<Point[]> {
  await transaction
    .select({ id: worlds.id })
    .from(worlds)
    .where(eq(worlds.creatorId, userId))
    .for('update');
  return transaction
    .select({ lat: pins.lat, lng: pins.lng })
    .from(pins)
    .where(eq(pins.authorId, userId))
    .for('update');
}

/** Places and communities stay, because they hold other people's content. */
export async function deleteUserContent(executor: Executor, userId: string): Promise<void> {
  const contentKinds = [
    { targetType: 'comment', table: comments, authorId: comments.authorId },
    { targetType: 'pin', table: pins, authorId: pins.authorId },
    { targetType: 'memory', table: memories, authorId: memories.authorId },
    { targetType: 'world', table: worlds, authorId: worlds.creatorId },
  ] as const;
  for (const { targetType, table, authorId } of contentKinds) {
    const isOwn = eq(authorId, userId);
    const ownIds = executor.select({ id: table.id }).from(table).where(isOwn);
    await executor
      .delete(reports)
      .where(and(eq(reports.targetType, targetType), inArray(reports.targetId, ownIds)));
    await executor.delete(table).where(isOwn);
  }
}

/** Without its creator, nobody could open a draft that no player has started. */
export async function deleteUnplayedDrafts(executor: Executor, userId: string): Promise<void> {
  const players = executor.select().from(progress).where(eq(progress.worldId, worlds.id));
  await executor
    .delete(worlds)
    .where(and(eq(worlds.creatorId, userId), eq(worlds.status, 'draft'), notExists(players)));
}

/** A reward that was issued stays, so that the shop can still check its codes. */
export async function deleteUnissuedRewards(executor: Executor, userId: string): Promise<void> {
  await executor
    .delete(rewards)
    .where(and(eq(rewards.creatorId, userId), eq(rewards.remaining, rewards.quantity)));
}

export async function clearConfirmationPositions(
  executor: Executor,
  userId: string,
): Promise<void> {
  await executor
    .update(confirmations)
    .set({ lat: null, lng: null })
    .where(eq(confirmations.userId, userId));
}

/**
 * The foreign keys to `users` delete the personal rows and anonymize the rest. A reward without
 * a creator is no longer issued. Reports have no foreign key to their target.
 */
export async function deleteUser(executor: Executor, userId: string): Promise<void> {
  await executor
    .delete(reports)
    .where(and(eq(reports.targetType, 'user'), eq(reports.targetId, userId)));
  await executor.delete(users).where(eq(users.id, userId));
}
