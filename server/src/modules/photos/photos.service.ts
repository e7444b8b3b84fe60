import type { Executor } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import { isPhotoUploadedBy } from './photos.repository.js';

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
