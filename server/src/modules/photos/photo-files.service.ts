import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import { createUnavailableError } from '../../adapters/unavailable-error.js';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import { lockUser } from '../users/users.repository.js';
import { encodePhoto } from './photo-encoder.js';
import {
  deleteUnreferencedPhotos,
  insertPhoto,
  lockUnreferencedPhotos,
} from './photos.repository.js';
import {
  buildPhotoFileName,
  PHOTO_SIZES,
  UNATTACHED_PHOTO_LIFETIME_HOURS,
  type PhotoSize,
} from './photos.rules.js';

export const PURGE_PHOTOS_JOB = 'purge_photos';

const PURGE_BATCH_SIZE = 500;

/** The files go before the commit, so that a failure leaves a row for the next purge to find. */
async function deletePhotos(
  { photoStore }: Context,
  transaction: Executor,
  photoIds: string[],
): Promise<void> {
  for (const photoId of await deleteUnreferencedPhotos(transaction, photoIds)) {
    for (const size of PHOTO_SIZES) await photoStore.delete(buildPhotoFileName(photoId, size));
  }
}

/** Re-encodes and stores `upload`, and returns the photo's id. */
export async function storePhoto(
  context: Context,
  uploaderId: string,
  upload: Buffer,
): Promise<string> {
  const { database, clock, photoStore, logger } = context;
  const contentBySize = await encodePhoto(upload);
  const id = randomUUID();
  // The row precedes the files, so that the purge job finds the files after a crash.
  await database.transaction(async (transaction) => {
    await lockUser(transaction, uploaderId);
    await insertPhoto(transaction, { id, uploaderId, createdAt: clock.now() });
  });
  try {
    for (const size of PHOTO_SIZES) {
      await photoStore.write(buildPhotoFileName(id, size), contentBySize[size]);
    }
  } catch (writeError) {
    await database
      .transaction((transaction) => deletePhotos(context, transaction, [id]))
      .catch((error: unknown) => logger.warn({ err: error }, 'Photo is left to the purge job'));
    throw createUnavailableError('photo_store', writeError);
  }
  return id;
}

export function readPhotoFile(
  { photoStore }: Context,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  return photoStore.read(buildPhotoFileName(photoId, size)).catch((error: unknown) => {
    throw createUnavailableError('photo_store', error);
  });
}

export async function purgePhotos(context: Context): Promise<void> {
  const until = subHours(context.clock.now(), UNATTACHED_PHOTO_LIFETIME_HOURS);
  let batchSize: number;
  do {
    batchSize = await context.database.transaction(async (transaction) => {
      const photoIds = await lockUnreferencedPhotos(transaction, until, PURGE_BATCH_SIZE);
      await deletePhotos(context, transaction, photoIds);
      return photoIds.length;
    });
  } while (batchSize === PURGE_BATCH_SIZE);
}
