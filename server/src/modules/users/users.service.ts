import type { Context } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { assertTextAllowed } from '../moderation/word-filter.rules.js';
import { assertPhotoAttachable } from '../photos/photos.service.js';
import { deleteUserPresence, lockUser, updateUser } from './users.repository.js';
import type { ProfileChanges } from './users.schemas.js';

export function updateProfile(
  { database, clock, settings }: Context,
  userId: string,
  changes: ProfileChanges,
): Promise<UserRow> {
  const { displayName, avatarPhotoId, invisible } = changes;
  assertTextAllowed(settings.BLOCKED_WORDS, { displayName });
  return database.transaction(async (transaction) => {
    // A Presence write takes the same lock, so it cannot follow the switch to Invisible.
    const user = await lockUser(transaction, userId);
    // A suspended user keeps the privacy and language settings, but publishes nothing new.
    if (user.suspendedAt && (displayName || avatarPhotoId)) {
      throw new ApiError('account_suspended', 'The account is suspended');
    }
    await assertPhotoAttachable(transaction, avatarPhotoId, userId);
    if (invisible) await deleteUserPresence(transaction, userId);
    return updateUser(transaction, userId, {
      ...changes,
      visibilityChosenAt: invisible === undefined ? user.visibilityChosenAt : clock.now(),
    });
  });
}
