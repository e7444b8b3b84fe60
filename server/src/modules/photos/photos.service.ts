import type { Executor } from '../../db/database.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { isPhotoUploadedBy, isPhotoVisibleTo } from './photos.repository.js';

/** A photo attaches only to its uploader's content. An absent `photoId` passes. */
export async function assertPhotoAttachable(
  executor: Executor,
  photoId: string | null | undefined,
  userId: string,
): Promise<void> {
  if (photoId && !(await isPhotoUploadedBy(executor, photoId, userId))) {
    throw new ApiError('photo_invalid', `photoId=${photoId} is not an upload of this user`);
  }
}

/** A photo that `viewer` may not see is reported as missing, like one that does not exist. */
export async function assertPhotoVisible(
  executor: Executor,
  photoId: string,
  viewer: UserRow | null,
): Promise<void> {
  if (!(await isPhotoVisibleTo(executor, photoId, viewer))) {
    throw new ApiError('not_found', `photoId=${photoId} does not exist`);
  }
}
