import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { PUZZLE_TYPES } from '../../modules/checkpoints/checkpoints.rules.js';
import { WORLD_STATUSES } from '../../modules/worlds/worlds.rules.js';
import { LOCALES } from '../../utils/locales.js';
import { createdAtColumn, pointColumns, TIMESTAMP_OPTIONS } from '../columns.js';
import { photos, users } from './users.js';

export const worlds = pgTable(
  'worlds',
  {
    id: uuid().primaryKey(),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Written by Quanh. Such a World has no creator, and is not a former explorer's. */
    isOfficial: boolean().notNull().default(false),
    title: text().notNull(),
    description: text().notNull(),
    /** The end of the story, shown on completion. */
    epilogue: text().notNull().default(''),
    coverPhotoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    locale: text({ enum: LOCALES }).notNull(),
    status: text({ enum: WORLD_STATUSES }).notNull().default('draft'),
    /** Null for a draft. Hiding leaves it set, so a restore can derive the earlier status. */
    publishedAt: timestamp(TIMESTAMP_OPTIONS),
    featuredAt: timestamp(TIMESTAMP_OPTIONS),
    /** The first checkpoint's point. This and the next two fields change with the checkpoints. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    checkpointCount: integer().notNull().default(0),
    routeLengthM: integer().notNull().default(0),
    ...createdAtColumn,
    editedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    index().on(table.lat, table.lng),
    index().on(table.creatorId),
    index().on(table.coverPhotoId),
    index().on(table.featuredAt),
  ],
);

/** A reward that was issued outlives its checkpoint, so that the shop can still check its codes. */
export const rewards = pgTable(
  'rewards',
  {
    id: uuid().primaryKey().defaultRandom(),
    worldId: uuid().references(() => worlds.id, { onDelete: 'set null' }),
    creatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    shopName: text().notNull(),
    offer: text().notNull(),
    quantity: integer().notNull(),
    remaining: integer().notNull(),
    redeemedCount: integer().notNull().default(0),
    validUntil: date().notNull(),
    /** The end of `validUntil` in the checkpoint's city. */
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    isPaused: boolean().notNull().default(false),
    shopTokenHash: text().unique(),
  },
  (table) => [
    index().on(table.worldId),
    index().on(table.creatorId),
    check('rewards_remaining_check', sql`${table.remaining} between 0 and ${table.quantity}`),
  ],
);

export const checkpoints = pgTable(
  'checkpoints',
  {
    id: uuid().primaryKey(),
    worldId: uuid()
      .notNull()
      .references(() => worlds.id, { onDelete: 'cascade' }),
    /** Starts at 1. */
    order: integer().notNull(),
    title: text().notNull(),
    ...pointColumns,
    radiusM: integer().notNull(),
    story: text().notNull(),
    hint: text().notNull().default(''),
    puzzleType: text({ enum: PUZZLE_TYPES }).notNull(),
    prompt: text().notNull(),
    options: text().array().notNull().default([]),
    correctIndex: integer().notNull().default(0),
    answerHashes: text().array().notNull().default([]),
    rewardId: uuid().references(() => rewards.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.worldId, table.order), index().on(table.rewardId)],
);

export const progress = pgTable(
  'progress',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    worldId: uuid()
      .notNull()
      .references(() => worlds.id, { onDelete: 'cascade' }),
    startedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    completedAt: timestamp(TIMESTAMP_OPTIONS),
    /** Consecutive wrong answers at the next checkpoint. */
    wrongAnswerCount: integer().notNull().default(0),
    lastWrongAnswerAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [primaryKey({ columns: [table.userId, table.worldId] }), index().on(table.worldId)],
);

export type WorldRow = typeof worlds.$inferSelect;
export type RewardRow = typeof rewards.$inferSelect;
export type CheckpointRow = typeof checkpoints.$inferSelect;
export type ProgressRow = typeof progress.$inferSelect;
