import type { Executor } from '../../db/database.js';
import type { WorldRow } from '../../db/schema/worlds.js';
import { ApiError } from '../../http/api-error.js';
import { detachUnusedRewards, selectWorldRewards } from '../rewards/rewards.repository.js';
import { saveReward } from '../rewards/rewards.service.js';
import { updateWorld } from '../worlds/worlds.repository.js';
import { toCheckpointRow } from './checkpoints.mappers.js';
import {
  deleteCheckpointsExcept,
  selectCheckpoints,
  upsertCheckpoint,
} from './checkpoints.repository.js';
import { calculateRouteLengthM } from './checkpoints.rules.js';
import type { CheckpointInput } from './checkpoints.schemas.js';

/**
 * Makes `inputs` the checkpoints of `world`, in that order. A checkpoint that keeps its id keeps
 * its unlocks and its reward's issued stock. The caller holds the World's lock.
 */
export async function replaceCheckpoints(
  transaction: Executor,
  world: Pick<WorldRow, 'id' | 'creatorId'>,
  inputs: CheckpointInput[],
): Promise<void> {
  const storedCheckpoints = await selectCheckpoints(transaction, world.id);
  const storedRewards = await selectWorldRewards(transaction, [world.id]);

  for (const [index, input] of inputs.entries()) {
    const field = `checkpoints.${index}`;
    const storedRewardId = storedCheckpoints.find(({ id }) => id === input.id)?.rewardId;
    const storedReward = storedRewards.find(({ id }) => id === storedRewardId);
    const rewardId = input.reward
      ? await saveReward(transaction, {
          world,
          point: input,
          reward: input.reward,
          storedReward,
          field: `${field}.reward`,
        })
      : null;
    const row = toCheckpointRow(input, { worldId: world.id, order: index + 1, rewardId });
    if (!(await upsertCheckpoint(transaction, row))) {
      throw new ApiError('id_conflict', `checkpointId=${input.id} belongs to another World`, {
        fields: [`${field}.id`],
      });
    }
  }

  await deleteCheckpointsExcept(
    transaction,
    world.id,
    inputs.map(({ id }) => id),
  );
  await detachUnusedRewards(transaction, world.id);
  await updateWorld(transaction, world.id, {
    lat: inputs[0]?.lat ?? null,
    lng: inputs[0]?.lng ?? null,
    checkpointCount: inputs.length,
    routeLengthM: calculateRouteLengthM(inputs),
  });
}
