import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { pins } from '../../db/schema/pins.js';
import { PIN_STATUSES } from './pins.rules.js';

// Rows that a request has locked are left for the next run, so that a job never waits for one.
function isInBatch(executor: Executor, where: SQL | undefined, batchSize: number): SQL {
  return inArray(
    pins.id,
    executor
      .select({ id: pins.id })
      .from(pins)
      .where(where)
      .limit(batchSize)
      .for('update', { skipLocked: true }),
  );
}

/** Returns the number of pins that it marked. */
export async function markExpiredPins(
  executor: Executor,
  now: Date,
  batchSize: number,
): Promise<number> {
  const where = and(eq(pins.status, 'active'), lte(pins.expiresAt, now));
  const { rowCount } = await executor
    .update(pins)
    .set({ status: 'expired' })
    .where(isInBatch(executor, where, batchSize));
  return rowCount ?? 0;
}

/** Returns the number of pins that it deleted. */
export async function deletePinsExpiredBefore(
  executor: Executor,
  cutoff: Date,
  batchSize: number,
): Promise<number> {
  // Listing every status lets PostgreSQL use the (status, expires_at) index.
  const where = and(inArray(pins.status, PIN_STATUSES), lte(pins.expiresAt, cutoff));
  const { rowCount } = await executor.delete(pins).where(isInBatch(executor, where, batchSize));
  return rowCount ?? 0;
}
