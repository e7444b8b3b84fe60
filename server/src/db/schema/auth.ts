import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { CODE_PURPOSES } from '../../modules/auth/auth.rules.js';
import { LOCALES } from '../../utils/locales.js';
import { createdAtColumn, TIMESTAMP_OPTIONS } from '../columns.js';
import { users } from './users.js';

/** One row per mail. A row outlives its code, because the hourly mail limit counts the rows. */
export const emailCodes = pgTable(
  'email_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    emailHash: text().notNull(),
    codeHash: text().notNull(),
    purpose: text({ enum: CODE_PURPOSES }).notNull(),
    locale: text({ enum: LOCALES }).notNull(),
    wrongAttemptCount: integer().notNull().default(0),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    usedAt: timestamp(TIMESTAMP_OPTIONS),
    ...createdAtColumn,
  },
  (table) => [index().on(table.emailHash, table.createdAt)],
);

export const appleIdentities = pgTable(
  'apple_identities',
  {
    /** The `sub` claim of Apple's identity token. */
    subject: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Kept only to be revoked on account deletion. */
    refreshToken: text(),
    ...createdAtColumn,
  },
  (table) => [index().on(table.userId)],
);

export type EmailCodeRow = typeof emailCodes.$inferSelect;
