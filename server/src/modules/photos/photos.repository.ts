import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { photos } from '../../db/schema/users.js';

export async function isPhotoUploadedBy(
  executor: Executor,
  photoId: string,
  userId: string,
): Promise<boolean> {
  return (
    (await executor.$count(photos, and(eq(photos.id, photoId), eq(photos.uploaderId, userId)))) > 0
  );
}
