import type { Context } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import { consumeRateLimit } from '../../http/rate-limit.js';
import { assertOwnReplay, createIdConflictError, type Creation } from '../../utils/idempotency.js';
import { buildPage, type Page, type PageRequest } from '../../utils/pagination.js';
import { unlockAchievements } from '../achievements/achievements.service.js';
import { assertTextAllowed } from '../moderation/word-filter.rules.js';
import { assertPhotoAttachable } from '../photos/photos.service.js';
import { PLACE_RULES } from '../places/places.rules.js';
import { getViewablePlace } from '../places/places.service.js';
import { lockUser } from '../users/users.repository.js';
import { toMemory } from './memories.mappers.js';
import {
  deleteMemoryRow,
  findMemory,
  insertMemory,
  selectPlaceMemories,
} from './memories.repository.js';
import type { CreateMemoryRequest, Memory } from './memories.schemas.js';

const CREATE_MEMORY_LIMIT = {
  name: 'create_memory',
  maxCount: PLACE_RULES.maxMemoriesPerHour,
  windowSeconds: 60 * 60,
};

export async function listMemories(
  { database, settings }: Context,
  viewer: UserRow | null,
  placeId: string,
  page: PageRequest,
): Promise<Page<Memory>> {
  await getViewablePlace(database, viewer, placeId);
  const rows = await selectPlaceMemories(database, placeId, viewer?.id, page);
  return buildPage(
    rows.map((row) => toMemory(settings, row, viewer?.id)),
    page.limit,
  );
}

export async function createMemory(
  context: Context,
  user: UserRow,
  placeId: string,
  request: CreateMemoryRequest,
): Promise<Creation<Memory>> {
  const { database, settings, clock } = context;
  // The limit cannot be consumed inside the transaction, and a replay must not count toward it.
  if (!(await findMemory(database, request.id))) {
    assertTextAllowed(settings.BLOCKED_WORDS, { text: request.text });
    await consumeRateLimit(context, CREATE_MEMORY_LIMIT, user.id);
  }
  return database.transaction(async (transaction) => {
    const author = await lockUser(transaction, user.id);
    const storedMemory = await findMemory(transaction, request.id);
    if (storedMemory) {
      assertOwnReplay(storedMemory.authorId, user.id);
      return { resource: toMemory(settings, storedMemory, user.id), isReplay: true };
    }
    // A hidden place takes no new memory, not even from its creator.
    await getViewablePlace(transaction, null, placeId);
    await assertPhotoAttachable(transaction, request.photoId, user.id);
    const now = clock.now();
    const memory = await insertMemory(transaction, {
      ...request,
      placeId,
      authorId: user.id,
      createdAt: now,
    });
    if (!memory) throw createIdConflictError();
    await unlockAchievements(transaction, user.id, now);
    return { resource: toMemory(settings, { ...memory, author }, user.id), isReplay: false };
  });
}

export async function deleteMemory(
  { database }: Context,
  user: UserRow,
  memoryId: string,
): Promise<void> {
  const memory = await findMemory(database, memoryId);
  assertFound(memory, `memoryId=${memoryId}`);
  if (memory.authorId !== user.id) {
    throw new ApiError('forbidden', `memoryId=${memoryId} belongs to another user`);
  }
  await deleteMemoryRow(database, memoryId);
}
