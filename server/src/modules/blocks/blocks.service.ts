import type { Context } from '../../context.js';
import { ApiError, assertFound } from '../../http/api-error.js';
import { buildSinglePage, type Page } from '../../utils/pagination.js';
import { buildPhotoUrls } from '../photos/photos.mappers.js';
import { lockUser } from '../users/users.repository.js';
import {
  countBlocks,
  deleteBlock,
  findBlockableUser,
  insertBlock,
  selectBlocks,
} from './blocks.repository.js';
import { MAX_BLOCK_COUNT } from './blocks.rules.js';
import type { Block } from './blocks.schemas.js';

export async function listBlocks(
  { database, settings }: Context,
  userId: string,
): Promise<Page<Block>> {
  const rows = await selectBlocks(database, userId);
  return buildSinglePage(
    rows.map((row) => ({
      ...row,
      avatarUrl: buildPhotoUrls(settings, row.avatarPhotoId).thumbnailUrl,
    })),
  );
}

export async function blockUser(
  { database, clock }: Context,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  if (blockedUserId === userId) throw new ApiError('self_target', "id is the caller's own id");
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    assertFound(await findBlockableUser(transaction, blockedUserId), `userId=${blockedUserId}`);
    await insertBlock(transaction, { userId, blockedUserId, createdAt: clock.now() });
    if ((await countBlocks(transaction, userId)) > MAX_BLOCK_COUNT) {
      throw new ApiError('limit_reached', `The user has maxBlockCount=${MAX_BLOCK_COUNT} blocks`);
    }
  });
}

export function unblockUser(
  { database }: Context,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  return deleteBlock(database, userId, blockedUserId);
}
