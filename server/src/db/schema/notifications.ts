import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import {
  NOTIFICATION_KINDS,
  PUSH_PLATFORMS,
} from '../../modules/notifications/notifications.rules.js';
import { createdAtColumn, TIMESTAMP_OPTIONS } from '../columns.js';
import { follows } from './follows.js';
import { comments, pins } from './pins.js';
import { users } from './users.js';

/** The inbox. A row holds no text, so that it follows edits, hides and the user's language. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    pinId: uuid()
      .notNull()
      .references(() => pins.id, { onDelete: 'cascade' }),
    followId: uuid().references(() => follows.id, { onDelete: 'set null' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    readAt: timestamp(TIMESTAMP_OPTIONS),
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index().on(table.pinId, table.userId),
    index().on(table.followId),
    index().on(table.createdAt),
    uniqueIndex()
      .on(table.commentId)
      .where(sql`${table.commentId} is not null`),
  ],
);

/** A user without a row receives every kind of notification. */
export const notificationSettings = pgTable('notification_settings', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  areas: boolean().notNull().default(true),
  comments: boolean().notNull().default(true),
});

/** A token identifies a device, so it belongs to the account that registered it last. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    platform: text({ enum: PUSH_PLATFORMS }).notNull(),
    updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index().on(table.userId)],
);
