import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { WorldRow } from '../../db/schema/worlds.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import { buildPage, type Page } from '../../utils/pagination.js';
import { incrementRedeemedCount } from '../rewards/rewards.repository.js';
import { toWalletItem } from './wallet.mappers.js';
import {
  findWalletItem,
  insertWalletItem,
  markWalletItemRedeemed,
  selectWalletItems,
} from './wallet.repository.js';
import type { WalletItem, WalletQuery } from './wallet.schemas.js';

export async function listWalletItems(
  { database, clock }: Context,
  userId: string,
  query: WalletQuery,
): Promise<Page<WalletItem>> {
  const rows = await selectWalletItems(database, userId, query);
  const items = rows.map((row) => ({ ...toWalletItem(row, clock.now()), createdAt: row.earnedAt }));
  return buildPage(items, query.limit);
}

export async function getWalletItem(
  { database, clock }: Context,
  userId: string,
  itemId: string,
): Promise<WalletItem> {
  const item = await findWalletItem(database, userId, itemId);
  assertFound(item, `walletItemId=${itemId}`);
  return toWalletItem(item, clock.now());
}

/** Returns the badge's id, or null when the user already has the badge of `world`. */
export function awardBadge(
  transaction: Executor,
  { userId, world, now }: { userId: string; world: WorldRow; now: Date },
): Promise<string | null> {
  return insertWalletItem(transaction, {
    userId,
    kind: 'badge',
    refId: world.id,
    worldId: world.id,
    worldTitle: world.title,
    earnedAt: now,
  });
}

/** Redeems a held reward for its owner or its shop. Returns false when it was redeemed before. */
export function recordRedemption({ database, clock }: Context, item: WalletItem): Promise<boolean> {
  return database.transaction(async (transaction) => {
    const isFirstRedemption = await markWalletItemRedeemed(transaction, item.id, clock.now());
    if (isFirstRedemption) await incrementRedeemedCount(transaction, item.refId);
    return isFirstRedemption;
  });
}

export async function redeemWalletItem(
  context: Context,
  userId: string,
  itemId: string,
): Promise<WalletItem> {
  const item = await getWalletItem(context, userId, itemId);
  if (item.kind !== 'reward')
    throw new ApiError('not_found', `walletItemId=${itemId} is not a reward`);
  if (item.state === 'expired')
    throw new ApiError('reward_expired', `validUntil=${item.validUntil} has passed`);
  if (!(await recordRedemption(context, item)))
    throw new ApiError('already_redeemed', `walletItemId=${itemId} was redeemed before`);
  return getWalletItem(context, userId, itemId);
}
