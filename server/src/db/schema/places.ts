import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PLACE_SOURCES, PLACE_TYPES } from '../../modules/places/places.rules.js';
import { createdAtColumn, pointColumns, toSqlPoint, visibilityColumn } from '../columns.js';
import { photos, users } from './users.js';

export const places = pgTable(
  'places',
  {
    id: uuid().primaryKey().defaultRandom(),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    nameVi: text(),
    type: text({ enum: PLACE_TYPES }).notNull(),
    ...pointColumns,
    geohash: text()
      .notNull()
      .generatedAlwaysAs(sql`encode_geohash7(lat, lng)`),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(name || coalesce(' | ' || name_vi, ''))`),
    source: text({ enum: PLACE_SOURCES }).notNull(),
    /** Identifies the record that an import created the place from. */
    importKey: text().unique(),
    /** Ranks markers and suggestions. A job refreshes it; the Place page counts afresh. */
    activity7d: integer('activity_7d').notNull().default(0),
    ...visibilityColumn,
    ...createdAtColumn,
  },
  (table) => [
    index('places_point_index').using('gist', toSqlPoint(table)),
    index().on(table.lat, table.lng),
    index().on(table.activity7d),
    index('places_search_text_index').using('gin', table.searchText.op('gin_trgm_ops')),
    index().on(table.creatorId),
  ],
);

export const memories = pgTable(
  'memories',
  {
    id: uuid().primaryKey(),
    placeId: uuid()
      .notNull()
      .references(() => places.id, { onDelete: 'cascade' }),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    ...visibilityColumn,
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.placeId, table.createdAt),
    index().on(table.createdAt),
    index().on(table.authorId),
    index().on(table.photoId),
  ],
);

export type PlaceRow = typeof places.$inferSelect;
export type MemoryRow = typeof memories.$inferSelect;
