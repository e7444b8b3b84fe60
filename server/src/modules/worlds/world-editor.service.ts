import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { WorldRow } from '../../db/schema/worlds.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import { assertOwnReplay, createIdConflictError, type Creation } from '../../utils/idempotency.js';
import { toTextByField } from '../checkpoints/checkpoints.mappers.js';
import { selectCheckpoints } from '../checkpoints/checkpoints.repository.js';
import { assertPublishable } from '../checkpoints/checkpoints.rules.js';
import type { CheckpointInput } from '../checkpoints/checkpoints.schemas.js';
import { replaceCheckpoints } from '../checkpoints/checkpoints.service.js';
import { assertTextAllowed } from '../moderation/word-filter.rules.js';
import { assertPhotoAttachable } from '../photos/photos.service.js';
import { enqueueCompletionCheck } from '../progress/completion.service.js';
import { lockUser } from '../users/users.repository.js';
import { getEditorWorld } from './world-views.service.js';
import {
  countCreatorWorlds,
  deleteWorld,
  findWorld,
  insertWorld,
  lockWorld,
  updateWorld,
} from './worlds.repository.js';
import { assertWorldCreator, assertWorldNotHidden, WORLD_RULES } from './worlds.rules.js';
import type { EditorWorld, WorldChanges, WorldInput } from './worlds.schemas.js';

async function assertFieldsAllowed(
  { settings }: Context,
  transaction: Executor,
  userId: string,
  { title, description, epilogue, coverPhotoId }: WorldChanges,
): Promise<void> {
  assertTextAllowed(settings.BLOCKED_WORDS, { title, description, epilogue });
  await assertPhotoAttachable(transaction, coverPhotoId, userId);
}

async function lockOwnWorld(
  transaction: Executor,
  userId: string,
  worldId: string,
): Promise<WorldRow> {
  await lockUser(transaction, userId);
  const world = await lockWorld(transaction, worldId, 'update');
  assertFound(world, `worldId=${worldId}`);
  assertWorldCreator(world, userId);
  return world;
}

/** Runs `change` in a transaction that holds the World's lock, and returns the changed World. */
async function changeOwnWorld(
  context: Context,
  userId: string,
  worldId: string,
  change: (transaction: Executor, world: WorldRow) => Promise<void>,
): Promise<EditorWorld> {
  await context.database.transaction(async (transaction) =>
    change(transaction, await lockOwnWorld(transaction, userId, worldId)),
  );
  return getEditorWorld(context, userId, worldId);
}

/** Checks the stored checkpoints, then completes the players whom an edit left with none to unlock. */
async function applyPublishingRules(transaction: Executor, worldId: string): Promise<void> {
  assertPublishable(await selectCheckpoints(transaction, worldId));
  await enqueueCompletionCheck(transaction, worldId);
}

export async function createWorld(
  context: Context,
  userId: string,
  input: WorldInput,
): Promise<Creation<EditorWorld>> {
  const isReplay = await context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const storedWorld = await findWorld(transaction, input.id);
    if (storedWorld) {
      assertOwnReplay(storedWorld.creatorId, userId);
      return true;
    }
    await assertFieldsAllowed(context, transaction, userId, input);
    const { maxWorldsPerCreator } = WORLD_RULES;
    if ((await countCreatorWorlds(transaction, userId)) >= maxWorldsPerCreator) {
      throw new ApiError(
        'limit_reached',
        `worldCount reached maxWorldsPerCreator=${maxWorldsPerCreator}`,
      );
    }
    const world = await insertWorld(transaction, {
      ...input,
      creatorId: userId,
      createdAt: context.clock.now(),
    });
    if (!world) throw createIdConflictError();
    return false;
  });
  return { resource: await getEditorWorld(context, userId, input.id), isReplay };
}

export function editWorld(
  context: Context,
  userId: string,
  worldId: string,
  changes: WorldChanges,
): Promise<EditorWorld> {
  return changeOwnWorld(context, userId, worldId, async (transaction) => {
    await assertFieldsAllowed(context, transaction, userId, changes);
    await updateWorld(transaction, worldId, { ...changes, editedAt: context.clock.now() });
  });
}

export function saveCheckpoints(
  context: Context,
  userId: string,
  worldId: string,
  inputs: CheckpointInput[],
): Promise<EditorWorld> {
  return changeOwnWorld(context, userId, worldId, async (transaction, world) => {
    assertTextAllowed(context.settings.BLOCKED_WORDS, toTextByField(inputs));
    await replaceCheckpoints(transaction, world, inputs);
    if (world.publishedAt) await applyPublishingRules(transaction, worldId);
    await updateWorld(transaction, worldId, { editedAt: context.clock.now() });
  });
}

export function publishWorld(
  context: Context,
  userId: string,
  worldId: string,
): Promise<EditorWorld> {
  return changeOwnWorld(context, userId, worldId, async (transaction, world) => {
    assertWorldNotHidden(world);
    await applyPublishingRules(transaction, worldId);
    await updateWorld(transaction, worldId, {
      status: 'published',
      publishedAt: world.publishedAt ?? context.clock.now(),
    });
  });
}

export function unpublishWorld(
  context: Context,
  userId: string,
  worldId: string,
): Promise<EditorWorld> {
  return changeOwnWorld(context, userId, worldId, async (transaction, world) => {
    // Only a moderator lifts a hide; the World then returns as a draft.
    const status = world.status === 'hidden' ? 'hidden' : 'draft';
    await updateWorld(transaction, worldId, { status, publishedAt: null });
  });
}

export async function removeWorld(
  context: Context,
  userId: string,
  worldId: string,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const world = await lockOwnWorld(transaction, userId, worldId);
    // Also deletes the rewards that were never issued, which the foreign key would keep.
    await replaceCheckpoints(transaction, world, []);
    await deleteWorld(transaction, worldId);
  });
}
