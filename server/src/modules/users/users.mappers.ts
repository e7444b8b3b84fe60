import type { UserRow } from '../../db/schema/users.js';
import type { Settings } from '../../settings.js';
import { buildPhotoUrls } from '../photos/photos.mappers.js';
import { calculateLevel, calculateLevelStartXp } from '../xp/xp.rules.js';
import type { AuthorRow } from './users.repository.js';
import type { Author, User } from './users.schemas.js';

/** A null `author` is a former explorer. */
export function toAuthor(settings: Settings, author: AuthorRow | null): Author | null {
  if (!author) return null;
  return {
    id: author.id,
    displayName: author.displayName,
    avatarUrl: buildPhotoUrls(settings, author.avatarPhotoId).thumbnailUrl,
    level: calculateLevel(author.xp),
  };
}

export function toUser(settings: Settings, user: UserRow): User {
  const level = calculateLevel(user.xp);
  return {
    ...user,
    avatarUrl: buildPhotoUrls(settings, user.avatarPhotoId).thumbnailUrl,
    hasChosenVisibility: user.visibilityChosenAt !== null,
    isSuspended: user.suspendedAt !== null,
    level,
    levelStartXp: calculateLevelStartXp(level),
    nextLevelXp: calculateLevelStartXp(level + 1),
  };
}
