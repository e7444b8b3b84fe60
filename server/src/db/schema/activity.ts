import { index, integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from '../columns.js';

/** The pins of any status that were created in one tile on one finished day. A job writes it. */
export const dailyPinCounts = pgTable(
  'daily_pin_counts',
  {
    timeZone: text().notNull(),
    /** A tile of `DAILY_COUNT_ZOOM`. */
    tileX: integer().notNull(),
    tileY: integer().notNull(),
    dayStart: timestamp(TIMESTAMP_OPTIONS).notNull(),
    pinCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.timeZone, table.tileX, table.tileY, table.dayStart] }),
    index().on(table.dayStart),
  ],
);
