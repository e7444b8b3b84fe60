import { and, eq, inArray, isNull, lte, not, or } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { photos, type UserRow } from '../../db/schema/users.js';
import { isReferencedPhoto, isSharedPhoto } from './photo-references.repository.js';

export async function insertPhoto(
  executor: Executor,
  photo: typeof photos.$inferInsert,
): Promise<void> {
  await executor.insert(photos).values(photo);
}

/** In a transaction, it also keeps the purge job from deleting the photo before the commit. */
export async function isPhotoUploadedBy(
  executor: Executor,
  photoId: string,
  userId: string,
): Promise<boolean> {
  const rows = await executor
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.id, photoId), eq(photos.uploaderId, userId)))
    .for('key share');
  return rows.length > 0;
}

export async function isPhotoVisibleTo(
  executor: Executor,
  photoId: string,
  viewer: UserRow | null,
): Promise<boolean> {
  const isVisible = or(
    viewer ? eq(photos.uploaderId, viewer.id) : undefined,
    isSharedPhoto(viewer?.role === 'moderator'),
  );
  return (await executor.$count(photos, and(eq(photos.id, photoId), isVisible))) > 0;
}

/** Locks unreferenced photos that were uploaded until `until` or by a deleted account. */
export async function lockUnreferencedPhotos(
  transaction: Executor,
  until: Date,
  limit: number,
): Promise<string[]> {
  const rows = await transaction
    .select({ id: photos.id })
    .from(photos)
    .where(
      and(or(lte(photos.createdAt, until), isNull(photos.uploaderId)), not(isReferencedPhoto())),
    )
    .limit(limit)
    .for('update', { skipLocked: true });
  return rows.map((row) => row.id);
}

/** Deletes those of `photoIds` that nothing refers to, and returns their ids. */
export async function deleteUnreferencedPhotos(
  executor: Executor,
  photoIds: string[],
): Promise<string[]> {
  const rows = await executor
    .delete(photos)
    .where(and(inArray(photos.id, photoIds), not(isReferencedPhoto())))
    .returning({ id: photos.id });
  return rows.map((row) => row.id);
}
