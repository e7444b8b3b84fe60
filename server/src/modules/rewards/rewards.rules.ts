import { tz } from '@date-fns/tz';
import { addDays, parseISO } from 'date-fns';

const UNAVAILABLE_STATUSES = ['withdrawn', 'expired', 'paused', 'sold_out'] as const;

/** Why an unlock did or did not issue a reward. `none` is a checkpoint without one. */
export const REWARD_OUTCOMES = ['none', 'issued', 'own_reward', ...UNAVAILABLE_STATUSES] as const;

export type RewardOutcome = (typeof REWARD_OUTCOMES)[number];
export type RewardStatus = 'available' | (typeof UNAVAILABLE_STATUSES)[number];

interface RewardAvailability {
  worldId: string | null;
  creator: { suspendedAt: Date | null } | null;
  expiresAt: Date;
  isPaused: boolean;
  remaining: number;
}

export function getRewardStatus(reward: RewardAvailability, now: Date): RewardStatus {
  if (!reward.worldId || !reward.creator || reward.creator.suspendedAt) return 'withdrawn';
  if (reward.expiresAt <= now) return 'expired';
  if (reward.isPaused) return 'paused';
  return reward.remaining > 0 ? 'available' : 'sold_out';
}

export function countIssuedRewards(reward: { quantity: number; remaining: number }): number {
  return reward.quantity - reward.remaining;
}

/** Returns the midnight that ends the day `validUntil` (`YYYY-MM-DD`) in `timeZone`. */
export function calculateRewardExpiresAt(validUntil: string, timeZone: string): Date {
  return new Date(addDays(parseISO(validUntil, { in: tz(timeZone) }), 1));
}
