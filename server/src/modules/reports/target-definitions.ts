import { eq, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { communities } from '../../db/schema/communities.js';
import { comments, pins } from '../../db/schema/pins.js';
import { memories, places } from '../../db/schema/places.js';
import { users } from '../../db/schema/users.js';
import { worlds } from '../../db/schema/worlds.js';
import { isPublicPin } from '../pins/pin-views.repository.js';
import type { TargetType } from './reports.rules.js';

/** How reports and moderation read and hide one type of target. */
export interface TargetDefinition {
  table: PgTable & { id: PgColumn; createdAt: PgColumn };
  authorId: PgColumn;
  title?: PgColumn;
  text?: PgColumn;
  photoId?: PgColumn;
  /** The pin of a comment, or the place of a memory. */
  parentId?: PgColumn;
  pinCategory?: PgColumn;
  editedAt?: PgColumn;
  featuredAt?: PgColumn;
  /** False for a row that is kept after its deletion. */
  isPresent?: SQL;
  /** Other users can see the target, and so can report it. */
  isPublic: SQL;
  /** Absent for a target that cannot be hidden. */
  visibility?: { status: PgColumn; restoredStatus: SQL };
}

function defineVisibility(status: PgColumn): Pick<TargetDefinition, 'isPublic' | 'visibility'> {
  return {
    isPublic: eq(status, 'visible'),
    visibility: { status, restoredStatus: sql`'visible'` },
  };
}

export const TARGET_DEFINITIONS: Record<TargetType, TargetDefinition> = {
  pin: {
    table: pins,
    authorId: pins.authorId,
    title: pins.title,
    text: pins.body,
    photoId: pins.photoId,
    pinCategory: pins.category,
    editedAt: pins.editedAt,
    isPresent: ne(pins.status, 'deleted'),
    isPublic: isPublicPin(),
    // Reads compare `expiresAt` with the clock, and the expiry job corrects the status.
    visibility: { status: pins.status, restoredStatus: sql`'active'` },
  },
  comment: {
    table: comments,
    authorId: comments.authorId,
    text: comments.body,
    parentId: comments.pinId,
    ...defineVisibility(comments.status),
  },
  memory: {
    table: memories,
    authorId: memories.authorId,
    text: memories.text,
    photoId: memories.photoId,
    parentId: memories.placeId,
    ...defineVisibility(memories.status),
  },
  place: {
    table: places,
    authorId: places.creatorId,
    title: places.name,
    text: places.nameVi,
    ...defineVisibility(places.status),
  },
  community: {
    table: communities,
    authorId: communities.creatorId,
    title: communities.name,
    text: communities.description,
    ...defineVisibility(communities.status),
  },
  world: {
    table: worlds,
    authorId: worlds.creatorId,
    title: worlds.title,
    text: worlds.description,
    photoId: worlds.coverPhotoId,
    editedAt: worlds.editedAt,
    featuredAt: worlds.featuredAt,
    isPublic: eq(worlds.status, 'published'),
    visibility: {
      status: worlds.status,
      restoredStatus: sql`case when ${worlds.publishedAt} is null then 'draft' else 'published' end`,
    },
  },
  user: {
    table: users,
    authorId: users.id,
    title: users.displayName,
    photoId: users.avatarPhotoId,
    isPublic: sql`true`,
  },
};
