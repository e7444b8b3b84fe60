import { index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn, TIMESTAMP_OPTIONS, visibilityColumn } from '../columns.js';
import { users } from './users.js';

export const communities = pgTable('communities', {
  id: uuid().primaryKey(),
  creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
  name: text().notNull(),
  kind: text({ enum: ['interest', 'neighborhood'] }).notNull(),
  description: text().notNull(),
  ...visibilityColumn,
  ...createdAtColumn,
});

export const memberships = pgTable(
  'memberships',
  {
    communityId: uuid()
      .notNull()
      .references(() => communities.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    joinedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [primaryKey({ columns: [table.communityId, table.userId] }), index().on(table.userId)],
);
