import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { WorldRow } from '../../db/schema/worlds.js';
import { enqueueJob } from '../../jobs/job.js';
import { lockUser } from '../users/users.repository.js';
import { awardBadge } from '../wallet/wallet.service.js';
import { findWorld } from '../worlds/worlds.repository.js';
import { awardXp } from '../xp/xp.service.js';
import { markProgressCompleted, selectCompletableUserIds } from './progress.repository.js';

export const COMPLETION_CHECK_JOB = 'check_world_completions';

/** Records the completion and awards its XP. Returns false when it was recorded before. */
export async function completeWorld(
  transaction: Executor,
  { userId, world, now }: { userId: string; world: WorldRow; now: Date },
): Promise<boolean> {
  const isFirstCompletion = await markProgressCompleted(
    transaction,
    { userId, worldId: world.id },
    now,
  );
  if (isFirstCompletion)
    await awardXp(transaction, { userId, cause: 'world', sourceId: world.id, now });
  return isFirstCompletion;
}

/** A job, because the creator's transaction holds the World's lock and must not lock players. */
export function enqueueCompletionCheck(transaction: Executor, worldId: string): Promise<void> {
  return enqueueJob(transaction, COMPLETION_CHECK_JOB, { worldId });
}

/** Completes the World for the players whose remaining checkpoints the creator removed. */
export async function checkCompletions(
  { database, clock }: Context,
  worldId: string,
): Promise<void> {
  const world = await findWorld(database, worldId);
  if (!world?.publishedAt) return;
  for (const userId of await selectCompletableUserIds(database, world)) {
    await database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      const award = { userId, world, now: clock.now() };
      if (await completeWorld(transaction, award)) await awardBadge(transaction, award);
    });
  }
}
