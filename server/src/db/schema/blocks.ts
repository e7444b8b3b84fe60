import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn } from '../columns.js';
import { users } from './users.js';

export const blocks = pgTable(
  'blocks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    ...createdAtColumn,
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedUserId] }),
    index().on(table.blockedUserId),
  ],
);
