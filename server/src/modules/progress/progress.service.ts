import type { Context } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import { lockUser } from '../users/users.repository.js';
import { getWorldDetail } from '../worlds/world-views.service.js';
import { lockWorld } from '../worlds/worlds.repository.js';
import { assertWorldNotHidden } from '../worlds/worlds.rules.js';
import type { WorldDetail } from '../worlds/worlds.schemas.js';
import { findProgress, insertProgress } from './progress.repository.js';

/** Starting again keeps the progress. */
export async function startWorld(
  context: Context,
  user: UserRow,
  worldId: string,
): Promise<WorldDetail> {
  await context.database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    const world = await lockWorld(transaction, worldId, 'key share');
    assertFound(world, `worldId=${worldId}`);
    assertWorldNotHidden(world);
    const key = { userId: user.id, worldId };
    if (await findProgress(transaction, key)) return;
    if (world.status === 'draft')
      throw new ApiError('world_unavailable', `worldId=${worldId} has status=draft`);
    await insertProgress(transaction, { ...key, startedAt: context.clock.now() });
  });
  return getWorldDetail(context, user, worldId);
}
