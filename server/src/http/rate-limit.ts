import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context.js';
import { hashSecret } from '../utils/secrets.js';
import { ApiError } from './api-error.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/**
 * Counts one use of `limit` by `key` across all instances, and throws `rate_limited` past it.
 * It takes a connection of its own: call it outside a transaction, or the pool can deadlock.
 */
export async function consumeRateLimit(
  { database }: Context,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  try {
    // The key may be an e-mail or IP address, so only its hash is stored.
    await limiter.consume(hashSecret(key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(
      'rate_limited',
      `${limit.name} exceeds maxCount=${limit.maxCount} in windowSeconds=${limit.windowSeconds}`,
      {
        retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000)),
      },
    );
  }
}
