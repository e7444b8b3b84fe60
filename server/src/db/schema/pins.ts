import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { FLOOD_DEPTHS, PIN_CATEGORIES, PIN_STATUSES } from '../../modules/pins/pins.rules.js';
import {
  createdAtColumn,
  pointColumns,
  TIMESTAMP_OPTIONS,
  toSqlPoint,
  visibilityColumn,
} from '../columns.js';
import { communities } from './communities.js';
import { places } from './places.js';
import { photos, users } from './users.js';

const IS_ACTIVE = sql`status = 'active'`;

export const pins = pgTable(
  'pins',
  {
    id: uuid().primaryKey(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    category: text({ enum: PIN_CATEGORIES }).notNull(),
    title: text().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(title)`),
    body: text().notNull().default(''),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    ...pointColumns,
    placeId: uuid().references(() => places.id, { onDelete: 'set null' }),
    communityId: uuid().references(() => communities.id, { onDelete: 'set null' }),
    eventAt: timestamp(TIMESTAMP_OPTIONS),
    ...createdAtColumn,
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    editedAt: timestamp(TIMESTAMP_OPTIONS),
    lastActivityAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    confirmCount: integer().notNull().default(0),
    reportCount: integer().notNull().default(0),
    /** "It's gone" votes since the last confirmation. */
    goneVoteCount: integer().notNull().default(0),
    floodDepth: text({ enum: FLOOD_DEPTHS }),
    floodDepthAt: timestamp(TIMESTAMP_OPTIONS),
    status: text({ enum: PIN_STATUSES }).notNull().default('active'),
  },
  (table) => [
    index('pins_active_point_index').using('gist', toSqlPoint(table)).where(IS_ACTIVE),
    index('pins_history_index').using(
      'gist',
      toSqlPoint(table),
      sql`tstzrange(${table.createdAt}, ${table.expiresAt})`,
    ),
    index().on(table.lastActivityAt).where(IS_ACTIVE),
    index('pins_active_coordinates_index').on(table.lat, table.lng).where(IS_ACTIVE),
    index('pins_active_created_at_index').on(table.createdAt).where(IS_ACTIVE),
    index('pins_active_event_at_index')
      .on(table.eventAt)
      .where(sql`${IS_ACTIVE} and ${table.eventAt} is not null`),
    index('pins_active_community_index')
      .on(table.communityId, table.createdAt)
      .where(sql`${IS_ACTIVE} and ${table.communityId} is not null`),
    index('pins_active_search_text_index')
      .using('gin', table.searchText.op('gin_trgm_ops'))
      .where(IS_ACTIVE),
    index('pins_removed_point_index')
      .using('gist', toSqlPoint(table))
      .where(sql`${table.status} in ('hidden', 'deleted')`),
    // Holds every column that flood history reads.
    index('pins_flooding_index')
      .on(table.lat, table.lng, table.createdAt, table.status)
      .where(sql`${table.category} = 'flooding'`),
    index().on(table.status, table.expiresAt),
    index().on(table.createdAt),
    index().on(table.authorId, table.createdAt),
    index()
      .on(table.placeId, table.createdAt)
      .where(sql`${table.placeId} is not null`),
    index()
      .on(table.communityId, table.createdAt)
      .where(sql`${table.communityId} is not null`),
    index()
      .on(table.photoId)
      .where(sql`${table.photoId} is not null`),
  ],
);

export const confirmations = pgTable(
  'confirmations',
  {
    id: uuid().primaryKey().defaultRandom(),
    pinId: uuid()
      .notNull()
      .references(() => pins.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The confirming device's position. The purge job clears it after an hour. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    ...createdAtColumn,
  },
  (table) => [
    unique().on(table.pinId, table.userId),
    index().on(table.pinId, table.createdAt),
    index().on(table.userId),
    index().on(table.createdAt),
    index('confirmations_with_coordinates_index')
      .on(table.createdAt)
      .where(sql`${table.lat} is not null`),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    pinId: uuid()
      .notNull()
      .references(() => pins.id, { onDelete: 'cascade' }),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    body: text().notNull(),
    ...visibilityColumn,
    ...createdAtColumn,
  },
  (table) => [index().on(table.pinId, table.createdAt), index().on(table.authorId)],
);

export const goneVotes = pgTable(
  'gone_votes',
  {
    pinId: uuid()
      .notNull()
      .references(() => pins.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [unique().on(table.pinId, table.userId), index().on(table.userId)],
);

export type PinRow = typeof pins.$inferSelect;
export type CommentRow = typeof comments.$inferSelect;
