import { and, eq, getTableColumns, inArray, notExists, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../../db/database.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { checkpoints, rewards, type RewardRow } from '../../db/schema/worlds.js';

export interface RewardView extends RewardRow {
  creator: Pick<UserRow, 'displayName' | 'suspendedAt'> | null;
}

function selectRewardViews(executor: Executor, where: SQL): Promise<RewardView[]> {
  return executor
    .select({
      ...getTableColumns(rewards),
      creator: { displayName: users.displayName, suspendedAt: users.suspendedAt },
    })
    .from(rewards)
    .leftJoin(users, eq(users.id, rewards.creatorId))
    .where(where);
}

export function selectWorldRewards(executor: Executor, worldIds: string[]): Promise<RewardView[]> {
  return selectRewardViews(executor, inArray(rewards.worldId, worldIds));
}

export async function findRewardByShopTokenHash(
  executor: Executor,
  shopTokenHash: string,
): Promise<RewardView | undefined> {
  const [reward] = await selectRewardViews(executor, eq(rewards.shopTokenHash, shopTokenHash));
  return reward;
}

/** Serializes changes to the reward's stock until the transaction ends. */
export async function lockReward(transaction: Executor, rewardId: string): Promise<RewardView> {
  const isReward = eq(rewards.id, rewardId);
  // Account deletion locks the creator and then the reward. The same order avoids a deadlock.
  const creatorIds = transaction.select({ id: rewards.creatorId }).from(rewards).where(isReward);
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, creatorIds))
    .for('key share');
  await transaction.select({ id: rewards.id }).from(rewards).where(isReward).for('no key update');
  return getOnlyRow(await selectRewardViews(transaction, isReward));
}

export async function insertReward(
  executor: Executor,
  reward: typeof rewards.$inferInsert,
): Promise<RewardRow> {
  return getOnlyRow(await executor.insert(rewards).values(reward).returning());
}

export async function updateReward(
  executor: Executor,
  rewardId: string,
  changes: Partial<RewardRow>,
): Promise<void> {
  await executor.update(rewards).set(changes).where(eq(rewards.id, rewardId));
}

/** Returns false when `creatorId` offers no such reward. */
export async function updateShopTokenHash(
  executor: Executor,
  { rewardId, creatorId }: { rewardId: string; creatorId: string },
  shopTokenHash: string | null,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(rewards)
    .set({ shopTokenHash })
    .where(and(eq(rewards.id, rewardId), eq(rewards.creatorId, creatorId)));
  return rowCount === 1;
}

export async function incrementRedeemedCount(executor: Executor, rewardId: string): Promise<void> {
  await executor
    .update(rewards)
    .set({ redeemedCount: sql`${rewards.redeemedCount} + 1` })
    .where(eq(rewards.id, rewardId));
}

/** Takes the rewards that no checkpoint uses out of the World. Those never issued are deleted. */
export async function detachUnusedRewards(executor: Executor, worldId: string): Promise<void> {
  const isUnused = and(
    eq(rewards.worldId, worldId),
    notExists(executor.select().from(checkpoints).where(eq(checkpoints.rewardId, rewards.id))),
  );
  await executor.delete(rewards).where(and(isUnused, eq(rewards.remaining, rewards.quantity)));
  await executor.update(rewards).set({ worldId: null }).where(isUnused);
}
