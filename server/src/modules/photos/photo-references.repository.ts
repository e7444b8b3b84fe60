import { eq, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { pins } from '../../db/schema/pins.js';
import { memories, places } from '../../db/schema/places.js';
import { photos, users } from '../../db/schema/users.js';
import { unlocks } from '../../db/schema/wallet.js';
import { progress, worlds } from '../../db/schema/worlds.js';
import { isPublicPin } from '../pins/pin-views.repository.js';

interface PhotoReference {
  column: PgColumn;
  /** Selects the rows whose photo anyone may see. Null when only the uploader ever may. */
  isPublic: SQL | null;
}

/** Every column that refers to a photo. The purge job deletes a photo that none of them holds. */
export const PHOTO_REFERENCES: PhotoReference[] = [
  { column: users.avatarPhotoId, isPublic: sql`true` },
  { column: pins.photoId, isPublic: isPublicPin() },
  {
    column: memories.photoId,
    isPublic: sql`${memories.status} = 'visible' and exists (
      select from ${places} where ${places.id} = ${memories.placeId} and ${places.status} = 'visible'
    )`,
  },
  {
    column: worlds.coverPhotoId,
    // Players who started a World keep playing it after it is unpublished.
    isPublic: sql`(${worlds.status} = 'published' or ${worlds.status} = 'draft' and exists (
      select from ${progress} where ${progress.worldId} = ${worlds.id}
    ))`,
  },
  { column: unlocks.photoId, isPublic: null },
];

function hasReference(column: PgColumn, condition: SQL = sql`true`): SQL {
  return sql`exists (select from ${column.table} where ${eq(column, photos.id)} and ${condition})`;
}

/** Moderators also see the photos of content that is not public. */
export function isSharedPhoto(isModerator: boolean): SQL | undefined {
  return or(
    ...PHOTO_REFERENCES.flatMap(({ column, isPublic }) =>
      isPublic ? hasReference(column, isModerator ? undefined : isPublic) : [],
    ),
  );
}

export function isReferencedPhoto(): SQL {
  return sql`${or(...PHOTO_REFERENCES.map(({ column }) => hasReference(column)))}`;
}
