import type { Executor } from '../../db/database.js';
import type { RewardRow, WorldRow } from '../../db/schema/worlds.js';
import { ApiError } from '../../http/api-error.js';
import type { Point } from '../../utils/geo.js';
import { generateCode } from '../../utils/secrets.js';
import { findNearestCity } from '../config/cities.rules.js';
import { insertWalletItem } from '../wallet/wallet.repository.js';
import { insertReward, lockReward, updateReward } from './rewards.repository.js';
import {
  calculateRewardExpiresAt,
  countIssuedRewards,
  getRewardStatus,
  type RewardOutcome,
} from './rewards.rules.js';
import type { RewardInput } from './rewards.schemas.js';

interface RewardSave {
  world: Pick<WorldRow, 'id' | 'creatorId'>;
  point: Point;
  reward: RewardInput;
  storedReward: RewardRow | undefined;
  /** The request path of `reward`, for an error's `fields`. */
  field: string;
}

interface RewardIssue {
  rewardOutcome: RewardOutcome;
  rewardItemId: string | null;
}

/** Creates the reward, or updates `storedReward` and keeps its issued count. Returns its id. */
export async function saveReward(
  transaction: Executor,
  { world, point, reward, storedReward, field }: RewardSave,
): Promise<string> {
  const issuedCount = storedReward ? countIssuedRewards(storedReward) : 0;
  if (reward.quantity < issuedCount) {
    throw new ApiError(
      'reward_quantity_invalid',
      `quantity=${reward.quantity} is below issuedCount=${issuedCount}`,
      { fields: [`${field}.quantity`] },
    );
  }
  const values = {
    ...reward,
    remaining: reward.quantity - issuedCount,
    expiresAt: calculateRewardExpiresAt(reward.validUntil, findNearestCity(point).timeZone),
  };
  if (storedReward) {
    await updateReward(transaction, storedReward.id, values);
    return storedReward.id;
  }
  const { id } = await insertReward(transaction, {
    ...values,
    worldId: world.id,
    creatorId: world.creatorId,
  });
  return id;
}

/** Moves one unit of stock into the user's Wallet, or reports why it cannot. */
export async function issueReward(
  transaction: Executor,
  rewardId: string | null,
  { userId, world, now }: { userId: string; world: WorldRow; now: Date },
): Promise<RewardIssue> {
  if (!rewardId) return { rewardOutcome: 'none', rewardItemId: null };
  const reward = await lockReward(transaction, rewardId);
  if (reward.creatorId === userId) return { rewardOutcome: 'own_reward', rewardItemId: null };
  const status = getRewardStatus(reward, now);
  if (status !== 'available') return { rewardOutcome: status, rewardItemId: null };

  await updateReward(transaction, reward.id, { remaining: reward.remaining - 1 });
  const rewardItemId = await insertWalletItem(transaction, {
    userId,
    kind: 'reward',
    refId: reward.id,
    worldId: world.id,
    worldTitle: world.title,
    earnedAt: now,
    code: generateCode(),
    shopName: reward.shopName,
    offer: reward.offer,
    offeredById: reward.creatorId,
    validUntil: reward.validUntil,
    expiresAt: reward.expiresAt,
  });
  return { rewardOutcome: 'issued', rewardItemId };
}
