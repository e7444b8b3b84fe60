import { sql } from 'drizzle-orm';
import {
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { COMMUNITY_KINDS } from '../../modules/communities/communities.rules.js';
import { createdAtColumn, TIMESTAMP_OPTIONS, visibilityColumn } from '../columns.js';
import { users } from './users.js';

export const communities = pgTable(
  'communities',
  {
    id: uuid().primaryKey(),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    kind: text({ enum: COMMUNITY_KINDS }).notNull(),
    description: text().notNull(),
    ...visibilityColumn,
    ...createdAtColumn,
  },
  (table) => [
    uniqueIndex('communities_name_index').on(sql`lower(${table.name})`),
    index().on(table.creatorId),
  ],
);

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

export type CommunityRow = typeof communities.$inferSelect;
