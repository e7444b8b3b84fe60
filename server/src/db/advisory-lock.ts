import { sql } from 'drizzle-orm';
import type { Executor } from './database.js';

/** Serializes, across instances, the transactions that pass the same `key`, until each ends. */
export async function acquireAdvisoryLock(transaction: Executor, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
