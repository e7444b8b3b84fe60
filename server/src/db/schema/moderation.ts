import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { MODERATION_ACTIONS } from '../../modules/moderation/moderation.rules.js';
import { REPORT_REASONS, TARGET_TYPES } from '../../modules/reports/reports.rules.js';
import { createdAtColumn } from '../columns.js';
import { users } from './users.js';

/** `targetId` refers to the table that `targetType` names, so it has no foreign key. */
const targetColumns = {
  targetType: text({ enum: TARGET_TYPES }).notNull(),
  targetId: uuid().notNull(),
};

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    ...targetColumns,
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    state: text({ enum: ['open', 'resolved'] })
      .notNull()
      .default('open'),
    ...createdAtColumn,
  },
  (table) => [
    uniqueIndex('reports_open_index')
      .on(table.targetType, table.targetId, table.reporterId)
      .where(sql`${table.state} = 'open'`),
    index().on(table.reporterId),
  ],
);

/** One row for each target that has ever been hidden. */
export const moderationStates = pgTable(
  'moderation_states',
  {
    ...targetColumns,
    isAutoHidden: boolean().notNull(),
    /** A hash of the content that a moderator restored. Reports do not hide that content again. */
    restoredContentHash: text(),
  },
  (table) => [primaryKey({ columns: [table.targetType, table.targetId] })],
);

export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for an automatic hide, and after the moderator's account is deleted. */
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: text({ enum: MODERATION_ACTIONS }).notNull(),
    ...targetColumns,
    ...createdAtColumn,
  },
  (table) => [index().on(table.createdAt), index().on(table.moderatorId)],
);

export type ReportRow = typeof reports.$inferSelect;
