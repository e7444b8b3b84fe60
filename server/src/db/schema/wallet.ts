import {
  boolean,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { REWARD_OUTCOMES } from '../../modules/rewards/rewards.rules.js';
import { WALLET_ITEM_KINDS } from '../../modules/wallet/wallet.rules.js';
import { TIMESTAMP_OPTIONS } from '../columns.js';
import { photos, users } from './users.js';
import { checkpoints, worlds } from './worlds.js';

/** The texts are copies, so that an item survives edits to its World and its deletion. */
export const walletItems = pgTable(
  'wallet_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: WALLET_ITEM_KINDS }).notNull(),
    /** The id of a badge's World, or of the reward. */
    refId: uuid().notNull(),
    worldId: uuid().references(() => worlds.id, { onDelete: 'set null' }),
    worldTitle: text().notNull(),
    earnedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    // The remaining fields are null for a badge.
    code: text(),
    shopName: text(),
    offer: text(),
    offeredById: uuid().references(() => users.id, { onDelete: 'set null' }),
    validUntil: date(),
    expiresAt: timestamp(TIMESTAMP_OPTIONS),
    redeemedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    unique().on(table.userId, table.kind, table.refId),
    unique().on(table.refId, table.code),
    index().on(table.worldId),
    index().on(table.offeredById),
  ],
);

/** One row per unlocked checkpoint. It holds the result, which a replay returns. */
export const unlocks = pgTable(
  'unlocks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    checkpointId: uuid()
      .notNull()
      .references(() => checkpoints.id, { onDelete: 'cascade' }),
    /** The answer to a photo puzzle, which is served to its owner alone. */
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    rewardOutcome: text({ enum: REWARD_OUTCOMES }).notNull().default('none'),
    rewardItemId: uuid().references(() => walletItems.id, { onDelete: 'set null' }),
    badgeItemId: uuid().references(() => walletItems.id, { onDelete: 'set null' }),
    isWorldCompleted: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.checkpointId] }),
    index().on(table.checkpointId),
    index().on(table.photoId),
    index().on(table.rewardItemId),
    index().on(table.badgeItemId),
  ],
);

export type WalletItemRow = typeof walletItems.$inferSelect;
export type UnlockRow = typeof unlocks.$inferSelect;
