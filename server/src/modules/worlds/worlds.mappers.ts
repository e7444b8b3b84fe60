import { sumBy } from 'es-toolkit';
import type { Context } from '../../context.js';
import type { CheckpointRow } from '../../db/schema/worlds.js';
import { toCheckpoint } from '../checkpoints/checkpoints.mappers.js';
import { findNearestCity } from '../config/cities.rules.js';
import { buildPhotoUrls } from '../photos/photos.mappers.js';
import { findNextCheckpoint } from '../progress/progress.rules.js';
import type { RewardView } from '../rewards/rewards.repository.js';
import { getRewardStatus } from '../rewards/rewards.rules.js';
import { toAuthor } from '../users/users.mappers.js';
import type { WorldView } from './world-views.repository.js';
import { estimateDurationMinutes } from './worlds.rules.js';
import type { World, WorldDetail } from './worlds.schemas.js';

interface WorldRelations {
  viewerId: string | undefined;
  /** May also hold the rewards of other Worlds. */
  rewards: RewardView[];
}

function filterAvailableRewards(rewards: RewardView[], worldId: string, now: Date): RewardView[] {
  return rewards.filter(
    (reward) => reward.worldId === worldId && getRewardStatus(reward, now) === 'available',
  );
}

export function toWorld(
  { settings, clock }: Context,
  world: WorldView,
  { viewerId, rewards }: WorldRelations,
): World {
  const { lat, lng, progress, unlockedCheckpointIds } = world;
  const cover = buildPhotoUrls(settings, world.coverPhotoId);
  return {
    ...world,
    creator: toAuthor(settings, world.creator),
    isFeatured: world.featuredAt !== null,
    isMine: world.creatorId === viewerId,
    coverUrl: cover.photoUrl,
    coverThumbnailUrl: cover.thumbnailUrl,
    cityId: lat === null || lng === null ? null : findNearestCity({ lat, lng }).id,
    durationMinutes: estimateDurationMinutes(world),
    rewardsLeft: sumBy(
      filterAvailableRewards(rewards, world.id, clock.now()),
      (reward) => reward.remaining,
    ),
    progress: progress && { ...progress, unlockedCheckpointIds },
    shareUrl: `${settings.PUBLIC_URL}/w/${world.id}`,
  };
}

export function toWorldDetail(
  context: Context,
  world: WorldView,
  relations: WorldRelations & { checkpoints: CheckpointRow[] },
): WorldDetail {
  const availableRewards = filterAvailableRewards(relations.rewards, world.id, context.clock.now());
  const nextCheckpoint = findNextCheckpoint(relations.checkpoints, world.unlockedCheckpointIds);
  const checkpoints = relations.checkpoints.map((row) => {
    const pendingState = row === nextCheckpoint ? 'next' : 'locked';
    return toCheckpoint(row, {
      state: world.unlockedCheckpointIds.includes(row.id) ? 'unlocked' : pendingState,
      hasReward: availableRewards.some(({ id }) => id === row.rewardId),
    });
  });
  return {
    ...toWorld(context, world, relations),
    epilogue: world.progress?.completedAt ? world.epilogue : null,
    checkpoints,
  };
}
