import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PLACE_TYPES } from '../../modules/places/places.rules.js';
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
    source: text({ enum: ['import', 'user'] }).notNull(),
    ...visibilityColumn,
    ...createdAtColumn,
  },
  (table) => [
    index('places_point_index').using('gist', toSqlPoint(table)),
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
    index().on(table.authorId),
    index().on(table.photoId),
  ],
);
