import { desc, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { pins, type PinRow } from '../../db/schema/pins.js';

/** Serializes the writes to one pin until the transaction ends. Call `lockUser` first. */
export async function lockPin(transaction: Executor, pinId: string): Promise<PinRow | undefined> {
  const [pin] = await transaction
    .select()
    .from(pins)
    .where(eq(pins.id, pinId))
    .for('no key update');
  return pin;
}

/** Returns false when the id is taken. */
export async function insertPin(
  executor: Executor,
  pin: typeof pins.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await executor.insert(pins).values(pin).onConflictDoNothing();
  return rowCount === 1;
}

export async function updatePinRow(
  executor: Executor,
  pinId: string,
  changes: Partial<PinRow>,
): Promise<void> {
  await executor.update(pins).set(changes).where(eq(pins.id, pinId));
}

/** Newest first. Deleted pins are included, since they count toward the hourly limit. */
export async function selectLatestCreationTimes(
  executor: Executor,
  authorId: string,
  limit: number,
): Promise<Date[]> {
  const rows = await executor
    .select({ createdAt: pins.createdAt })
    .from(pins)
    .where(eq(pins.authorId, authorId))
    .orderBy(desc(pins.createdAt))
    .limit(limit);
  return rows.map((row) => row.createdAt);
}
