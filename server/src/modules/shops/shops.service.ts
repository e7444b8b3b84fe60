import type { Context } from '../../context.js';
import { ApiError } from '../../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { generateToken, hashSecret, normalizeCode } from '../../utils/secrets.js';
import {
  findRewardByShopTokenHash,
  updateReward,
  updateShopTokenHash,
  type RewardView,
} from '../rewards/rewards.repository.js';
import { toWalletItem } from '../wallet/wallet.mappers.js';
import { findWalletItemByCode } from '../wallet/wallet.repository.js';
import type { WalletItem } from '../wallet/wallet.schemas.js';
import { recordRedemption } from '../wallet/wallet.service.js';

/** `accepted` is a redemption by this request; `redeemed` is an earlier one. */
export type CodeCheck =
  | { result: WalletItem['state'] | 'accepted'; item: WalletItem }
  | { result: 'unknown' | 'throttled' };

// Counts valid codes too: a limit on unknown codes alone would still confirm a correct guess.
const CODE_CHECK_LIMIT: RateLimit = { name: 'shop_code_check', maxCount: 20, windowSeconds: 60 };

async function setShopToken(
  { database }: Context,
  creatorId: string,
  rewardId: string,
  token: string | null,
): Promise<void> {
  if (!(await updateShopTokenHash(database, { rewardId, creatorId }, token && hashSecret(token)))) {
    throw new ApiError('not_found', `rewardId=${rewardId} is not a reward of this user`);
  }
}

/** Returns the link. Only its token's hash is stored, so it cannot be read again. */
export async function createShopLink(
  context: Context,
  userId: string,
  rewardId: string,
): Promise<string> {
  const token = generateToken();
  await setShopToken(context, userId, rewardId, token);
  return `${context.settings.PUBLIC_URL}/shop/${token}`;
}

export function revokeShopLink(context: Context, userId: string, rewardId: string): Promise<void> {
  return setShopToken(context, userId, rewardId, null);
}

export function findShopReward(
  { database }: Context,
  token: string,
): Promise<RewardView | undefined> {
  return findRewardByShopTokenHash(database, hashSecret(token));
}

/** A pause stops new rewards; issued codes stay valid. */
export function setRewardPaused(
  { database }: Context,
  rewardId: string,
  isPaused: boolean,
): Promise<void> {
  return updateReward(database, rewardId, { isPaused });
}

export async function checkCode(
  context: Context,
  rewardId: string,
  typedCode: string,
): Promise<CodeCheck> {
  try {
    await consumeRateLimit(context, CODE_CHECK_LIMIT, rewardId);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'rate_limited') return { result: 'throttled' };
    throw error;
  }
  const row = await findWalletItemByCode(context.database, rewardId, normalizeCode(typedCode));
  if (!row) return { result: 'unknown' };
  const item = toWalletItem(row, context.clock.now());
  return { result: item.state, item };
}

export async function redeemCode(
  context: Context,
  rewardId: string,
  typedCode: string,
): Promise<CodeCheck> {
  const check = await checkCode(context, rewardId, typedCode);
  if (check.result !== 'held') return check;
  const isFirstRedemption = await recordRedemption(context, check.item);
  return {
    result: isFirstRedemption ? 'accepted' : 'redeemed',
    item: { ...check.item, state: 'redeemed', redeemedAt: context.clock.now() },
  };
}
