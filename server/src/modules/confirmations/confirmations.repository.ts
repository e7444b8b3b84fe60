import { and, eq, gte, isNotNull, lte } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { confirmations, goneVotes } from '../../db/schema/pins.js';

/** Returns false when the user has confirmed the pin before. */
export async function insertConfirmation(
  executor: Executor,
  confirmation: typeof confirmations.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await executor
    .insert(confirmations)
    .values(confirmation)
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function hasConfirmedSince(
  executor: Executor,
  { pinId, userId, since }: { pinId: string; userId: string; since: Date },
): Promise<boolean> {
  const rowCount = await executor.$count(
    confirmations,
    and(
      eq(confirmations.pinId, pinId),
      eq(confirmations.userId, userId),
      gte(confirmations.createdAt, since),
    ),
  );
  return rowCount > 0;
}

/** Returns false when the user has voted on the pin before. */
export async function insertGoneVote(
  executor: Executor,
  vote: typeof goneVotes.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await executor.insert(goneVotes).values(vote).onConflictDoNothing();
  return rowCount === 1;
}

export async function clearConfirmationCoordinates(
  executor: Executor,
  cutoff: Date,
): Promise<void> {
  await executor
    .update(confirmations)
    .set({ lat: null, lng: null })
    .where(and(isNotNull(confirmations.lat), lte(confirmations.createdAt, cutoff)));
}
