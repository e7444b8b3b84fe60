import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { XP_CAUSES } from '../../modules/xp/xp.rules.js';
import { TIMESTAMP_OPTIONS } from '../columns.js';
import { users } from './users.js';

/** One row per cause of XP. The primary key makes an award happen once. */
export const xpEvents = pgTable(
  'xp_events',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    cause: text({ enum: XP_CAUSES }).notNull(),
    sourceId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.cause, table.sourceId] })],
);

export const achievements = pgTable(
  'achievements',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    unlockedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

export const exploredCells = pgTable(
  'explored_cells',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    cellId: text().notNull(),
    /** The day without the time, so that the rows do not describe a route. */
    firstAt: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.cellId] })],
);

export const presences = pgTable(
  'presences',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    cell: text().notNull(),
    mood: integer(),
    updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index().on(table.cell)],
);
