import type { Context } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { assertFound } from '../../http/api-error.js';
import type { Point } from '../../utils/geo.js';
import { buildSinglePage, type Page } from '../../utils/pagination.js';
import { toEditorCheckpoint } from '../checkpoints/checkpoints.mappers.js';
import {
  countUnlocksByCheckpointId,
  selectCheckpoints,
} from '../checkpoints/checkpoints.repository.js';
import { countCompletions } from '../progress/progress.repository.js';
import { selectWorldRewards } from '../rewards/rewards.repository.js';
import {
  findWorldView,
  selectCreatorWorldViews,
  selectFeaturedWorldViews,
  selectNearbyWorldViews,
  selectStartedWorldViews,
  type WorldView,
} from './world-views.repository.js';
import { toWorld, toWorldDetail } from './worlds.mappers.js';
import { assertWorldCreator } from './worlds.rules.js';
import type { EditorWorld, World, WorldDetail, WorldSections } from './worlds.schemas.js';

function canViewWorld(world: WorldView, viewer: UserRow | null): boolean {
  if (world.status === 'published' || viewer?.id === world.creatorId) return true;
  return world.status === 'hidden' ? viewer?.role === 'moderator' : world.progress !== null;
}

async function loadWorldSummaries(
  context: Context,
  views: WorldView[],
  viewerId: string | undefined,
): Promise<World[]> {
  const rewards = await selectWorldRewards(
    context.database,
    views.map(({ id }) => id),
  );
  return views.map((view) => toWorld(context, view, { viewerId, rewards }));
}

export async function listWorlds(
  context: Context,
  viewerId: string | undefined,
  point: Point,
): Promise<WorldSections> {
  const { database } = context;
  const started = viewerId ? await selectStartedWorldViews(database, viewerId) : [];
  const featured = await selectFeaturedWorldViews(database, viewerId, point);
  const nearby = await selectNearbyWorldViews(database, viewerId, point);
  return {
    inProgress: await loadWorldSummaries(context, started, viewerId),
    featured: await loadWorldSummaries(context, featured, viewerId),
    nearby: await loadWorldSummaries(context, nearby, viewerId),
  };
}

export async function listMyWorlds(context: Context, userId: string): Promise<Page<World>> {
  const views = await selectCreatorWorldViews(context.database, userId);
  return buildSinglePage(await loadWorldSummaries(context, views, userId));
}

/** Returns undefined when the World does not exist or `viewer` may not see it. */
export async function findWorldDetail(
  context: Context,
  viewer: UserRow | null,
  worldId: string,
): Promise<WorldDetail | undefined> {
  const world = await findWorldView(context.database, viewer?.id, worldId);
  if (!world || !canViewWorld(world, viewer)) return undefined;
  return toWorldDetail(context, world, {
    viewerId: viewer?.id,
    checkpoints: await selectCheckpoints(context.database, worldId),
    rewards: await selectWorldRewards(context.database, [worldId]),
  });
}

export async function getWorldDetail(
  context: Context,
  viewer: UserRow | null,
  worldId: string,
): Promise<WorldDetail> {
  const world = await findWorldDetail(context, viewer, worldId);
  assertFound(world, `worldId=${worldId}`);
  return world;
}

/** The only view that holds answers and every story. */
export async function getEditorWorld(
  context: Context,
  userId: string,
  worldId: string,
): Promise<EditorWorld> {
  const { database } = context;
  const world = await findWorldView(database, userId, worldId);
  assertFound(world, `worldId=${worldId}`);
  assertWorldCreator(world, userId);
  const rows = await selectCheckpoints(database, worldId);
  const rewards = await selectWorldRewards(database, [worldId]);
  const unlockCounts = await countUnlocksByCheckpointId(database, worldId);
  return {
    ...toWorld(context, world, { viewerId: userId, rewards }),
    epilogue: world.epilogue,
    coverPhotoId: world.coverPhotoId,
    completedCount: await countCompletions(database, worldId),
    checkpoints: rows.map((row) => {
      const reward = rewards.find(({ id }) => id === row.rewardId);
      return toEditorCheckpoint(row, reward, unlockCounts.get(row.id) ?? 0);
    }),
  };
}
