import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { UnlockRow } from '../../db/schema/wallet.js';
import type { CheckpointRow, WorldRow } from '../../db/schema/worlds.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import { findCheckpointWorldId, selectCheckpoints } from '../checkpoints/checkpoints.repository.js';
import { assertPhotoAttachable } from '../photos/photos.service.js';
import { issueReward } from '../rewards/rewards.service.js';
import { lockUser } from '../users/users.repository.js';
import { awardBadge, getWalletItem } from '../wallet/wallet.service.js';
import { lockWorld } from '../worlds/worlds.repository.js';
import { assertWorldNotHidden } from '../worlds/worlds.rules.js';
import { XP_BY_CAUSE } from '../xp/xp.rules.js';
import { awardXp } from '../xp/xp.service.js';
import { completeWorld } from './completion.service.js';
import {
  findProgress,
  insertUnlock,
  selectUnlocks,
  updateProgress,
} from './progress.repository.js';
import {
  addWrongAnswer,
  assertAnswerNotThrottled,
  assertAtCheckpoint,
  findNextCheckpoint,
  isAnswerCorrect,
} from './progress.rules.js';
import type { UnlockInput, UnlockResult } from './progress.schemas.js';

interface Attempt extends UnlockInput {
  userId: string;
  checkpointId: string;
  now: Date;
}

interface SolvedCheckpoint {
  userId: string;
  world: WorldRow;
  checkpoint: CheckpointRow;
  isLastCheckpoint: boolean;
  photoId: string | null;
  now: Date;
}

/** Writes the unlock with all that it earns: the reward, the badge, the completion and XP. */
export async function recordUnlock(
  transaction: Executor,
  solved: SolvedCheckpoint,
): Promise<UnlockRow> {
  const { userId, checkpoint, photoId, now } = solved;
  const isWorldCompleted = solved.isLastCheckpoint && (await completeWorld(transaction, solved));
  const isBadgeDue = checkpoint.rewardId !== null || isWorldCompleted;
  const unlock = await insertUnlock(transaction, {
    userId,
    checkpointId: checkpoint.id,
    photoId,
    isWorldCompleted,
    badgeItemId: isBadgeDue ? await awardBadge(transaction, solved) : null,
    ...(await issueReward(transaction, checkpoint.rewardId, solved)),
  });
  await awardXp(transaction, { userId, cause: 'checkpoint', sourceId: checkpoint.id, now });
  return unlock;
}

async function lockCheckpointWorld(transaction: Executor, checkpointId: string): Promise<WorldRow> {
  const worldId = await findCheckpointWorldId(transaction, checkpointId);
  const world = worldId ? await lockWorld(transaction, worldId, 'key share') : undefined;
  assertFound(world, `checkpointId=${checkpointId}`);
  return world;
}

/** Returns null for a wrong answer, because throwing would roll back its count. */
async function attemptUnlock(transaction: Executor, attempt: Attempt): Promise<UnlockRow | null> {
  const { userId, checkpointId, answer, now } = attempt;
  await lockUser(transaction, userId);
  const world = await lockCheckpointWorld(transaction, checkpointId);
  assertWorldNotHidden(world);
  const progress = await findProgress(transaction, { userId, worldId: world.id });
  if (!progress) throw new ApiError('world_not_started', `worldId=${world.id} is not started`);

  const unlocks = await selectUnlocks(transaction, progress);
  const storedUnlock = unlocks.find((unlock) => unlock.checkpointId === checkpointId);
  if (storedUnlock) return storedUnlock;

  const checkpoints = await selectCheckpoints(transaction, world.id);
  const checkpoint = findNextCheckpoint(
    checkpoints,
    unlocks.map((unlock) => unlock.checkpointId),
  );
  if (checkpoint?.id !== checkpointId)
    throw new ApiError('out_of_order', `checkpointId=${checkpointId} is not the next checkpoint`);
  assertAtCheckpoint(attempt.devicePosition, checkpoint);
  assertAnswerNotThrottled(progress, now);
  if (!isAnswerCorrect(checkpoint, answer)) {
    await updateProgress(transaction, progress, addWrongAnswer(progress, now));
    return null;
  }

  const photoId = 'photoId' in answer ? answer.photoId : null;
  await assertPhotoAttachable(transaction, photoId, userId);
  await updateProgress(transaction, progress, { wrongAnswerCount: 0, lastWrongAnswerAt: null });
  const isLastCheckpoint = unlocks.length + 1 === checkpoints.length;
  return recordUnlock(transaction, { userId, world, checkpoint, isLastCheckpoint, photoId, now });
}

/** A replay returns the first result, whatever its position and answer. */
export async function unlockCheckpoint(
  context: Context,
  userId: string,
  checkpointId: string,
  input: UnlockInput,
): Promise<UnlockResult> {
  const unlock = await context.database.transaction((transaction) =>
    attemptUnlock(transaction, { ...input, userId, checkpointId, now: context.clock.now() }),
  );
  if (!unlock)
    throw new ApiError('answer_incorrect', `answer does not solve checkpointId=${checkpointId}`, {
      fields: ['answer'],
    });
  const { rewardItemId, badgeItemId, isWorldCompleted } = unlock;
  return {
    checkpointId,
    isWorldCompleted,
    xpEarned: XP_BY_CAUSE.checkpoint + (isWorldCompleted ? XP_BY_CAUSE.world : 0),
    rewardOutcome: unlock.rewardOutcome,
    reward: rewardItemId ? await getWalletItem(context, userId, rewardItemId) : null,
    badge: badgeItemId ? await getWalletItem(context, userId, badgeItemId) : null,
  };
}
