import { lte } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { rateLimits } from '../../db/schema/rate-limits.js';

export async function deleteExpiredRateLimits(executor: Executor, now: Date): Promise<void> {
  await executor.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
