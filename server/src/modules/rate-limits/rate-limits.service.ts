import type { Context } from '../../context.js';
import { deleteExpiredRateLimits } from './rate-limits.repository.js';

export function purgeRateLimits({ database, clock }: Context): Promise<void> {
  return deleteExpiredRateLimits(database, clock.now());
}
