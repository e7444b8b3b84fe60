import { subDays } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../src/db/database.js';
import type { UserRow } from '../../src/db/schema/users.js';
import { unlocks } from '../../src/db/schema/wallet.js';
import { progress, rewards, type WorldRow } from '../../src/db/schema/worlds.js';
import { selectCheckpoints } from '../../src/modules/checkpoints/checkpoints.repository.js';
import { insertProgress } from '../../src/modules/progress/progress.repository.js';
import { recordUnlock } from '../../src/modules/progress/unlock.service.js';

/** Gives `world` a player count that falls from checkpoint to checkpoint, and used stock to match. */
export async function seedOtherPlayers(
  executor: Executor,
  world: WorldRow,
  players: UserRow[],
  now: Date,
): Promise<void> {
  const checkpoints = await selectCheckpoints(executor, world.id);
  const plays = players.map(({ id: userId }, index) => ({
    userId,
    startedAt: subDays(now, 6 + index),
    unlockedCount: index % 3 === 0 ? checkpoints.length : 1 + (index % checkpoints.length),
  }));
  await executor.insert(progress).values(
    plays.map(({ userId, startedAt, unlockedCount }) => ({
      userId,
      worldId: world.id,
      startedAt,
      completedAt: unlockedCount === checkpoints.length ? startedAt : null,
    })),
  );
  for (const { id: checkpointId, order, rewardId } of checkpoints) {
    const reached = plays.filter(({ unlockedCount }) => unlockedCount >= order);
    await executor.insert(unlocks).values(reached.map(({ userId }) => ({ userId, checkpointId })));
    if (!rewardId) continue;
    await executor
      .update(rewards)
      .set({
        remaining: sql`${rewards.quantity} - ${reached.length}`,
        redeemedCount: Math.floor(reached.length / 2),
      })
      .where(eq(rewards.id, rewardId));
  }
}

/** Plays `world` through the real unlock code, by default to its end. */
export async function seedPlay(
  executor: Executor,
  world: WorldRow,
  { userId, now, unlockedCount }: { userId: string; now: Date; unlockedCount?: number },
): Promise<void> {
  const checkpoints = await selectCheckpoints(executor, world.id);
  await insertProgress(executor, { userId, worldId: world.id, startedAt: now });
  for (const checkpoint of checkpoints.slice(0, unlockedCount)) {
    const isLastCheckpoint = checkpoint.order === checkpoints.length;
    await recordUnlock(executor, {
      userId,
      world,
      checkpoint,
      isLastCheckpoint,
      photoId: null,
      now,
    });
  }
}
