import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createdAtColumn } from '../columns.js';
import { users } from './users.js';

export const diagnostics = pgTable(
  'diagnostics',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** A request body that passed `diagnosticSchema`. */
    report: jsonb().notNull(),
    ...createdAtColumn,
  },
  (table) => [index().on(table.userId), index().on(table.createdAt)],
);
