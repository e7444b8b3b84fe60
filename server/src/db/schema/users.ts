import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { LOCALES } from '../../utils/locales.js';
import { createdAtColumn, TIMESTAMP_OPTIONS } from '../columns.js';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    avatarPhotoId: uuid().references((): AnyPgColumn => photos.id, { onDelete: 'set null' }),
    locale: text({ enum: LOCALES }).notNull(),
    invisible: boolean().notNull().default(false),
    /** Null until the user has chosen between visible and Invisible. */
    visibilityChosenAt: timestamp(TIMESTAMP_OPTIONS),
    xp: integer().notNull().default(0),
    role: text({ enum: ['user', 'moderator'] })
      .notNull()
      .default('user'),
    suspendedAt: timestamp(TIMESTAMP_OPTIONS),
    ...createdAtColumn,
  },
  (table) => [index().on(table.avatarPhotoId)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    ...createdAtColumn,
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** Declared beside `users` because each table refers to the other. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    uploaderId: uuid().references((): AnyPgColumn => users.id, { onDelete: 'set null' }),
    ...createdAtColumn,
  },
  (table) => [index().on(table.uploaderId)],
);

export type UserRow = typeof users.$inferSelect;
